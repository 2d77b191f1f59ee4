import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { METRIC_STYLES, type Metric } from '@/constants/metrics';

import { ProgressRing } from './ProgressRing';

interface Props {
  metric: Metric;
  progress: number;
  size?: number;
}

/** A small ring around the metric's icon. */
export function MetricRing({ metric, progress, size = 48 }: Props): ReactElement {
  const { color, icon } = METRIC_STYLES[metric];
  return (
    <ProgressRing progress={progress} color={color} size={size} strokeWidth={size / 8}>
      <Icon name={icon} color={color} size={Math.round(size * 0.36)} />
    </ProgressRing>
  );
}
