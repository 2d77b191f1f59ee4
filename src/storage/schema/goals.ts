import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './columns';

export const goals = sqliteTable('goals', {
  ...syncedColumns,
  title: text().notNull(),
  unit: text().notNull(),
  startValue: real().notNull(),
  targetValue: real().notNull(),
  startDate: text().notNull(),
  deadline: text(),
  /** "Achieved" is computed from the entries and not stored. */
  status: text({ enum: ['active', 'archived'] }).notNull(),
});

export const goalEntries = sqliteTable(
  'goal_entries',
  {
    ...syncedColumns,
    goalId: text().notNull(),
    date: text().notNull(),
    kind: text({ enum: ['absolute', 'delta'] }).notNull(),
    value: real().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('goal_entries_goal').on(table.goalId, table.date, table.createdAt)],
);
