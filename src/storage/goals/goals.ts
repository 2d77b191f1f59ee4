import { eq, sql } from 'drizzle-orm';

import type { Goal, GoalInput, StoredGoal } from '@/domain/goals';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { createRow, deleteMatchingRows, deleteRow, findRow, updateRow } from '@/storage/rows';
import { goalEntries, goals } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { readCurrentValue } from './goalEntries';

const getStatusQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(goals)
    .where(eq(goals.status, sql.placeholder('status')))
    .orderBy(goals.startDate, goals.title)
    .prepare(),
);

function attachCurrentValue(store: Store, goal: StoredGoal): Goal {
  return { ...goal, currentValue: readCurrentValue(store, goal) };
}

/** Oldest first. */
export function listGoals(store: Store, status: Goal['status']): Goal[] {
  return getStatusQuery(store)
    .all({ status })
    .map((goal) => attachCurrentValue(store, goal));
}

export function findGoal(store: Store, id: string): Goal | null {
  const goal = findRow(store, goals, id);
  return goal ? attachCurrentValue(store, goal) : null;
}

export function addGoal(store: Store, input: GoalInput): StoredGoal {
  return createRow(store, goals, { ...input, status: 'active' });
}

export function updateGoal(store: Store, id: string, input: GoalInput): void {
  updateRow(store, goals, id, input);
}

export function setGoalArchived(store: Store, id: string, isArchived: boolean): void {
  updateRow(store, goals, id, { status: isArchived ? 'archived' : 'active' });
}

export function deleteGoalWithEntries(store: Store, id: string): void {
  store.runTransaction(() => {
    deleteMatchingRows(store, goalEntries, eq(goalEntries.goalId, id));
    deleteRow(store, goals, id);
  });
}
