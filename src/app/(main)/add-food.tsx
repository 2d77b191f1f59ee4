import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { FoodList } from '@/components/nutrition/foods/FoodList';
import { FoodSearchBar } from '@/components/nutrition/foods/FoodSearchBar';
import { MealSummary } from '@/components/nutrition/foods/MealSummary';
import { NewFoodSheet } from '@/components/nutrition/forms/NewFoodSheet';
import { MealPicker } from '@/components/nutrition/meals/MealPicker';
import { Text } from '@/components/ui/Text';
import { useSheets } from '@/context/sheets';
import { EMPTY_FOOD_DRAFT, searchFoods } from '@/domain/foods';
import { useRankedFoods } from '@/hooks/nutrition/useFoods';
import { useMealSelection } from '@/hooks/nutrition/useMealSelection';
import { useFormatter } from '@/hooks/useFormatter';

export default function AddFoodScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { openSheet } = useSheets();
  const { date, meal, setMeal } = useMealSelection();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const foods = searchFoods(useRankedFoods(), query);

  function createFood(): void {
    const draft = { ...EMPTY_FOOD_DRAFT, name: query };
    openSheet(
      <NewFoodSheet draft={draft} date={date} meal={meal} onLogged={() => setSearchText('')} />,
    );
  }

  function submitSearch(): void {
    if (foods.length === 0) createFood();
  }

  function openScanner(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/scanner', params: { meal } });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('today.addFood')}>
          <Text variant="label" color="muted" className="pr-1">
            {formatRelativeDate(date, 'short')}
          </Text>
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <View className="gap-2 px-4 pb-2 pt-1">
        <MealPicker value={meal} onChange={setMeal} />
        <MealSummary date={date} meal={meal} />
      </View>
      <FoodList foods={foods} query={query} onCreateFood={createFood} date={date} meal={meal} />
      <FoodSearchBar
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onSubmitSearch={submitSearch}
        onCreateFood={createFood}
        onScan={openScanner}
      />
    </Screen>
  );
}
