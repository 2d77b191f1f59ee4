import { eq, sql } from 'drizzle-orm';

import { type Habit, type HabitInput } from '@/domain/habits';
import { changeSchedule } from '@/domain/habitSchedules';
import { definePreparedQuery } from '@/storage/preparedQueries';
import {
  createRow,
  deleteMatchingRows,
  deleteRow,
  findRow,
  getRow,
  updateRow,
} from '@/storage/rows';
import { habitChecks, habits } from '@/storage/schema';
import type { Store } from '@/storage/store';

const getHabitsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(habits)
    .where(eq(habits.archived, sql.placeholder('archived')))
    .orderBy(sql`json_extract(${habits.schedules}, '$[0].effectiveDate')`, habits.title)
    .prepare(),
);

/** Oldest first. */
export function listHabits(store: Store, status: 'active' | 'archived'): Habit[] {
  return getHabitsQuery(store).all({ archived: status === 'archived' ? 1 : 0 });
}

export function findHabit(store: Store, id: string): Habit | null {
  return findRow(store, habits, id) ?? null;
}

export function addHabit(store: Store, { title, weekdays }: HabitInput, today: string): Habit {
  const schedules = [{ effectiveDate: today, weekdays }];
  return createRow(store, habits, { title, schedules, archived: false });
}

/** `input.weekdays` applies from `today` on. */
export function updateHabit(store: Store, id: string, input: HabitInput, today: string): void {
  const habit = getRow(store, habits, id);
  const schedules = changeSchedule(habit.schedules, input.weekdays, today);
  updateRow(store, habits, id, { title: input.title, schedules });
}

export function setHabitArchived(store: Store, id: string, archived: boolean): void {
  updateRow(store, habits, id, { archived });
}

export function deleteHabitWithChecks(store: Store, id: string): void {
  store.runTransaction(() => {
    deleteMatchingRows(store, habitChecks, eq(habitChecks.habitId, id));
    deleteRow(store, habits, id);
  });
}
