import { and, desc, eq, gte, sql } from 'drizzle-orm';

import {
  applyGoalEntries,
  calculateCurrentValue,
  type AppliedGoalEntry,
  type GoalEntry,
  type GoalEntryInput,
} from '@/domain/goalEntries';
import type { StoredGoal } from '@/domain/goals';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { createRow, updateRow } from '@/storage/rows';
import { goalEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** Sorts before every date. */
const UNBOUNDED_START_DATE = '';

const matchesGoal = eq(goalEntries.goalId, sql.placeholder('goalId'));

const getEntriesQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(goalEntries)
    .where(and(matchesGoal, gte(goalEntries.date, sql.placeholder('startDate'))))
    .orderBy(goalEntries.date, goalEntries.createdAt, goalEntries.id)
    .prepare(),
);

const getLastAbsoluteQuery = definePreparedQuery((database) =>
  database
    .select({ date: goalEntries.date })
    .from(goalEntries)
    .where(and(matchesGoal, eq(goalEntries.kind, 'absolute')))
    .orderBy(desc(goalEntries.date))
    .limit(1)
    .prepare(),
);

/** Oldest first. */
export function listGoalEntries(store: Store, goal: StoredGoal): AppliedGoalEntry[] {
  const entries = getEntriesQuery(store).all({ goalId: goal.id, startDate: UNBOUNDED_START_DATE });
  return applyGoalEntries(goal.startValue, entries);
}

/** Skips the dates before the last absolute entry, which cannot affect the result. */
export function readCurrentValue(store: Store, { id: goalId, startValue }: StoredGoal): number {
  const [lastAbsoluteEntry] = getLastAbsoluteQuery(store).all({ goalId });
  const startDate = lastAbsoluteEntry?.date ?? UNBOUNDED_START_DATE;
  return calculateCurrentValue(startValue, getEntriesQuery(store).all({ goalId, startDate }));
}

export function addGoalEntry(store: Store, goalId: string, input: GoalEntryInput): GoalEntry {
  // The new entry must follow the others of its date, even those from a phone with a fast clock.
  const entries = getEntriesQuery(store).all({ goalId, startDate: input.date });
  const createdAt = Math.max(store.getTime(), ...entries.map((entry) => entry.createdAt + 1));
  return createRow(store, goalEntries, { ...input, goalId, createdAt });
}

export function updateGoalEntry(store: Store, id: string, input: GoalEntryInput): void {
  updateRow(store, goalEntries, id, input);
}
