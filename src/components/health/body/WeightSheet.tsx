import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { createWeightSchema, getWeightLimits, stepNumber } from '@/domain/health/manualEntries';
import type { ManualSample } from '@/domain/health/samples';
import { convertEditedWeight, convertFromKg, convertToKg } from '@/domain/units';
import { useLatestHealthSample } from '@/hooks/health/useHealthSamples';
import { useManualSampleActions } from '@/hooks/health/useManualSampleActions';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

const WEIGHT_STEP = 0.1;

/** Adds a weight, starting from the latest one, or edits `sample`. */
export function WeightSheet({ sample }: { sample?: ManualSample }): ReactElement {
  const { t } = useTranslation();
  const { language, unitWeight } = useProfile();
  const { formatFixed } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const { saveSample, deleteSample } = useManualSampleActions();
  const today = useToday();
  const latestSample = useLatestHealthSample('weight', today);
  // State, so that a read in the background does not change the open form.
  const [initialKg] = useState((sample ?? latestSample)?.value);

  const form = useValidatedForm({
    defaultValues: {
      weight: initialKg === undefined ? '' : formatFixed(convertFromKg(initialKg, unitWeight), 1),
      date: sample?.date ?? today,
    },
    schema: createWeightSchema(language, unitWeight),
    onSubmit: ({ weight, date }) => {
      const value = sample
        ? convertEditedWeight(weight, unitWeight, sample.value)
        : convertToKg(weight, unitWeight);
      return saveSample({ type: 'weight', date, value, workoutType: null, kcal: null }, sample);
    },
    onSaved: closeSheet,
  });

  function stepWeight(direction: -1 | 1): void {
    const limits = getWeightLimits(unitWeight);
    const weight = stepNumber(form.values.weight, language, direction * WEIGHT_STEP, limits);
    form.setValue('weight', formatFixed(weight, 1));
  }

  return (
    <FormSheet
      title={t(sample ? 'health.weight.edit' : 'health.weight.add')}
      subtitle={t('health.staysOnPhone')}
      form={form}
      onDelete={sample && (() => deleteSample(sample))}
    >
      <AmountField
        accessibilityLabel={t('metrics.names.weight')}
        unit={unitWeight}
        onStep={initialKg === undefined ? undefined : stepWeight}
        onSubmit={form.submit}
        {...form.getFieldProps('weight')}
      />
      <DateField label={t('common.date')} maxDate={today} {...form.getFieldProps('date')} />
    </FormSheet>
  );
}
