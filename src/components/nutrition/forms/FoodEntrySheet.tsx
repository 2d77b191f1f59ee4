import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useCurrentSheet } from '@/context/sheets';
import { createFoodEntrySchema } from '@/domain/foodForms';
import type { FoodEntry } from '@/domain/nutrition';
import { useFoodEntryActions } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { PortionFields } from './PortionFields';

/** Edits the amount, meal and date of `entry`, or deletes it. */
export function FoodEntrySheet({ entry }: { entry: FoodEntry }): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatInput } = useFormatter();
  const { formatNutrientsPer100 } = useNutrientFormatter();
  const { closeSheet } = useCurrentSheet();
  const { updateEntry, deleteEntry } = useFoodEntryActions();

  const form = useValidatedForm({
    defaultValues: { amountG: formatInput(entry.amountG), meal: entry.meal, date: entry.date },
    schema: createFoodEntrySchema(language),
    onSubmit: (input) => updateEntry(entry.id, input),
    onSaved: closeSheet,
  });

  return (
    <FormSheet
      title={entry.foodName}
      subtitle={formatNutrientsPer100(entry)}
      form={form}
      onDelete={() => deleteEntry(entry)}
    >
      <PortionFields
        amountField={form.getFieldProps('amountG')}
        mealField={form.getFieldProps('meal')}
        date={form.values.date}
        nutrientsPer100={entry}
        entryId={entry.id}
        onSubmit={form.submit}
      />
      <DateField label={t('common.date')} {...form.getFieldProps('date')} />
    </FormSheet>
  );
}
