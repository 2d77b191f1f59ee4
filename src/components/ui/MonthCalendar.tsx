import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthRange, getWeekRange, listDates } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

import { Text } from './Text';

const CELL_CLASS = 'w-[14.28%] items-center';

interface Props {
  month: string;
  renderDay: (date: string) => ReactNode;
}

/** The days of `month` in weeks that start on Monday. */
export function MonthCalendar({ month, renderDay }: Props): ReactElement {
  const { formatDatePart } = useFormatter();
  const { startDate, endDate } = getMonthRange(month);
  const firstWeek = getWeekRange(startDate);
  return (
    <View className="flex-row flex-wrap">
      {listDates(firstWeek).map((date) => (
        <View key={date} className={`pb-1 ${CELL_CLASS}`} aria-hidden>
          <Text variant="caption" color="muted">
            {formatDatePart(date, 'narrowWeekday')}
          </Text>
        </View>
      ))}
      {listDates({ startDate: firstWeek.startDate, endDate }).map((date) => (
        <View key={date} className={CELL_CLASS}>
          {date >= startDate && renderDay(date)}
        </View>
      ))}
    </View>
  );
}
