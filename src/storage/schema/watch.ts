import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each watch entry that has been applied or rejected. */
export const watchReceipts = sqliteTable('watch_receipts', {
  /** Ascends in the order in which the entries last arrived. */
  arrivalIndex: integer().primaryKey(),
  id: text().notNull().unique(),
  status: text({ enum: ['applied', 'rejected'] }).notNull(),
});
