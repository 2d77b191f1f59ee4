import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useCurrentSheet } from '@/context/sheets';
import { convertEditedVolume, convertFromMl, convertToMl } from '@/domain/units';
import { createWaterEntrySchema, type WaterEntry } from '@/domain/water';
import { useWaterActions } from '@/hooks/nutrition/useWater';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

/** Adds water on `date`, or edits `entry`. */
export function WaterEntrySheet({
  date,
  entry,
}: {
  date: string;
  entry?: WaterEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { language, unitVolume } = useProfile();
  const { formatInput } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const { logWater, updateWater, deleteWater } = useWaterActions();

  const form = useValidatedForm({
    defaultValues: {
      date,
      amount: entry ? formatInput(convertFromMl(entry.amountMl, unitVolume)) : '',
    },
    schema: createWaterEntrySchema(language, unitVolume),
    onSubmit: (input) =>
      entry
        ? updateWater(entry.id, {
            date: input.date,
            amountMl: convertEditedVolume(input.amount, unitVolume, entry.amountMl),
          })
        : logWater({ date: input.date, amountMl: convertToMl(input.amount, unitVolume) }),
    onSaved: closeSheet,
  });

  return (
    <FormSheet
      title={t(entry ? 'water.editTitle' : 'water.addTitle')}
      form={form}
      onDelete={entry && (() => deleteWater(entry))}
    >
      <AmountField
        accessibilityLabel={t('water.amount')}
        unit={unitVolume}
        onSubmit={form.submit}
        {...form.getFieldProps('amount')}
      />
      <DateField label={t('common.date')} {...form.getFieldProps('date')} />
    </FormSheet>
  );
}
