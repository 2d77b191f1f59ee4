import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MealPicker } from '@/components/nutrition/meals/MealPicker';
import { AmountField } from '@/components/ui/AmountField';
import { parseAmountG, stepAmountG } from '@/domain/foodForms';
import type { NutrientsPer100 } from '@/domain/foods';
import { calculateNutrients, type Meal } from '@/domain/nutrition';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import type { FieldProps } from '@/hooks/useValidatedForm';

import { AmountChips } from './AmountChips';
import { NutrientPreview } from './NutrientPreview';

interface Props {
  amountField: FieldProps<string>;
  mealField: FieldProps<Meal>;
  date: string;
  /** Null while a new food's values are incomplete. */
  nutrientsPer100: NutrientsPer100 | null;
  onSubmit: () => void;
  lastAmountG?: number;
  /** The entry that is being edited. */
  entryId?: string;
  autoFocus?: boolean;
  amountRef?: Ref<TextInput>;
}

/** The amount with its live preview, and the meal. */
export function PortionFields({
  amountField,
  mealField,
  date,
  nutrientsPer100,
  onSubmit,
  lastAmountG,
  entryId,
  autoFocus,
  amountRef,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const amountG = parseAmountG(amountField.value, useProfile().language);
  const nutrients =
    nutrientsPer100 && amountG !== null ? calculateNutrients(nutrientsPer100, amountG) : null;

  function setAmount(nextAmountG: number | null): void {
    if (nextAmountG !== null) amountField.onChange(formatInput(nextAmountG));
  }

  return (
    <>
      <AmountField
        {...amountField}
        ref={amountRef}
        accessibilityLabel={t('nutrition.amount')}
        unit="g"
        autoFocus={autoFocus}
        onStep={(direction) => setAmount(stepAmountG(amountG ?? 0, direction))}
        onSubmit={onSubmit}
      />
      <AmountChips amountG={amountG} lastAmountG={lastAmountG} onSelect={setAmount} />
      <NutrientPreview date={date} nutrients={nutrients} entryId={entryId} />
      <MealPicker {...mealField} />
    </>
  );
}
