import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each changed row. The payload is read at push time. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    tableName: text().notNull(),
    rowId: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    /** The queued version. A push removes the queue row only if this is still the version it sent. */
    updatedAt: integer().notNull(),
    attempts: integer().notNull().default(0),
    /** The server's reason, if it rejected this version. */
    rejection: text(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.rowId] })],
);

/** A delete is final: an id in this table is never written again. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    tableName: text().notNull(),
    rowId: text().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.rowId] })],
);
