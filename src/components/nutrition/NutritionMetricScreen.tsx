import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DailySeriesScreen } from '@/components/metrics/DailySeriesScreen';
import { useSelectedDate } from '@/context/selectedDate';
import type { NutritionMetric } from '@/domain/nutrition';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useNutritionSeries } from '@/hooks/nutrition/useNutritionSeries';

export function NutritionMetricScreen({ metric }: { metric: NutritionMetric }): ReactElement {
  const { selectDate } = useSelectedDate();
  const selection = usePeriodSelection();
  const series = useNutritionSeries(metric, selection.period);

  function openDay(date: string): void {
    selectDate(date);
    router.dismissTo('/nutrition');
  }

  return (
    <DailySeriesScreen
      series={series}
      selection={selection}
      getRowProps={(date) => ({ hasChevron: true, onPress: () => openDay(date) })}
    />
  );
}
