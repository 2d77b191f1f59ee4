import { eq, sql } from 'drizzle-orm';

import type { FoodEntryInput } from '@/domain/foodForms';
import type { Food } from '@/domain/foods';
import { calculateNutrients, createPortion, type FoodEntry } from '@/domain/nutrition';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { createRow, findRow, getRow, saveRow } from '@/storage/rows';
import { foodEntries, foods } from '@/storage/schema';
import type { Store } from '@/storage/store';

const getDayQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(foodEntries)
    .where(eq(foodEntries.date, sql.placeholder('date')))
    .orderBy(foodEntries.createdAt)
    .prepare(),
);

/** Oldest first. */
export function listFoodEntries(store: Store, date: string): FoodEntry[] {
  return getDayQuery(store).all({ date });
}

export function addFoodEntry(store: Store, food: Food, input: FoodEntryInput): FoodEntry {
  return createRow(store, foodEntries, {
    ...input,
    ...createPortion(food, input.amountG),
    createdAt: store.getTime(),
    origin: 'phone',
  });
}

/** Logs an entry that another device made, under that device's id and time. */
export function saveFoodEntry(
  store: Store,
  food: Parameters<typeof createPortion>[0],
  input: FoodEntryInput & Pick<FoodEntry, 'id' | 'createdAt' | 'origin'>,
): void {
  saveRow(store, foodEntries, { ...input, ...createPortion(food, input.amountG) });
}

/** Recalculates from the values frozen on the entry, whatever has happened to its food. */
export function updateFoodEntry(store: Store, id: string, input: FoodEntryInput): void {
  const entry = getRow(store, foodEntries, id);
  saveRow(store, foodEntries, { ...entry, ...input, ...calculateNutrients(entry, input.amountG) });
}

/**
 * Logs `entries` again on `date`, in their order. A copy is a new entry, so it takes its food's
 * current values, or the original's if the food was deleted.
 */
export function copyFoodEntries(
  store: Store,
  entries: readonly FoodEntry[],
  date: string,
): FoodEntry[] {
  const time = store.getTime();
  return entries.map((entry, index) => {
    const food = findRow(store, foods, entry.foodId);
    return createRow(store, foodEntries, {
      ...entry,
      ...(food && createPortion(food, entry.amountG)),
      date,
      createdAt: time + index,
      origin: 'phone',
    });
  });
}
