import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import type { AppliedGoalEntry, GoalEntry, GoalEntryInput } from '@/domain/goalEntries';
import { isGoalAchieved, type Goal } from '@/domain/goals';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useLogConfirmation } from '@/hooks/useLogConfirmation';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addGoalEntry,
  listGoalEntries,
  readCurrentValue,
  updateGoalEntry,
} from '@/storage/goals/goalEntries';
import { deleteRow } from '@/storage/rows';
import { goalEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

export function useGoalEntries(goal: Goal): AppliedGoalEntry[] {
  return useStoreQuery(['goalEntries', goal.id, goal.startValue], [goalEntries], (store) =>
    listGoalEntries(store, goal),
  );
}

interface SaveResult {
  addedEntry: GoalEntry | null;
  currentValue: number;
}

/** Updates the entry `entryId` or adds one, and calls `onAchieved` if that achieves the goal. */
export function useSaveGoalEntry(
  goal: Goal,
  entryId: string | undefined,
  onAchieved: () => void,
): (input: GoalEntryInput) => boolean {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const writeStore = useStoreWrite();
  const confirmLogged = useLogConfirmation((store, id) => deleteRow(store, goalEntries, id));

  function writeEntry(store: Store, input: GoalEntryInput): SaveResult {
    if (entryId) updateGoalEntry(store, entryId, input);
    const addedEntry = entryId ? null : addGoalEntry(store, goal.id, input);
    return { addedEntry, currentValue: readCurrentValue(store, goal) };
  }

  function confirmEntry({ addedEntry, currentValue }: SaveResult): void {
    if (isGoalAchieved({ ...goal, currentValue }) && !isGoalAchieved(goal)) {
      systemUi.playHaptic('success');
      onAchieved();
    } else if (addedEntry) {
      confirmLogged([addedEntry], t('goals.entry.logged', { title: goal.title }));
    }
  }

  return (input) => writeStore((store) => writeEntry(store, input), confirmEntry);
}

export function useDeleteGoalEntry(): (entry: GoalEntry) => boolean {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo(goalEntries);
  return (entry) => deleteWithUndo(entry, t('goals.entry.deleted'));
}
