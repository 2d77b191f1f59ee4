import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The only table of the encrypted database. It is never synced or exported. */
export const notes = sqliteTable('notes', {
  id: text().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  updatedAt: integer().notNull(),
});
