import { useMemo } from 'react';

import { useToday } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import type { HabitStatus } from '@/domain/habits';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { listDoneDates, listHabitStatuses, saveHabitCheck } from '@/storage/habits/habitChecks';
import { habitChecks, habits } from '@/storage/schema';

export function useHabitStatuses(date: string): HabitStatus[] {
  return useStoreQuery(['habitStatuses', date], [habits, habitChecks], (store) =>
    listHabitStatuses(store, date),
  );
}

/** The habit's whole history, which its best streak needs. */
export function useDoneDates(habitId: string): ReadonlySet<string> {
  const today = useToday();
  const dates = useStoreQuery(['habitDoneDates', habitId, today], [habitChecks], (store) =>
    listDoneDates(store, habitId, today),
  );
  return useMemo(() => new Set(dates), [dates]);
}

export function useSaveHabitCheck(habitId: string, date: string): (isDone: boolean) => boolean {
  const { systemUi } = useServices();
  const writeStore = useStoreWrite();
  return (isDone) =>
    writeStore(
      (store) => saveHabitCheck(store, habitId, date, isDone),
      () => systemUi.playHaptic('light'),
    );
}
