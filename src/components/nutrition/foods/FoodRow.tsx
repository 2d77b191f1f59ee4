import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountSheet } from '@/components/nutrition/forms/AmountSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { useSheets } from '@/context/sheets';
import type { RankedFood } from '@/domain/foods';
import { calculateNutrients, type DatedMeal } from '@/domain/nutrition';
import { useFoodEntryActions } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';

interface Props extends DatedMeal {
  food: RankedFood;
  isInMeal: boolean;
}

/** The row asks for an amount; its "+" logs the last amount at once. */
export const FoodRow = memo(function FoodRow({ food, isInMeal, date, meal }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatGrams, formatKcal } = useNutrientFormatter();
  const { openSheet } = useSheets();
  const { logFood } = useFoodEntryActions();
  const amount = formatGrams(food.lastAmountG);
  const { kcal } = calculateNutrients(food, food.lastAmountG);
  return (
    <View className="-mr-1 flex-row items-center gap-1">
      <View className="flex-1">
        <ListRow
          title={food.name}
          subtitle={[food.brand, amount, formatKcal(kcal)].filter(Boolean).join(' · ')}
          trailing={isInMeal && <Icon name="checkmark" size={18} color="accent" />}
          onPress={() => openSheet(<AmountSheet rankedFood={food} date={date} meal={meal} />)}
        />
      </View>
      <PillButton
        icon="add"
        accessibilityLabel={t('nutrition.quickAdd', { amount, name: food.name })}
        onPress={() => logFood(food, { amountG: food.lastAmountG, date, meal })}
      />
    </View>
  );
});
