import type { ReactElement } from 'react';

import { RingRow } from '@/components/today/RingRow';
import { useSteps } from '@/hooks/health/useHealthSamples';
import { useTargets } from '@/hooks/settings/useTargets';

export function StepsRing({ date }: { date: string }): ReactElement {
  const steps = useSteps(date);
  const { stepTarget } = useTargets(date);
  return <RingRow metric="steps" value={steps} target={stepTarget} href="/health" />;
}
