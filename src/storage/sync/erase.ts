import { is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '@/storage/schema';
import type { Store, Table } from '@/storage/store';

/** Writes no tombstones, so that no later sync deletes anything on the server. */
function clearTables(store: Store, tables: readonly Table[]): void {
  store.runTransaction(() => {
    for (const table of tables) {
      store.database.delete(table).run();
      store.markChanged(table);
    }
  });
}

export function eraseMainDatabase(store: Store): void {
  // Without this, SQLite leaves the content of deleted rows in the file.
  store.database.all(sql`pragma secure_delete = on`);
  clearTables(
    store,
    Object.values(schema).filter((value) => is(value, SQLiteTable)),
  );
}
