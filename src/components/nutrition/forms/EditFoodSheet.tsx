import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useCurrentSheet, useSheets } from '@/context/sheets';
import { createFoodFieldValues, createFoodSchema } from '@/domain/foodForms';
import type { Food } from '@/domain/foods';
import { useFoodActions } from '@/hooks/nutrition/useFoods';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { FoodFields } from './FoodFields';

interface Props {
  food: Food;
  onDeleted: () => void;
}

export function EditFoodSheet({ food, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatInput } = useFormatter();
  const { openSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();
  const { updateFood, deleteFood } = useFoodActions();

  const form = useValidatedForm({
    defaultValues: createFoodFieldValues(food, formatInput),
    schema: createFoodSchema(language),
    onSubmit: (input) => updateFood(food.id, input),
    onSaved: closeSheet,
  });

  function confirmDelete(): void {
    openSheet(
      <ConfirmSheet
        title={t('nutrition.deleteFoodTitle')}
        message={t('nutrition.deleteFoodMessage', { name: food.name })}
        confirmLabel={t('nutrition.deleteFood')}
        onConfirm={() => {
          if (deleteFood(food.id)) onDeleted();
        }}
      />,
    );
  }

  return (
    <FormSheet
      title={t('nutrition.editFood')}
      subtitle={food.barcode ? t('scanner.barcode', { barcode: food.barcode }) : undefined}
      form={form}
      onDelete={confirmDelete}
    >
      <FoodFields
        getFieldProps={form.getFieldProps}
        focusedField="name"
        onSubmitLastField={form.submit}
      />
      <Notice message={t('nutrition.editFoodNote')} />
    </FormSheet>
  );
}
