import type { ReactElement } from 'react';

import { NutritionMetricScreen } from '@/components/nutrition/NutritionMetricScreen';

export default function CaloriesScreen(): ReactElement {
  return <NutritionMetricScreen metric="calories" />;
}
