import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MEALS } from '@/domain/nutrition';

import { entryColumns, syncedColumns } from './columns';

export const foods = sqliteTable(
  'foods',
  {
    ...syncedColumns,
    name: text().notNull(),
    brand: text(),
    barcode: text(),
    kcalPer100: real().notNull(),
    proteinPer100: real().notNull(),
    source: text({ enum: ['manual', 'lookup'] }).notNull(),
  },
  (table) => [index('foods_barcode').on(table.barcode)],
);

export const foodEntries = sqliteTable(
  'food_entries',
  {
    ...entryColumns,
    meal: text({ enum: MEALS }).notNull(),
    foodId: text().notNull(),
    foodName: text().notNull(),
    kcalPer100: real().notNull(),
    proteinPer100: real().notNull(),
    amountG: real().notNull(),
    kcal: real().notNull(),
    proteinG: real().notNull(),
  },
  (table) => [
    index('food_entries_date').on(table.date, table.createdAt),
    index('food_entries_food').on(table.foodId, table.createdAt),
  ],
);

export const waterEntries = sqliteTable(
  'water_entries',
  { ...entryColumns, amountMl: integer().notNull() },
  (table) => [index('water_entries_date').on(table.date, table.createdAt)],
);
