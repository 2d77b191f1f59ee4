import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import type { SyncedRow } from '@/domain/rows';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { deleteRow } from '@/storage/rows';
import type { SyncedTable } from '@/storage/syncedTables';

/** Confirms new `rows` with a haptic and shows `message` with Undo, which deletes them. */
export function useLogConfirmation(
  table: SyncedTable,
): (rows: readonly SyncedRow[], message: string) => void {
  const { systemUi } = useServices();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  return (rows, message) => {
    systemUi.playHaptic('light');
    showToast({
      message,
      onUndo: () => writeStore((store) => rows.forEach(({ id }) => deleteRow(store, table, id))),
    });
  };
}
