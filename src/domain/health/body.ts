import { countDaysBetween, shiftDate, type DateRange } from '@/domain/dates';
import { roundDecimal } from '@/domain/numbers';

import type { SampleFields } from './samples';

/** The share of the trend that remains after one day. */
const DAILY_DECAY = 0.9;
/** Earlier readings weigh less than 0.01% in a trend. */
const TREND_LOOKBACK_DAYS = 90;

/** A day's last weight or body fat reading. */
export interface BodyDay {
  date: string;
  value: number;
  trend: number;
}

/** The dates whose readings determine the trend within `range`. */
export function getTrendRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: shiftDate(startDate, -TREND_LOOKBACK_DAYS), endDate };
}

/** A moving average in which a reading weighs `1 − 0.9^days`. `readings` is sorted oldest first. */
export function listBodyDays(readings: readonly Pick<SampleFields, 'date' | 'value'>[]): BodyDay[] {
  const lastValueByDate = new Map(readings.map(({ date, value }) => [date, value]));
  const days: BodyDay[] = [];
  for (const [date, value] of lastValueByDate) {
    const previousDay = days.at(-1) ?? { date, trend: value };
    const weight = 1 - DAILY_DECAY ** countDaysBetween(previousDay.date, date);
    days.push({ date, value, trend: previousDay.trend + weight * (value - previousDay.trend) });
  }
  return days;
}

/** From the first reading to the last as they are displayed, or null when there are fewer than two. */
export function calculateBodyChange(days: readonly BodyDay[]): number | null {
  const [firstDay, ...laterDays] = days;
  const lastDay = laterDays.at(-1);
  if (!firstDay || !lastDay) return null;
  return roundDecimal(roundDecimal(lastDay.value, 1) - roundDecimal(firstDay.value, 1), 1);
}
