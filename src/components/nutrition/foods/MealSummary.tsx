import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { DatedMeal } from '@/domain/nutrition';
import { useMealEntries } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useFormatter } from '@/hooks/useFormatter';

/** The day that foods are added to, and what the meal holds so far. */
export function MealSummary({ date, meal }: DatedMeal): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const { formatMealTotals } = useNutrientFormatter();
  const entries = useMealEntries({ date, meal });
  return (
    <Text variant="detail" color="muted" className="text-center">
      {`${formatRelativeDate(date, 'medium')} · ${formatMealTotals(entries)}`}
    </Text>
  );
}
