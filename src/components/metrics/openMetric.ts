import { router } from 'expo-router';

import type { NutritionMetric } from '@/domain/nutrition';
import type { PeriodLength } from '@/domain/periods';

/** Opens the detail screen on the period that ends with `date`. */
export function openMetric(
  metric: NutritionMetric,
  date: string,
  period: PeriodLength = '7d',
): void {
  router.navigate({ pathname: `/metrics/${metric}`, params: { date, period } });
}
