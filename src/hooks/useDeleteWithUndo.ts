import { useShowToast } from '@/context/toast';
import { createRow, deleteRow, type Row } from '@/storage/rows';
import type { SyncedTable } from '@/storage/syncedTables';

import { useStoreWrite } from './useStoreWrite';

/** Deletes at once and shows `message` with Undo, which inserts a copy under a new id. */
export function useDeleteWithUndo<T extends SyncedTable>(
  table: T,
): (row: Row<T>, message: string) => boolean {
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  return (row, message) =>
    writeStore(
      (store) => deleteRow(store, table, row.id),
      () =>
        showToast({ message, onUndo: () => writeStore((store) => createRow(store, table, row)) }),
    );
}
