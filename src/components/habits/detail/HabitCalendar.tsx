import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_STYLES } from '@/components/habits/DayCircle';
import { HabitDayButton } from '@/components/habits/HabitDayButton';
import { PeriodBar } from '@/components/navigation/PeriodBar';
import { Card } from '@/components/ui/Card';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { DateSheet } from '@/components/ui/sheets/DateTimeSheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { getMonth, getMonthRange, shiftMonth } from '@/domain/dates';
import type { Habit } from '@/domain/habits';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

const LEGEND_STATES = ['done', 'due', 'extra'] as const;

function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 px-3">
      {LEGEND_STATES.map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <View className={`h-3.5 w-3.5 rounded-full ${DAY_STYLES[state].circleClass}`} />
          <Text variant="detail" color="muted">
            {t(`habits.legend.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  habit: Habit;
  doneDates: ReadonlySet<string>;
}

export function HabitCalendar({ habit, doneDates }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const { openSheet } = useSheets();
  const today = useToday();
  const currentMonth = getMonth(today);
  const [month, setMonth] = useState(currentMonth);
  // At 320 pt, seven 44 pt targets need most of the screen's padding.
  const widthClass = useIsCompact() ? '-mx-3' : 'px-2';
  return (
    <>
      <PeriodBar
        label={formatDatePart(month, 'monthAndYear')}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        isNextDisabled={month >= currentMonth}
        onStep={(direction) => setMonth(shiftMonth(month, direction))}
        onReset={month === currentMonth ? undefined : () => setMonth(currentMonth)}
        onPressLabel={() =>
          openSheet(
            <DateSheet
              title={t('common.chooseDate')}
              value={getMonthRange(month).startDate}
              maxDate={today}
              onChange={(date) => setMonth(getMonth(date))}
            />,
          )
        }
      />
      <Card padding="none" className={`gap-3 py-4 ${widthClass}`}>
        <MonthCalendar
          month={month}
          renderDay={(date) => (
            <HabitDayButton
              habit={habit}
              date={date}
              text={String(Number(date.slice(8)))}
              isDone={doneDates.has(date)}
            />
          )}
        />
        <CalendarLegend />
        <Text variant="detail" color="muted" className="px-3 text-center">
          {t('habits.calendarHint')}
        </Text>
      </Card>
    </>
  );
}
