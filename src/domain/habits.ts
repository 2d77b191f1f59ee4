import { array, number, object, type ObjectSchema } from 'yup';

import { listScheduledDates, type HabitSchedule } from './habitSchedules';
import type { SyncedRow } from './rows';
import { createMessage, titleSchema } from './validation';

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

export const habitSchema: ObjectSchema<HabitInput> = object({
  title: titleSchema,
  weekdays: array(number().defined()).defined().min(1, createMessage('habits.weekdaysRequired')),
});

/**
 * The scheduled dates from `latestStartDate` or the first check, whichever is earlier. An unchecked
 * `today` is omitted, because it is not a miss yet.
 */
export function listCountedDates(history: HabitHistory, latestStartDate = history.today): string[] {
  const { schedules, doneDates, today } = history;
  const startDate = [...doneDates].reduce(
    (earliestDate, date) => (date < earliestDate ? date : earliestDate),
    latestStartDate,
  );
  return listScheduledDates(schedules, { startDate, endDate: today }).filter(
    (date) => date < today || doneDates.has(date),
  );
}

/** Counts consecutive scheduled dates that are done. An unchecked `today` does not break it. */
export function calculateHabitStreak(history: HabitHistory): number {
  const dates = listCountedDates(history);
  const lastMissIndex = dates.findLastIndex((date) => !history.doneDates.has(date));
  return dates.length - 1 - lastMissIndex;
}

/** Whether a scheduled date between the first of `doneDates` and `today` is unchecked. */
export function hasMissedDate(history: HabitHistory): boolean {
  return listCountedDates(history).some((date) => !history.doneDates.has(date));
}
