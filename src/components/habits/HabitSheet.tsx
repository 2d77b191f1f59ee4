import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useCurrentSheet } from '@/context/sheets';
import { habitSchema, type Habit } from '@/domain/habits';
import { ALL_WEEKDAYS, areWeekdaysEqual, getCurrentWeekdays } from '@/domain/habitSchedules';
import { useSaveHabit } from '@/hooks/habits/useHabits';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { WeekdayField } from './WeekdayField';

/** Adds a habit, or edits `habit`. */
export function HabitSheet({ habit }: { habit?: Habit }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const initialWeekdays = habit ? getCurrentWeekdays(habit.schedules) : ALL_WEEKDAYS;
  const form = useValidatedForm({
    defaultValues: { title: habit?.title ?? '', weekdays: initialWeekdays },
    schema: habitSchema,
    onSubmit: useSaveHabit(habit?.id),
    onSaved: closeSheet,
  });
  const isScheduleChanged = habit && !areWeekdaysEqual(form.values.weekdays, initialWeekdays);
  return (
    <FormSheet title={t(habit ? 'habits.editTitle' : 'habits.addTitle')} form={form}>
      <TextField
        label={t('habits.titleLabel')}
        placeholder={t('habits.titlePlaceholder')}
        autoFocus={!habit}
        enterKeyHint="done"
        {...form.getFieldProps('title')}
      />
      <WeekdayField {...form.getFieldProps('weekdays')} />
      {isScheduleChanged && <Notice message={t('habits.scheduleNote')} />}
    </FormSheet>
  );
}
