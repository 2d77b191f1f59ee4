import type { ReactElement } from 'react';

import { useWaterProgress } from '@/hooks/nutrition/useWater';

import { RingRow } from './RingRow';

export function WaterRing({ date }: { date: string }): ReactElement {
  const progress = useWaterProgress(date);
  return <RingRow {...progress} metric="water" fractionDigits={1} href="/nutrition" />;
}
