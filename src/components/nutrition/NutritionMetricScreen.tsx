import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MetricChartCard } from '@/components/metrics/MetricChartCard';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useSelectedDate } from '@/context/selectedDate';
import type { NutritionMetric } from '@/domain/nutrition';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useNutritionSeries } from '@/hooks/nutrition/useNutritionSeries';
import { useFormatter } from '@/hooks/useFormatter';

export function NutritionMetricScreen({ metric }: { metric: NutritionMetric }): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const { selectDate } = useSelectedDate();
  const selection = usePeriodSelection();
  const series = useNutritionSeries(metric, selection.period);

  function openDay(date: string): void {
    selectDate(date);
    router.dismissTo('/nutrition');
  }

  return (
    <MetricDetailScreen
      metric={metric}
      selection={selection}
      items={[...series.valuesByDate].reverse()}
      getKey={([date]) => date}
      renderRow={([date, value]) => (
        <ListRow
          title={formatRelativeDate(date)}
          value={series.formatValue(value)}
          unit={series.unit}
          hasChevron
          onPress={() => openDay(date)}
        />
      )}
    >
      <MetricChartCard series={series} period={selection.period} />
    </MetricDetailScreen>
  );
}
