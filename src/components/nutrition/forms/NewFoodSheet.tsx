import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet } from '@/context/sheets';
import {
  createFoodEntrySchema,
  createFoodFieldValues,
  createFoodSchema,
  findMissingField,
  parseNutrientsPer100,
} from '@/domain/foodForms';
import { DEFAULT_AMOUNT_G, type FoodDraft } from '@/domain/foods';
import type { DatedMeal } from '@/domain/nutrition';
import { useFoodEntryActions } from '@/hooks/nutrition/useFoodEntries';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { CatalogCredit } from './CatalogCredit';
import { FoodFields } from './FoodFields';
import { PortionFields } from './PortionFields';

interface Props extends DatedMeal {
  draft: FoodDraft;
  /** Shown above the fields. */
  notice?: ReactNode;
  onLogged?: () => void;
}

/** Saves a food and logs its first amount. When `draft` is complete, the amount comes first. */
export function NewFoodSheet({ draft, notice, onLogged, ...datedMeal }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatInput } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const { logNewFood } = useFoodEntryActions();
  const amountRef = useRef<TextInput>(null);
  const { barcode, source } = draft;
  const missingField = findMissingField(draft);

  const form = useValidatedForm({
    defaultValues: {
      ...createFoodFieldValues(draft, formatInput),
      amountG: formatInput(DEFAULT_AMOUNT_G),
      ...datedMeal,
    },
    schema: createFoodSchema(language).concat(createFoodEntrySchema(language)),
    onSubmit: ({ amountG, meal, date, ...food }) =>
      logNewFood({ ...food, barcode, source }, { amountG, meal, date }),
    onSaved: () => {
      closeSheet();
      onLogged?.();
    },
  });

  const foodFields = (
    <FoodFields
      getFieldProps={form.getFieldProps}
      focusedField={missingField}
      onSubmitLastField={() => amountRef.current?.focus()}
    />
  );
  return (
    <FormSheet
      title={source === 'lookup' ? draft.name : t('nutrition.newFood')}
      subtitle={barcode ? t('scanner.barcode', { barcode }) : undefined}
      form={form}
      submitLabel={t(`nutrition.addTo.${form.values.meal}`)}
    >
      {notice}
      {missingField && (
        <>
          {foodFields}
          <Text variant="detail" weight="medium" color="muted" aria-hidden className="-mb-1.5">
            {t('nutrition.amount')}
          </Text>
        </>
      )}
      <PortionFields
        amountField={form.getFieldProps('amountG')}
        mealField={form.getFieldProps('meal')}
        date={form.values.date}
        nutrientsPer100={parseNutrientsPer100(form.values, language)}
        autoFocus={!missingField}
        amountRef={amountRef}
        onSubmit={form.submit}
      />
      {!missingField && foodFields}
      {source === 'lookup' && <CatalogCredit />}
    </FormSheet>
  );
}
