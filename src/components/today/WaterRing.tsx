import type { ReactElement } from 'react';

import { convertFromMl } from '@/domain/units';
import { useWaterTotalMl } from '@/hooks/nutrition/useWater';
import { useProfile } from '@/hooks/settings/useProfile';
import { useTargets } from '@/hooks/settings/useTargets';

import { RingRow } from './RingRow';

export function WaterRing({ date }: { date: string }): ReactElement {
  const { unitVolume } = useProfile();
  const value = convertFromMl(useWaterTotalMl(date), unitVolume);
  const target = convertFromMl(useTargets(date).waterTargetMl, unitVolume);
  return (
    <RingRow
      metric="water"
      value={value}
      target={target}
      unit={unitVolume}
      fractionDigits={1}
      href="/nutrition"
    />
  );
}
