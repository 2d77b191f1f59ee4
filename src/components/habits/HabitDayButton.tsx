import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { type Habit } from '@/domain/habits';
import { getHabitDayState, isHabitScheduled } from '@/domain/habitSchedules';
import { useSaveHabitCheck } from '@/hooks/habits/useHabitChecks';
import { useFormatter } from '@/hooks/useFormatter';

import { DayCircle } from './DayCircle';

interface Props {
  habit: Habit;
  date: string;
  text: string;
  isDone: boolean;
}

/** Toggles the check for `date`. A future date is only displayed. */
export function HabitDayButton({ habit, date, text, isDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const saveCheck = useSaveHabitCheck(habit.id, date);
  const state = getHabitDayState(habit.schedules, date, isDone);
  const circle = <DayCircle text={text} state={state} date={date} />;

  if (date > today) {
    return (
      <View aria-hidden className="h-11 items-center justify-center">
        {circle}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      accessibilityLabel={`${formatDate(date)}, ${habit.title}`}
      accessibilityHint={
        isHabitScheduled(habit.schedules, date) ? undefined : t('habits.notScheduled')
      }
      onPress={() => saveCheck(!isDone)}
      className="items-center justify-center"
    >
      {circle}
    </Touchable>
  );
}
