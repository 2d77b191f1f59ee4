import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { DatedMeal } from '@/domain/nutrition';
import { useMealEntries } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';

import { CopyMealButton } from './CopyMealButton';
import { FoodEntryRow } from './FoodEntryRow';

export function MealCard({ date, meal }: DatedMeal): ReactElement {
  const { t } = useTranslation();
  const { formatMealTotals } = useNutrientFormatter();
  const entries = useMealEntries({ date, meal });
  return (
    <Card padding="rows">
      <CardHeader title={t(`nutrition.meals.${meal}`)} subtitle={formatMealTotals(entries)}>
        <CopyMealButton date={date} meal={meal} />
        <AddButton
          accessibilityLabel={t(`nutrition.addTo.${meal}`)}
          onPress={() => router.navigate({ pathname: '/add-food', params: { meal } })}
        />
      </CardHeader>
      {entries.map((entry) => (
        <FoodEntryRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
