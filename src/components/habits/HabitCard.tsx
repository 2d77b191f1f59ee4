import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { getWeekRange, listDates } from '@/domain/dates';
import { type HabitStatus } from '@/domain/habits';
import { getHabitDayState, isHabitDue } from '@/domain/habitSchedules';
import { useScheduleLabel } from '@/hooks/habits/useScheduleLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

import { DayCircle } from './DayCircle';
import { HabitDayButton } from './HabitDayButton';
import { HabitRow } from './HabitRow';

function HabitWeek({ status: { habit, recentDoneDates } }: { status: HabitStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const isCompact = useIsCompact();
  const today = useToday();
  const days = listDates(getWeekRange(today)).map((date) => ({
    date,
    text: formatDatePart(date, 'narrowWeekday'),
    isDone: recentDoneDates.includes(date),
  }));

  // Seven 44 pt targets do not fit in a narrow card, so there the whole row opens the calendar.
  if (isCompact) {
    return (
      <Touchable
        accessibilityLabel={t('habits.openCalendar', { title: habit.title })}
        onPress={() => router.navigate(`/habits/${habit.id}`)}
        className="-mx-0.5 flex-row items-center justify-between"
      >
        {days.map(({ date, text, isDone }) => (
          <DayCircle
            key={date}
            text={text}
            state={getHabitDayState(habit.schedules, date, isDone)}
            date={date}
          />
        ))}
      </Touchable>
    );
  }
  return (
    <View className="-mx-2 flex-row">
      {days.map((day) => (
        <View key={day.date} className="flex-1">
          <HabitDayButton habit={habit} {...day} />
        </View>
      ))}
    </View>
  );
}

export function HabitCard({ status }: { status: HabitStatus }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const scheduleLabel = useScheduleLabel(status.habit);
  const subtitle = isHabitDue(status.habit.schedules, today)
    ? scheduleLabel
    : `${scheduleLabel} · ${t('habits.notDueToday')}`;
  return (
    <Card padding="none" className="px-4 pb-3 pt-1.5">
      <HabitRow status={status} date={today} subtitle={subtitle} />
      <HabitWeek status={status} />
    </Card>
  );
}
