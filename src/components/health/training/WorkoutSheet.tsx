import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { NumberField } from '@/components/ui/NumberField';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { getTrailingRange } from '@/domain/dates';
import {
  createWorkoutSchema,
  stepNumber,
  WORKOUT_MINUTE_LIMITS,
} from '@/domain/health/manualEntries';
import type { ManualSample } from '@/domain/health/samples';
import { listSuggestedWorkoutTypes } from '@/domain/health/workouts';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useManualSampleActions } from '@/hooks/health/useManualSampleActions';
import { useProfile } from '@/hooks/settings/useProfile';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { WorkoutTypeChips } from './WorkoutTypeChips';

const DEFAULT_MINUTES = 30;
const MINUTE_STEP = 5;
const SUGGESTION_DAY_COUNT = 90;

/** Adds a workout, or edits `sample`. */
export function WorkoutSheet({ sample }: { sample?: ManualSample }): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { closeSheet } = useCurrentSheet();
  const { saveSample, deleteSample } = useManualSampleActions();
  const today = useToday();
  const recentWorkouts = useHealthSamples('workout', getTrailingRange(today, SUGGESTION_DAY_COUNT));
  const [suggestedTypes] = useState(() => listSuggestedWorkoutTypes(recentWorkouts));

  const form = useValidatedForm({
    defaultValues: {
      workoutType: sample?.workoutType ?? suggestedTypes[0] ?? 'other',
      minutes: String(sample?.value ?? DEFAULT_MINUTES),
      kcal: String(sample?.kcal ?? ''),
      date: sample?.date ?? today,
    },
    schema: createWorkoutSchema(language),
    onSubmit: ({ minutes, ...input }) =>
      saveSample({ ...input, type: 'workout', value: minutes }, sample),
    onSaved: closeSheet,
  });

  function stepMinutes(direction: -1 | 1): void {
    const increment = direction * MINUTE_STEP;
    const minutes = stepNumber(form.values.minutes, language, increment, WORKOUT_MINUTE_LIMITS);
    form.setValue('minutes', String(minutes));
  }

  return (
    <FormSheet
      title={t(sample ? 'health.workout.edit' : 'health.workout.add')}
      subtitle={t('health.staysOnPhone')}
      form={form}
      onDelete={sample && (() => deleteSample(sample))}
    >
      <AmountField
        accessibilityLabel={t('health.workout.duration')}
        unit="min"
        onStep={stepMinutes}
        onSubmit={form.submit}
        {...form.getFieldProps('minutes')}
      />
      <WorkoutTypeChips suggestedTypes={suggestedTypes} {...form.getFieldProps('workoutType')} />
      <NumberField
        label={t('health.workout.energy')}
        unit="kcal"
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('kcal')}
      />
      <DateField label={t('common.date')} maxDate={today} {...form.getFieldProps('date')} />
    </FormSheet>
  );
}
