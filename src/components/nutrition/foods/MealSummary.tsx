import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { DatedMeal } from '@/domain/nutrition';
import { useMealEntries } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';

/** What the meal holds so far. */
export function MealSummary({ date, meal }: DatedMeal): ReactElement {
  const { t } = useTranslation();
  const { formatMealTotals } = useNutrientFormatter();
  const entries = useMealEntries({ date, meal });
  return (
    <Text variant="detail" color="muted" className="text-center">
      {`${t(`nutrition.meals.${meal}`)} · ${formatMealTotals(entries)}`}
    </Text>
  );
}
