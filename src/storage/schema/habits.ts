import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HabitSchedule } from '@/domain/habitSchedules';

import { syncedColumns } from './columns';

export const habits = sqliteTable('habits', {
  ...syncedColumns,
  title: text().notNull(),
  schedules: text({ mode: 'json' }).$type<HabitSchedule[]>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
});

export const habitChecks = sqliteTable(
  'habit_checks',
  {
    ...syncedColumns,
    habitId: text().notNull(),
    date: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('habit_checks_habit').on(table.habitId, table.date, table.done)],
);
