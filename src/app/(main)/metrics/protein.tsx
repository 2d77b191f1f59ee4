import type { ReactElement } from 'react';

import { NutritionMetricScreen } from '@/components/nutrition/NutritionMetricScreen';

export default function ProteinScreen(): ReactElement {
  return <NutritionMetricScreen metric="protein" />;
}
