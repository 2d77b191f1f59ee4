import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricChartCard } from '@/components/metrics/MetricChartCard';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import type { DailyTotalType } from '@/domain/health/samples';
import { useDailyTotalSeries } from '@/hooks/health/useHealthSeries';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

export function DailyTotalScreen({ type }: { type: DailyTotalType }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const selection = usePeriodSelection();
  const series = useDailyTotalSeries(type, selection.period);
  const { getTarget } = series;
  return (
    <MetricDetailScreen
      metric={type}
      selection={selection}
      items={[...series.valuesByDate].reverse()}
      getKey={([date]) => date}
      renderRow={([date, value]) => (
        <ListRow
          title={formatRelativeDate(date)}
          subtitle={getTarget && value >= getTarget(date) ? t('health.targetMet') : undefined}
          value={series.formatValue(value)}
          unit={series.unit}
        />
      )}
    >
      {series.valuesByDate.size > 0 && (
        <MetricChartCard series={series} period={selection.period} />
      )}
    </MetricDetailScreen>
  );
}
