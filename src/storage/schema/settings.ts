import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGES, THEMES, VOLUME_UNITS, WEIGHT_UNITS } from '@/domain/profile';

import { syncedColumns } from './columns';

export const profiles = sqliteTable('profiles', {
  ...syncedColumns,
  language: text({ enum: LANGUAGES }).notNull(),
  theme: text({ enum: THEMES }).notNull(),
  unitWeight: text({ enum: WEIGHT_UNITS }).notNull(),
  unitVolume: text({ enum: VOLUME_UNITS }).notNull(),
  currency: text().notNull(),
});

export const dailyTargets = sqliteTable('daily_targets', {
  ...syncedColumns,
  effectiveDate: text().notNull(),
  kcalTarget: integer().notNull(),
  proteinTargetG: integer().notNull(),
  waterTargetMl: integer().notNull(),
  stepTarget: integer().notNull(),
});

/** Values that belong to this installation and are never synced. */
export const deviceState = sqliteTable('device_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
