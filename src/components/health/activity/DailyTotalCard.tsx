import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthCard } from '@/components/health/HealthCard';
import { createAverageStatistic } from '@/components/metrics/createAverageStatistic';
import { MetricBarChart } from '@/components/metrics/MetricBarChart';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useToday } from '@/context/selectedDate';
import { summarizeSeries } from '@/domain/dailySeries';
import type { DailyTotalType } from '@/domain/health/samples';
import type { Period } from '@/domain/periods';
import { useDailyTotalSeries } from '@/hooks/health/useHealthSeries';
import { formatWithUnit } from '@/hooks/metrics/metricSeries';
import { useIsCompact } from '@/hooks/useIsCompact';

export function DailyTotalCard({
  type,
  period,
}: {
  type: DailyTotalType;
  period: Period;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const series = useDailyTotalSeries(type, period);
  // Three figures fit a compact row only without their unit.
  const statisticSeries = useIsCompact() ? { ...series, unit: undefined } : series;
  const summary = summarizeSeries(series, today);
  const { targetMetDayCount, highest, total } = summary;
  return (
    <HealthCard
      metric={type}
      period={period}
      value={formatWithUnit(series, series.valuesByDate.get(today) ?? null)}
      description={t(total === null ? 'health.noDataInPeriod' : 'health.today')}
    >
      {total !== null && (
        <>
          <MetricBarChart series={series} period={period} />
          <StatisticRow
            statistics={[
              createAverageStatistic(statisticSeries, summary, t),
              series.getTarget
                ? {
                    label: t('health.targetMet'),
                    value: t('health.dayCount', { count: targetMetDayCount }),
                  }
                : { label: t('metrics.highest'), value: formatWithUnit(statisticSeries, highest) },
              { label: t('health.total'), value: formatWithUnit(statisticSeries, total) },
            ]}
          />
        </>
      )}
    </HealthCard>
  );
}
