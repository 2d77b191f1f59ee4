import { router } from 'expo-router';

import type { Metric } from '@/constants/metrics';
import type { PeriodLength } from '@/domain/periods';

const DETAIL_PATHS: Record<Metric, string> = {
  calories: '/metrics/calories',
  protein: '/metrics/protein',
  water: '/metrics/water',
  steps: '/metrics/steps',
  activeEnergy: '/metrics/active-energy',
  training: '/metrics/training',
  sleep: '/metrics/sleep',
  weight: '/metrics/weight',
  bodyFat: '/metrics/body-fat',
};

/** Opens the detail screen on the period that ends with `date`. */
export function openMetric(metric: Metric, date: string, period: PeriodLength = '7d'): void {
  router.navigate({ pathname: DETAIL_PATHS[metric], params: { date, period } });
}
