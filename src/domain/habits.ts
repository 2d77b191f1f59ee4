import { array, number, object, type ObjectSchema } from 'yup';

import { getWeekday, type DateRange } from './dates';
import type { SyncedRow } from './rows';
import { createMessage, titleSchema } from './validation';

export interface HabitSchedule {
  effectiveDate: string;
  /** Ascending; 1 is Monday. */
  weekdays: number[];
}

export interface Habit extends SyncedRow {
  title: string;
  /** Sorted by ascending `effectiveDate`. */
  schedules: HabitSchedule[];
  archived: boolean;
}

export interface HabitInput {
  title: string;
  weekdays: number[];
}

export interface HabitHistory {
  schedules: readonly HabitSchedule[];
  doneDates: ReadonlySet<string>;
  today: string;
}

/** A habit on one date. */
export interface HabitStatus {
  habit: Habit;
  isDone: boolean;
  streak: number;
  /** Covers at least the seven days that end with the date. */
  recentDoneDates: string[];
}

export interface HabitStatistics {
  streak: number;
  bestStreak: number;
  doneCount: number;
  scheduledCount: number;
}

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_PRESETS = [
  { name: 'everyDay', weekdays: ALL_WEEKDAYS },
  { name: 'workdays', weekdays: [1, 2, 3, 4, 5] },
  { name: 'weekend', weekdays: [6, 7] },
] as const;

export const habitSchema: ObjectSchema<HabitInput> = object({
  title: titleSchema,
  weekdays: array(number().defined()).defined().min(1, createMessage('habits.weekdaysRequired')),
});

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

/** False before the habit was created. */
export function isHabitDue(schedules: readonly HabitSchedule[], date: string): boolean {
  const hasStarted = schedules.some(({ effectiveDate }) => effectiveDate <= date);
  return hasStarted && getWeekdaysOn(schedules, date).includes(getWeekday(date));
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
function listScheduledDates(schedules: readonly HabitSchedule[], range: DateRange): string[] {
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

/**
 * Whether each scheduled date is done, from `latestStartDate` or the first check, whichever is
 * earlier. An unchecked `today` is omitted, because it is not a miss yet.
 */
function listOutcomes(history: HabitHistory, latestStartDate = history.today): boolean[] {
  const { schedules, doneDates, today } = history;
  const startDate = [...doneDates].reduce(
    (earliestDate, date) => (date < earliestDate ? date : earliestDate),
    latestStartDate,
  );
  return listScheduledDates(schedules, { startDate, endDate: today })
    .filter((date) => date < today || doneDates.has(date))
    .map((date) => doneDates.has(date));
}

function countTrailingStreak(outcomes: readonly boolean[]): number {
  return outcomes.length - 1 - outcomes.lastIndexOf(false);
}

function countLongestStreak(outcomes: readonly boolean[]): number {
  let streak = 0;
  let longestStreak = 0;
  for (const isDone of outcomes) {
    streak = isDone ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

/** Counts consecutive scheduled dates that are done. An unchecked `today` does not break it. */
export function calculateHabitStreak(history: HabitHistory): number {
  return countTrailingStreak(listOutcomes(history));
}

/** Whether a scheduled date between the first of `doneDates` and `today` is unchecked. */
export function hasMissedDate(history: HabitHistory): boolean {
  return listOutcomes(history).includes(false);
}

/** `history.doneDates` must hold every check of the habit. */
export function calculateHabitStatistics(history: HabitHistory): HabitStatistics {
  const outcomes = listOutcomes(history, history.schedules[0]?.effectiveDate);
  return {
    streak: countTrailingStreak(outcomes),
    bestStreak: countLongestStreak(outcomes),
    doneCount: outcomes.filter((isDone) => isDone).length,
    scheduledCount: outcomes.length,
  };
}
