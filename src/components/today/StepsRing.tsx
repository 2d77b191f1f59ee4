import type { ReactElement } from 'react';

import { useSteps } from '@/hooks/health/useHealthSamples';
import { useTargets } from '@/hooks/settings/useTargets';

import { RingRow } from './RingRow';

export function StepsRing({ date }: { date: string }): ReactElement {
  const steps = useSteps(date);
  const { stepTarget } = useTargets(date);
  return <RingRow metric="steps" value={steps} target={stepTarget} href="/health" />;
}
