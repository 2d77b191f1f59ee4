import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthCard } from '@/components/health/HealthCard';
import { MetricBarChart } from '@/components/metrics/MetricBarChart';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useToday } from '@/context/selectedDate';
import { summarizeSeries } from '@/domain/dailySeries';
import { listSleepDays } from '@/domain/health/sleepDays';
import type { Period } from '@/domain/periods';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useSleepSeries } from '@/hooks/health/useHealthSeries';
import { useSleepFormatter } from '@/hooks/health/useSleepFormatter';
import { formatWithUnit } from '@/hooks/metrics/metricSeries';

export function SleepCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod, listTypicalTimes } = useSleepFormatter();
  const today = useToday();
  const series = useSleepSeries(period);
  const days = listSleepDays(useHealthSamples('sleep', period));
  const lastNight = days.find((day) => day.date === today);
  const { average, averagedDayCount } = summarizeSeries(series, today);
  return (
    <HealthCard
      metric="sleep"
      period={period}
      value={formatWithUnit(series, average)}
      description={
        average === null
          ? t('health.noDataInPeriod')
          : t('health.sleep.averageOf', { count: averagedDayCount })
      }
    >
      {average !== null && (
        <>
          <MetricBarChart series={series} period={period} height={130} />
          <StatisticRow
            statistics={[
              {
                label: t('common.today'),
                value: formatWithUnit(series, series.valuesByDate.get(today) ?? null),
                detail: lastNight && formatPeriod(lastNight.mainPeriod),
              },
              ...listTypicalTimes(days),
            ]}
          />
        </>
      )}
    </HealthCard>
  );
}
