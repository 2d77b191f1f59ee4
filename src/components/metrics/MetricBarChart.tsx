import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { METRIC_STYLES } from '@/constants/metrics';
import { useToday } from '@/context/selectedDate';
import { listBuckets, summarizeSeries } from '@/domain/dailySeries';
import type { Period } from '@/domain/periods';
import { formatWithUnit, type MetricSeries } from '@/hooks/metrics/metricSeries';
import { usePeriodLabels } from '@/hooks/metrics/usePeriodLabels';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  series: MetricSeries;
  period: Period;
  height?: number;
  selectedIndex?: number | null;
  onSelect?: (index: number) => void;
}

export function MetricBarChart({ series, period, ...chartProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const buckets = listBuckets(series, period, today);
  const xLabels = usePeriodLabels(
    period.length,
    buckets.map((bucket) => bucket.startDate),
  );
  const { average, highest } = summarizeSeries(series, today);
  return (
    <BarChart
      {...chartProps}
      accessibilityLabel={t('metrics.chartSummary', {
        name: t(`metrics.names.${series.metric}`),
        range: formatDateRange(period),
        average: formatWithUnit(series, average),
        highest: formatWithUnit(series, highest),
      })}
      series={[
        {
          color: METRIC_STYLES[series.metric].color,
          values: buckets.map((bucket) => bucket.value),
        },
      ]}
      targets={series.getTarget && buckets.map((bucket) => bucket.target ?? 0)}
      xLabels={xLabels}
      formatTick={series.formatTick}
    />
  );
}
