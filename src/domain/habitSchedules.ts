import { getWeekday, type DateRange } from './dates';

export interface HabitSchedule {
  effectiveDate: string;
  /** Ascending; 1 is Monday. */
  weekdays: number[];
}

/** "extra" is a check on a date that is not scheduled. */
export type HabitDayState = 'done' | 'extra' | 'due' | 'notDue';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_PRESETS = [
  { name: 'everyDay', weekdays: ALL_WEEKDAYS },
  { name: 'workdays', weekdays: [1, 2, 3, 4, 5] },
  { name: 'weekend', weekdays: [6, 7] },
] as const;

/** A date on `weekday`, for formatting the weekday's name. 1 January 2024 was a Monday. */
export function getReferenceDate(weekday: number): string {
  return `2024-01-0${weekday}`;
}

export function areWeekdaysEqual(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((weekday) => second.includes(weekday));
}

export function getCurrentWeekdays(schedules: readonly HabitSchedule[]): number[] {
  return schedules.at(-1)?.weekdays ?? [];
}

/** The first schedule also covers earlier dates, so that checks added for them count. */
function getWeekdaysOn(schedules: readonly HabitSchedule[], date: string): number[] {
  const schedule = schedules.findLast(({ effectiveDate }) => effectiveDate <= date) ?? schedules[0];
  return schedule?.weekdays ?? [];
}

export function isHabitScheduled(schedules: readonly HabitSchedule[], date: string): boolean {
  return getWeekdaysOn(schedules, date).includes(getWeekday(date));
}

/** As `isHabitScheduled`, but false before the habit was created. */
export function isHabitDue(schedules: readonly HabitSchedule[], date: string): boolean {
  const hasStarted = schedules.some(({ effectiveDate }) => effectiveDate <= date);
  return hasStarted && isHabitScheduled(schedules, date);
}

export function getHabitDayState(
  schedules: readonly HabitSchedule[],
  date: string,
  isDone: boolean,
): HabitDayState {
  if (isDone) return isHabitScheduled(schedules, date) ? 'done' : 'extra';
  return isHabitDue(schedules, date) ? 'due' : 'notDue';
}

/** Applies `weekdays` from `today` on. Earlier dates keep their schedule. */
export function changeSchedule(
  schedules: readonly HabitSchedule[],
  weekdays: number[],
  today: string,
): HabitSchedule[] {
  const pastSchedules = schedules.filter(({ effectiveDate }) => effectiveDate < today);
  return areWeekdaysEqual(getCurrentWeekdays(pastSchedules), weekdays)
    ? pastSchedules
    : [...pastSchedules, { effectiveDate: today, weekdays }];
}

/** Advances one UTC cursor, because `listDates` parses each date and a range can span years. */
export function listScheduledDates(
  schedules: readonly HabitSchedule[],
  range: DateRange,
): string[] {
  const scheduledDates: string[] = [];
  const cursor = new Date(range.startDate);
  const endTime = Date.parse(range.endDate);
  while (cursor.getTime() <= endTime) {
    const date = cursor.toISOString().slice(0, 10);
    const weekday = cursor.getUTCDay() || 7;
    if (getWeekdaysOn(schedules, date).includes(weekday)) scheduledDates.push(date);
    cursor.setUTCDate(cursor.getUTCDate() + 1);
  }
  return scheduledDates;
}
