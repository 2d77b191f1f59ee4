import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sampleColumns } from '@/storage/health/sampleColumns';

/** Weights and workouts that the user entered. They are never synced. */
export const manualHealthSamples = sqliteTable(
  'manual_health_samples',
  {
    id: text().primaryKey(),
    type: text({ enum: ['weight', 'workout'] }).notNull(),
    ...sampleColumns,
  },
  (table) => [index('manual_health_samples_type').on(table.type, table.date)],
);
