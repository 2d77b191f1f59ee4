import { between, sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { sumNutrients, type Nutrients, type NutritionMetric } from '@/domain/nutrition';
import type { VolumeUnit } from '@/domain/profile';
import { convertFromMl, sumVolumesMl } from '@/domain/units';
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

function listFoodTotals(
  store: Store,
  { startDate, endDate }: DateRange,
): (Nutrients & { date: string })[] {
  return getFoodTotalsQuery(store).all({ startDate, endDate });
}

function listWaterTotals(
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

/** Each day's total as displayed, oldest first. A day without entries is left out. */
export function listDailyValues(
  store: Store,
  metric: NutritionMetric,
  range: DateRange,
  unit: VolumeUnit,
): [date: string, value: number][] {
  if (metric === 'water') {
    const totals = listWaterTotals(store, range, unit);
    return totals.map(({ date, waterMl }) => [date, convertFromMl(waterMl, unit)]);
  }
  const nutrient = metric === 'calories' ? 'kcal' : 'proteinG';
  return listFoodTotals(store, range).map((total) => [total.date, Math.round(total[nutrient])]);
}
