import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HEALTH_TYPES } from '@/domain/health/samples';

import { sampleColumns } from './sampleColumns';

// The schema of the second database, which the system may delete at any time.

export const cachedHealthSamples = sqliteTable(
  'health_samples',
  {
    id: text().primaryKey(),
    type: text({ enum: HEALTH_TYPES }).notNull(),
    ...sampleColumns,
  },
  (table) => [
    index('health_samples_date').on(table.type, table.date),
    index('health_samples_start').on(table.type, table.start),
  ],
);

/** Stored beside the samples, so that a deleted cache is read again in full. */
export const healthReads = sqliteTable('health_reads', {
  type: text({ enum: HEALTH_TYPES }).primaryKey(),
  readAt: integer().notNull(),
  hasHistory: integer({ mode: 'boolean' }).notNull().default(false),
});
