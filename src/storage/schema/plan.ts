import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './columns';

export const planItems = sqliteTable(
  'plan_items',
  {
    ...syncedColumns,
    date: text().notNull(),
    title: text().notNull(),
    startTime: text(),
    durationMin: integer(),
    done: integer({ mode: 'boolean' }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [index('plan_items_date').on(table.date, table.sortIndex)],
);
