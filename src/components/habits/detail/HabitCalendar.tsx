import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_STYLES } from '@/components/habits/DayCircle';
import { HabitDayButton } from '@/components/habits/HabitDayButton';
import { MonthBar } from '@/components/navigation/MonthBar';
import { Card } from '@/components/ui/Card';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { getMonth } from '@/domain/dates';
import type { Habit } from '@/domain/habits';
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
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  // At 320 pt, seven 44 pt targets need most of the screen's padding.
  const widthClass = useIsCompact() ? '-mx-3' : 'px-2';
  return (
    <>
      <MonthBar month={month} maxMonth={currentMonth} onChange={setMonth} />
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
