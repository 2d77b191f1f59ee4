import { count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { FoodInput } from '@/domain/foodForms';
import { DEFAULT_AMOUNT_G, type Food, type RankedFood } from '@/domain/foods';
import type { RowFields } from '@/domain/rows';
import { createRow, updateRow } from '@/storage/rows';
import { foodEntries, foods } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** `useCount` covers the newest entries only, so it follows changing habits at a constant cost. */
export const RANKED_ENTRY_COUNT = 1000;

function selectRankedFoods({ database }: Store, condition?: SQL): RankedFood[] {
  const recentEntries = database
    .select({ foodId: foodEntries.foodId })
    .from(foodEntries)
    .orderBy(desc(foodEntries.date), desc(foodEntries.createdAt))
    .limit(RANKED_ENTRY_COUNT)
    .as('recent_entries');
  const usage = database
    .select({ foodId: recentEntries.foodId, useCount: count().as('use_count') })
    .from(recentEntries)
    .groupBy(recentEntries.foodId)
    .as('usage');
  const lastAmountG = database
    .select({ amountG: foodEntries.amountG })
    .from(foodEntries)
    .where(eq(foodEntries.foodId, foods.id))
    .orderBy(desc(foodEntries.createdAt))
    .limit(1);
  return database
    .select({
      ...getTableColumns(foods),
      useCount: sql<number>`coalesce(${usage.useCount}, 0)`,
      lastAmountG: sql<number>`coalesce(${lastAmountG}, ${DEFAULT_AMOUNT_G})`,
    })
    .from(foods)
    .leftJoin(usage, eq(usage.foodId, foods.id))
    .where(condition)
    .orderBy(desc(usage.useCount), desc(foods.updatedAt))
    .all();
}

/** Most used first; of two foods used equally often, the one saved last. */
export function listRankedFoods(store: Store): RankedFood[] {
  return selectRankedFoods(store);
}

/** `barcode` is normalised. If two phones saved it, the food ranked higher is returned. */
export function findFoodByBarcode(store: Store, barcode: string): RankedFood | undefined {
  return selectRankedFoods(store, eq(foods.barcode, barcode))[0];
}

export function addFood(store: Store, fields: RowFields<Food>): Food {
  return createRow(store, foods, { ...fields, brand: fields.brand || null });
}

export function updateFood(store: Store, id: string, input: FoodInput): void {
  updateRow(store, foods, id, { ...input, brand: input.brand || null });
}
