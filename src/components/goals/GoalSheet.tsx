import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { DividedList } from '@/components/ui/DividedList';
import { NumberField } from '@/components/ui/NumberField';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { createGoalSchema } from '@/domain/goalForms';
import type { Goal } from '@/domain/goals';
import { useSaveGoal } from '@/hooks/goals/useGoals';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

/** Adds a goal, or edits `goal`. */
export function GoalSheet({ goal }: { goal?: Goal }): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatInput } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const today = useToday();
  const targetInputRef = useRef<TextInput>(null);

  const form = useValidatedForm({
    defaultValues: {
      title: goal?.title ?? '',
      startValue: formatInput(goal?.startValue ?? 0),
      targetValue: goal ? formatInput(goal.targetValue) : '',
      unit: goal?.unit ?? '',
      startDate: goal?.startDate ?? today,
      deadline: goal?.deadline ?? null,
    },
    schema: createGoalSchema(language),
    onSubmit: useSaveGoal(goal?.id),
    onSaved: closeSheet,
  });

  return (
    <FormSheet title={t(goal ? 'goals.form.editTitle' : 'goals.form.addTitle')} form={form}>
      <TextField
        label={t('goals.form.title')}
        placeholder={t('goals.form.titlePlaceholder')}
        autoFocus={!goal}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => targetInputRef.current?.focus()}
        {...form.getFieldProps('title')}
      />
      <View className="flex-row gap-3">
        <NumberField
          label={t('goals.start')}
          className="flex-1"
          {...form.getFieldProps('startValue')}
        />
        <NumberField
          ref={targetInputRef}
          label={t('goals.target')}
          className="flex-1"
          {...form.getFieldProps('targetValue')}
        />
      </View>
      <TextField
        label={t('goals.form.unit')}
        placeholder={t('goals.form.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('unit')}
      />
      <DividedList>
        <DateField
          label={t('goals.form.startDate')}
          maxDate={today}
          {...form.getFieldProps('startDate')}
        />
        <DateField
          label={t('goals.deadline')}
          placeholder={t('goals.form.noDeadline')}
          minDate={form.values.startDate}
          onClear={() => form.setValue('deadline', null)}
          {...form.getFieldProps('deadline')}
        />
      </DividedList>
    </FormSheet>
  );
}
