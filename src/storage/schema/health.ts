import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Weights and workouts that the user entered. They are never synced. */
export const manualHealthSamples = sqliteTable(
  'manual_health_samples',
  {
    id: text().primaryKey(),
    type: text({ enum: ['weight', 'workout'] }).notNull(),
    date: text().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    value: real().notNull(),
    workoutType: text(),
    kcal: real(),
  },
  (table) => [index('manual_health_samples_type').on(table.type, table.date)],
);
