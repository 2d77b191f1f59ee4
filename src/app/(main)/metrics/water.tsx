import type { ReactElement } from 'react';

import { NutritionMetricScreen } from '@/components/nutrition/NutritionMetricScreen';

export default function WaterScreen(): ReactElement {
  return <NutritionMetricScreen metric="water" />;
}
