import { is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { insertBuiltInCategories } from '@/storage/finance/categories';
import * as schema from '@/storage/schema';
import type { Store, Table } from '@/storage/store';
import { ENTRY_TABLES } from '@/storage/syncedTables';
import { truncateWriteAheadLog } from '@/storage/writeAheadLog';

/** Writes no tombstones, so that no later sync deletes anything on the server. */
function clearTables(store: Store, tables: readonly Table[]): void {
  for (const table of tables) {
    store.database.delete(table).run();
    store.markChanged(table);
  }
}

export function eraseMainDatabase(store: Store): void {
  const allTables = Object.values(schema).filter((value) => is(value, SQLiteTable));
  // Without this, SQLite leaves the content of deleted rows in the file.
  store.database.all(sql`pragma secure_delete = on`);
  store.runTransaction(() => clearTables(store, allTables));
  truncateWriteAheadLog(store);
}

/** Keeps the settings and everything that is never synced. */
export function eraseSyncedEntries(store: Store): void {
  store.runTransaction(() => {
    clearTables(store, [...ENTRY_TABLES, schema.syncQueue, schema.tombstones]);
    insertBuiltInCategories(store);
  });
}
