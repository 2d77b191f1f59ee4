import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import { PillButton } from '@/components/ui/PillButton';
import type { RankedFood } from '@/domain/foods';
import type { DatedMeal } from '@/domain/nutrition';
import { useMealEntries } from '@/hooks/nutrition/useFoodEntries';

import { FoodRow } from './FoodRow';

interface SearchProps {
  /** Trimmed; empty lists all foods. */
  query: string;
  onCreateFood: () => void;
}

function EmptyFoodList({ query, onCreateFood }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const state = query ? 'noResults' : 'noFoods';
  return (
    <View className="grow justify-center">
      <EmptyState
        size={query ? 'card' : 'screen'}
        icon={query ? 'search' : 'restaurant'}
        title={t(`nutrition.${state}.title`)}
        message={t(`nutrition.${state}.message`, { query })}
      >
        <PillButton icon="add" label={t(`nutrition.${state}.action`)} onPress={onCreateFood} />
      </EmptyState>
    </View>
  );
}

interface Props extends SearchProps, DatedMeal {
  foods: readonly RankedFood[];
}

export function FoodList({ foods, query, onCreateFood, date, meal }: Props): ReactElement {
  const { t } = useTranslation();
  const loggedFoodIds = new Set(useMealEntries({ date, meal }).map((entry) => entry.foodId));
  const listRef = useRef<FlatList<RankedFood>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const heading = <ListHeading title={t(query ? 'nutrition.results' : 'nutrition.mostUsed')} />;
  return (
    <CardList
      ref={listRef}
      data={foods}
      // The bottom padding lets the last row scroll clear of the search bar and a toast.
      contentContainerClassName="grow px-4 pb-36"
      ListHeaderComponent={foods.length > 0 ? heading : null}
      ListEmptyComponent={<EmptyFoodList query={query} onCreateFood={onCreateFood} />}
      renderRow={(food) => (
        <FoodRow food={food} isInMeal={loggedFoodIds.has(food.id)} date={date} meal={meal} />
      )}
    />
  );
}
