import { sql } from 'drizzle-orm';

import type { Store } from './store';

/**
 * Until this runs, deleted rows stay readable in the database file and its write-ahead log, despite
 * `secure_delete`. It fails inside a transaction.
 */
export function truncateWriteAheadLog(store: Store): void {
  store.database.all(sql`pragma wal_checkpoint(truncate)`);
}
