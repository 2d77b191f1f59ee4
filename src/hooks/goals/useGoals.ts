import type { Goal, GoalInput } from '@/domain/goals';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addGoal,
  deleteGoalWithEntries,
  findGoal,
  listGoals,
  setGoalArchived,
  updateGoal,
} from '@/storage/goals/goals';
import { goalEntries, goals } from '@/storage/schema';

import { useArchiveActions, type ArchiveActions } from './useArchiveActions';

export function useGoals(status: Goal['status']): Goal[] {
  return useStoreQuery(['goals', status], [goals, goalEntries], (store) =>
    listGoals(store, status),
  );
}

export function useGoal(id: string): Goal | null {
  return useStoreQuery(['goal', id], [goals, goalEntries], (store) => findGoal(store, id));
}

/** Updates the goal `id`, or adds one when `id` is undefined. */
export function useSaveGoal(id: string | undefined): (input: GoalInput) => boolean {
  const writeStore = useStoreWrite();
  return (input) =>
    writeStore((store) => (id ? updateGoal(store, id, input) : addGoal(store, input)));
}

export function useGoalArchiveActions(): ArchiveActions {
  return useArchiveActions(setGoalArchived, deleteGoalWithEntries);
}
