import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date is `YYYY-MM-DD`, a month `YYYY-MM`, a time of day `HH:mm`, an instant epoch milliseconds.
// The strings sort chronologically.

export const MINUTE_MS = 60_000;

/** Two instants; `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toLocalDate(instant: number | Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalTime(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

export function toInstant(date: string, time = '00:00'): number {
  return parseISO(`${date}T${time}`).getTime();
}

export function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

export function getTrailingRange(endDate: string, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Oldest first, ending with `lastMonth`. */
export function listTrailingMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: toLocalDate(lastDayOfMonth(parseISO(month))) };
}

/** Monday to Sunday. */
export function getWeekRange(date: string): DateRange {
  return getTrailingRange(shiftDate(date, 7 - getWeekday(date)), 7);
}

export function clampDate(date: string, minDate = date, maxDate = date): string {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function isDate(text: unknown): text is string {
  return typeof text === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
