import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { listBuckets, summarizeSeries, type Bucket } from '@/domain/dailySeries';
import { countDaysBetween } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import type { Period } from '@/domain/periods';
import { formatWithUnit, type MetricSeries } from '@/hooks/metrics/metricSeries';
import { useFormatter } from '@/hooks/useFormatter';

import { createAverageStatistic } from './createAverageStatistic';
import { MetricBarChart } from './MetricBarChart';

interface Props {
  series: MetricSeries;
  period: Period;
}

function BucketReading({ series, period, bucket }: Props & { bucket: Bucket }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatDatePart } = useFormatter();
  const { startDate, value, target } = bucket;

  function describeValue(): string {
    if (value === null) return t('metrics.noData');
    if (target === null) return series.unit ?? '';
    const difference = series.formatValue(Math.abs(value - target));
    const comparison =
      difference === series.formatValue(0)
        ? t('metrics.targetReached')
        : t(value > target ? 'metrics.overTarget' : 'metrics.underTarget', { difference });
    return series.unit ? `${series.unit} · ${comparison}` : comparison;
  }

  return (
    <View accessible>
      <Text variant="detail" color="muted">
        {period.length === '12m'
          ? t('metrics.monthAverage', { month: formatDatePart(startDate, 'monthAndYear') })
          : formatRelativeDate(startDate)}
      </Text>
      <Figure
        variant="title"
        value={value === null ? MISSING_VALUE : series.formatValue(value)}
        description={describeValue()}
      />
    </View>
  );
}

/** The chart of a detail screen: the touched or latest value, the bars and the period's figures. */
export function MetricChartCard({ series, period }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const buckets = listBuckets(series, period, today);
  const bucket = buckets.at(selectedIndex ?? buckets.findLastIndex(({ value }) => value !== null));
  const summary = summarizeSeries(series, today);
  const { loggedDayCount, highest } = summary;
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return (
    <Card className="gap-2">
      {bucket && <BucketReading series={series} period={period} bucket={bucket} />}
      <MetricBarChart
        series={series}
        period={period}
        height={200}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <StatisticRow
        statistics={[
          createAverageStatistic(series, summary, t),
          {
            label: t('metrics.daysLogged'),
            value: t('metrics.countOfTotal', { value: loggedDayCount, total: dayCount }),
          },
          { label: t('metrics.highest'), value: formatWithUnit(series, highest) },
        ]}
      />
    </Card>
  );
}
