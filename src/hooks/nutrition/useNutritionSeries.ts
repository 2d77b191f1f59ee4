import type { DateRange } from '@/domain/dates';
import { getNutritionTarget, type NutritionMetric } from '@/domain/nutrition';
import { findTargets } from '@/domain/targets';
import type { MetricSeries } from '@/hooks/metrics/metricSeries';
import { useProfile } from '@/hooks/settings/useProfile';
import { useTargetHistory } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listDailyValues } from '@/storage/nutrition/totals';
import { foodEntries, waterEntries } from '@/storage/schema';

export function useNutritionSeries(metric: NutritionMetric, range: DateRange): MetricSeries {
  const { unitVolume } = useProfile();
  const { formatNumber } = useFormatter();
  const targetHistory = useTargetHistory();
  const dailyValues = useStoreQuery(
    ['nutritionValues', metric, range.startDate, range.endDate, unitVolume],
    [metric === 'water' ? waterEntries : foodEntries],
    (store) => listDailyValues(store, metric, range, unitVolume),
  );
  return {
    metric,
    valuesByDate: new Map(dailyValues),
    growsDuringDay: true,
    getTarget: (date) => getNutritionTarget(metric, findTargets(targetHistory, date), unitVolume),
    formatValue: (value) => formatNumber(value, metric === 'water' && unitVolume === 'oz' ? 1 : 0),
    unit: { calories: 'kcal', protein: 'g', water: unitVolume }[metric],
  };
}
