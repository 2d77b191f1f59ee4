import { createRow, deleteRow, type Row } from '@/storage/rows';
import type { SyncedTable } from '@/storage/syncedTables';

import { useStoreWrite } from './useStoreWrite';
import { useUndoToast } from './useUndoToast';

/** Deletes at once and shows `message` with Undo, which inserts a copy under a new id. */
export function useDeleteWithUndo<T extends SyncedTable>(
  table: T,
): (row: Row<T>, message: string) => boolean {
  const writeStore = useStoreWrite();
  const showUndoToast = useUndoToast();
  return (row, message) =>
    writeStore(
      (store) => deleteRow(store, table, row.id),
      () => showUndoToast(message, (store) => createRow(store, table, row)),
    );
}
