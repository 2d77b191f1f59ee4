import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useCurrentSheet, useSheets } from '@/context/sheets';
import { createFoodEntrySchema } from '@/domain/foodForms';
import type { RankedFood } from '@/domain/foods';
import type { DatedMeal } from '@/domain/nutrition';
import { useFoodEntryActions } from '@/hooks/nutrition/useFoodEntries';
import { useFood } from '@/hooks/nutrition/useFoods';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { CatalogCredit } from './CatalogCredit';
import { EditFoodSheet } from './EditFoodSheet';
import { PortionFields } from './PortionFields';

interface Props extends DatedMeal {
  rankedFood: RankedFood;
  onLogged?: () => void;
}

/** Logs an amount of a saved food. */
export function AmountSheet({ rankedFood, date, meal, onLogged }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatInput } = useFormatter();
  const { formatNutrientsPer100 } = useNutrientFormatter();
  const { openSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();
  const { logFood } = useFoodEntryActions();
  // The food can be edited while this sheet is open.
  const food = useFood(rankedFood.id) ?? rankedFood;

  const form = useValidatedForm({
    defaultValues: { amountG: formatInput(rankedFood.lastAmountG), meal, date },
    schema: createFoodEntrySchema(language),
    onSubmit: (input) => logFood(food, input),
    onSaved: () => {
      closeSheet();
      onLogged?.();
    },
  });

  return (
    <FormSheet
      title={food.name}
      subtitle={[food.brand, formatNutrientsPer100(food)].filter(Boolean).join(' · ')}
      form={form}
      submitLabel={t(`nutrition.addTo.${form.values.meal}`)}
    >
      <PortionFields
        amountField={form.getFieldProps('amountG')}
        mealField={form.getFieldProps('meal')}
        date={date}
        nutrientsPer100={food}
        lastAmountG={rankedFood.useCount > 0 ? rankedFood.lastAmountG : undefined}
        onSubmit={form.submit}
      />
      <Button
        label={t('nutrition.editFood')}
        icon="create-outline"
        variant="plain"
        shape="medium"
        className="-my-1"
        onPress={() => openSheet(<EditFoodSheet food={food} onDeleted={closeSheet} />)}
      />
      {food.source === 'lookup' && <CatalogCredit />}
    </FormSheet>
  );
}
