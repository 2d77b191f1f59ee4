import { getTableName, isNotNull } from 'drizzle-orm';

import type { SyncTableName } from '@/api/sync';
import { findRow } from '@/storage/rows';
import { syncQueue } from '@/storage/schema';
import type { Store } from '@/storage/store';
import { SYNCED_TABLES } from '@/storage/syncedTables';

export interface Rejection {
  tableName: SyncTableName;
  rowId: string;
  /** The server's explanation, in technical English. */
  reason: string;
  label?: string;
  date?: string;
}

/** The columns by which a user recognises a row. No table has all of them. */
interface DescriptiveFields {
  id: string;
  date?: string;
  title?: string;
  foodName?: string;
  name?: string | null;
  note?: string | null;
}

export function listRejections(store: Store, limit: number): Rejection[] {
  const queueRows = store.database
    .select()
    .from(syncQueue)
    .where(isNotNull(syncQueue.rejection))
    .limit(limit)
    .all();
  return queueRows.flatMap(({ tableName, rowId, rejection }) => {
    const table = SYNCED_TABLES.find((candidate) => getTableName(candidate) === tableName);
    if (!table || rejection === null) return [];
    const row: DescriptiveFields | undefined = findRow(store, table, rowId);
    const label = row?.title ?? row?.foodName ?? row?.name ?? row?.note ?? undefined;
    return { tableName: getTableName(table), rowId, reason: rejection, label, date: row?.date };
  });
}

/** Makes the next push send the rejected rows again. */
export function clearRejections(store: Store): void {
  store.database
    .update(syncQueue)
    .set({ rejection: null })
    .where(isNotNull(syncQueue.rejection))
    .run();
  store.markChanged(syncQueue);
}
