import { and, desc, eq, lte, sql } from 'drizzle-orm';

import { calculateHabitStreak, hasMissedDate, type Habit, type HabitStatus } from '@/domain/habits';
import { deriveRowId } from '@/domain/rows';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { NO_ROW_LIMIT } from '@/storage/queryParts';
import { saveRow } from '@/storage/rows';
import { habitChecks } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { listHabits } from './habits';

const INITIAL_ROW_LIMIT = 16;
const ROW_LIMIT_FACTOR = 4;

const getDoneDatesQuery = definePreparedQuery((database) =>
  database
    .select({ date: habitChecks.date })
    .from(habitChecks)
    .where(
      and(
        eq(habitChecks.habitId, sql.placeholder('habitId')),
        lte(habitChecks.date, sql.placeholder('endDate')),
        eq(habitChecks.done, true),
      ),
    )
    .orderBy(desc(habitChecks.date))
    .limit(sql.placeholder('rowLimit'))
    .prepare(),
);

/** Newest first. */
export function listDoneDates(
  store: Store,
  habitId: string,
  endDate: string,
  rowLimit = NO_ROW_LIMIT,
): string[] {
  return getDoneDatesQuery(store)
    .all({ habitId, endDate, rowLimit })
    .map(({ date }) => date);
}

/** Reads backwards until the result spans a miss, so the cost follows the streak, not the history. */
function listRecentDoneDates(store: Store, { id, schedules }: Habit, endDate: string): string[] {
  for (let rowLimit = INITIAL_ROW_LIMIT; ; rowLimit *= ROW_LIMIT_FACTOR) {
    const dates = listDoneDates(store, id, endDate, rowLimit);
    if (dates.length < rowLimit) return dates;
    if (hasMissedDate({ schedules, doneDates: new Set(dates), today: endDate })) return dates;
  }
}

/** Every active habit, with its check and its streak on `date`. */
export function listHabitStatuses(store: Store, date: string): HabitStatus[] {
  return listHabits(store, 'active').map((habit) => {
    const recentDoneDates = listRecentDoneDates(store, habit, date);
    const doneDates = new Set(recentDoneDates);
    const streak = calculateHabitStreak({ schedules: habit.schedules, doneDates, today: date });
    return { habit, isDone: doneDates.has(date), streak, recentDoneDates };
  });
}

export function deriveHabitCheckId(habitId: string, date: string): string {
  return deriveRowId('habit_checks', habitId, date);
}

/** Unchecking keeps the row, because a deleted id can never be written again. */
export function saveHabitCheck(store: Store, habitId: string, date: string, done: boolean): void {
  saveRow(store, habitChecks, { id: deriveHabitCheckId(habitId, date), habitId, date, done });
}
