import type { TFunction } from 'i18next';

import type { Statistic } from '@/components/ui/StatisticRow';
import type { SeriesSummary } from '@/domain/dailySeries';
import { formatWithUnit, type MetricSeries } from '@/hooks/metrics/metricSeries';

export function createAverageStatistic(
  series: MetricSeries,
  { average, averagedDayCount }: SeriesSummary,
  t: TFunction,
): Statistic {
  return {
    label: t('metrics.dailyAverage'),
    value: formatWithUnit(series, average),
    detail: average === null ? undefined : t('metrics.averagedDays', { count: averagedDayCount }),
  };
}
