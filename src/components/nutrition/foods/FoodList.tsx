import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { searchFoods, type RankedFood } from '@/domain/foods';
import type { DatedMeal } from '@/domain/nutrition';
import { useMealEntries } from '@/hooks/nutrition/useFoodEntries';
import { useRankedFoods } from '@/hooks/nutrition/useFoods';

import { FoodRow } from './FoodRow';

interface SearchProps {
  /** Trimmed; empty lists all foods. */
  query: string;
  onCreateFood: () => void;
}

function EmptyFoodList({ query, onCreateFood }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const state = query ? 'noResults' : 'noFoods';
  const actionLabel = t(`nutrition.${state}.action`);
  return (
    <View className="grow justify-center">
      <EmptyState
        size={query ? 'card' : 'screen'}
        icon={query ? 'search' : 'restaurant'}
        title={t(`nutrition.${state}.title`)}
        message={t(`nutrition.${state}.message`, { query })}
      >
        <PillButton
          icon="add"
          label={actionLabel}
          accessibilityLabel={actionLabel}
          onPress={onCreateFood}
        />
      </EmptyState>
    </View>
  );
}

export function FoodList({
  query,
  onCreateFood,
  date,
  meal,
}: SearchProps & DatedMeal): ReactElement {
  const { t } = useTranslation();
  const foods = searchFoods(useRankedFoods(), query);
  const loggedFoodIds = new Set(useMealEntries({ date, meal }).map((entry) => entry.foodId));
  const listRef = useRef<FlatList<RankedFood>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const caption = (
    <Text variant="caption" color="muted" role="heading" className="py-2">
      {t(query ? 'nutrition.results' : 'nutrition.mostUsed')}
    </Text>
  );
  return (
    <FlatList
      ref={listRef}
      data={foods}
      keyboardShouldPersistTaps="handled"
      // The bottom padding lets the last row scroll clear of the search bar and a toast.
      contentContainerClassName="grow px-4 pb-36"
      ListHeaderComponent={foods.length > 0 ? caption : null}
      ListEmptyComponent={<EmptyFoodList query={query} onCreateFood={onCreateFood} />}
      renderItem={({ item: food, index }) => (
        <CardSegment index={index} count={foods.length}>
          <FoodRow food={food} isInMeal={loggedFoodIds.has(food.id)} date={date} meal={meal} />
        </CardSegment>
      )}
    />
  );
}
