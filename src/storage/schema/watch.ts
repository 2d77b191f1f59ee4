import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Ids of the watch entries that have been applied. */
export const watchReceipts = sqliteTable('watch_receipts', {
  id: text().primaryKey(),
});
