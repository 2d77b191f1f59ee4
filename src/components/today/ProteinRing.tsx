import type { ReactElement } from 'react';

import { useNutrientTotals } from '@/hooks/nutrition/useFoodEntries';
import { useTargets } from '@/hooks/settings/useTargets';

import { RingRow } from './RingRow';

export function ProteinRing({ date }: { date: string }): ReactElement {
  const value = Math.round(useNutrientTotals(date).proteinG);
  const target = useTargets(date).proteinTargetG;
  return <RingRow metric="protein" value={value} target={target} unit="g" href="/nutrition" />;
}
