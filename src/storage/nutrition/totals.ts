import { between, sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { sumNutrients, type Nutrients } from '@/domain/nutrition';
import type { VolumeUnit } from '@/domain/profile';
import { sumVolumesMl } from '@/domain/units';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { foodEntries, waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

const getFoodTotalsQuery = definePreparedQuery((database) =>
  database
    .select({
      date: foodEntries.date,
      kcal: sql<number>`round(sum(${foodEntries.kcal}), 1)`,
      proteinG: sql<number>`round(sum(${foodEntries.proteinG}), 1)`,
    })
    .from(foodEntries)
    .where(between(foodEntries.date, sql.placeholder('startDate'), sql.placeholder('endDate')))
    .groupBy(foodEntries.date)
    .orderBy(foodEntries.date)
    .prepare(),
);

const getWaterAmountsQuery = definePreparedQuery((database) =>
  database
    .select({ date: waterEntries.date, amountMl: waterEntries.amountMl })
    .from(waterEntries)
    .where(between(waterEntries.date, sql.placeholder('startDate'), sql.placeholder('endDate')))
    .orderBy(waterEntries.date)
    .prepare(),
);

/** Oldest first. A day without entries has no row. */
export function listFoodTotals(
  store: Store,
  { startDate, endDate }: DateRange,
): (Nutrients & { date: string })[] {
  return getFoodTotalsQuery(store).all({ startDate, endDate });
}

/** Oldest first. A day without entries has no row. */
export function listWaterTotals(
  store: Store,
  { startDate, endDate }: DateRange,
  unit: VolumeUnit,
): { date: string; waterMl: number }[] {
  const rows = getWaterAmountsQuery(store).all({ startDate, endDate });
  return [...groupItems(rows, (row) => row.date)].map(([date, dayRows]) => {
    const amountsMl = dayRows.map((row) => row.amountMl);
    return { date, waterMl: sumVolumesMl(amountsMl, unit) };
  });
}

export function getDayTotals(
  store: Store,
  date: string,
  unit: VolumeUnit,
): Nutrients & { waterMl: number } {
  const range = { startDate: date, endDate: date };
  const [water] = listWaterTotals(store, range, unit);
  return { ...sumNutrients(listFoodTotals(store, range)), waterMl: water?.waterMl ?? 0 };
}
