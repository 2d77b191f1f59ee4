import { integer, real, text } from 'drizzle-orm/sqlite-core';

import { WORKOUT_TYPES } from '@/domain/health/workoutTypes';

/** The columns that cached and manual samples share. */
export const sampleColumns = {
  date: text().notNull(),
  start: integer().notNull(),
  end: integer().notNull(),
  value: real().notNull(),
  workoutType: text({ enum: WORKOUT_TYPES }),
  kcal: real(),
};
