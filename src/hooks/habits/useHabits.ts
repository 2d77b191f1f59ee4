import { useToday } from '@/context/selectedDate';
import type { Habit, HabitInput } from '@/domain/habits';
import { useArchiveActions, type ArchiveActions } from '@/hooks/goals/useArchiveActions';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addHabit,
  deleteHabitWithChecks,
  findHabit,
  listHabits,
  setHabitArchived,
  updateHabit,
} from '@/storage/habits/habits';
import { habits } from '@/storage/schema';

export function useHabits(status: 'active' | 'archived'): Habit[] {
  return useStoreQuery(['habits', status], [habits], (store) => listHabits(store, status));
}

export function useHabit(id: string): Habit | null {
  return useStoreQuery(['habit', id], [habits], (store) => findHabit(store, id));
}

/** Updates the habit `id`, or adds one when `id` is undefined. */
export function useSaveHabit(id: string | undefined): (input: HabitInput) => boolean {
  const today = useToday();
  const writeStore = useStoreWrite();
  return (input) =>
    writeStore((store) =>
      id ? updateHabit(store, id, input, today) : addHabit(store, input, today),
    );
}

export function useHabitArchiveActions(): ArchiveActions {
  return useArchiveActions(setHabitArchived, deleteHabitWithChecks);
}
