import { useTranslation } from 'react-i18next';

import { useToday } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import type { RecurringEntry } from '@/domain/recurrence';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addRecurringEntry,
  deleteRecurringEntry,
  listRecurringEntries,
  makeTransactionRecurring,
  pauseRecurringEntry,
  resumeRecurringEntry,
  updateRecurringEntry,
  type RecurringEntryInput,
} from '@/storage/finance/recurringEntries';
import { recurringEntries } from '@/storage/schema';

export function useRecurringEntries(): RecurringEntry[] {
  return useStoreQuery(['recurringEntries'], [recurringEntries], listRecurringEntries);
}

interface RecurringEntryActions {
  addEntry: (input: RecurringEntryInput) => boolean;
  repeatTransaction: (transactionId: string, input: RecurringEntryInput) => boolean;
  updateEntry: (id: string, input: RecurringEntryInput) => boolean;
  pauseEntry: (id: string) => boolean;
  resumeEntry: (id: string) => boolean;
  deleteEntry: (id: string) => boolean;
}

export function useRecurringEntryActions(): RecurringEntryActions {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const today = useToday();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();

  function confirmEntry(): void {
    systemUi.playHaptic('light');
    showToast({ message: t('finance.recurring.saved') });
  }

  return {
    addEntry: (input) =>
      writeStore((store) => addRecurringEntry(store, input, today), confirmEntry),
    repeatTransaction: (transactionId, input) =>
      writeStore(
        (store) => makeTransactionRecurring(store, transactionId, input, today),
        confirmEntry,
      ),
    updateEntry: (id, input) =>
      writeStore((store) => updateRecurringEntry(store, id, input, today)),
    pauseEntry: (id) => writeStore((store) => pauseRecurringEntry(store, id, today)),
    resumeEntry: (id) => writeStore((store) => resumeRecurringEntry(store, id, today)),
    deleteEntry: (id) => writeStore((store) => deleteRecurringEntry(store, id, today)),
  };
}
