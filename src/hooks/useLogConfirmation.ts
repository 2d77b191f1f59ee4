import { useToday } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import type { SyncedRow } from '@/domain/rows';
import { deleteRow } from '@/storage/rows';
import type { SyncedTable } from '@/storage/syncedTables';

import { useFormatter } from './useFormatter';
import { useStoreWrite } from './useStoreWrite';

type DatedRow = SyncedRow & { date: string };

/**
 * Confirms new `rows` with a haptic and shows `message` with Undo, which deletes them. The toast
 * names their date unless it is today.
 */
export function useLogConfirmation(
  table: SyncedTable,
): (rows: readonly DatedRow[], message: string) => void {
  const { systemUi } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  return (rows, message) => {
    const date = rows[0]?.date ?? today;
    systemUi.playHaptic('light');
    showToast({
      message: date === today ? message : `${formatRelativeDate(date, 'short')}: ${message}`,
      onUndo: () => writeStore((store) => rows.forEach(({ id }) => deleteRow(store, table, id))),
    });
  };
}
