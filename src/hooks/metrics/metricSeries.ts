import type { Metric } from '@/constants/metrics';
import type { DailySeries } from '@/domain/dailySeries';
import { MISSING_VALUE } from '@/domain/format/numbers';

/** A daily series with what the shared charts need to show it. */
export interface MetricSeries extends DailySeries {
  metric: Metric;
  /** Formats a value without `unit`. */
  formatValue: (value: number) => string;
  unit?: string;
  formatTick?: (value: number) => string;
}

export function formatWithUnit({ formatValue, unit }: MetricSeries, value: number | null): string {
  if (value === null) return MISSING_VALUE;
  return unit ? `${formatValue(value)} ${unit}` : formatValue(value);
}
