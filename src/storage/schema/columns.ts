import { integer, text } from 'drizzle-orm/sqlite-core';

import { ORIGINS } from '@/domain/rows';

/** Synced tables have no foreign keys, because their rows arrive in any order. */
export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
};

/** Columns of a row that the user logs for a day, on the phone or on the watch. */
export const entryColumns = {
  ...syncedColumns,
  date: text().notNull(),
  createdAt: integer().notNull(),
  origin: text({ enum: ORIGINS }).notNull(),
};
