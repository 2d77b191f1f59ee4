import { toInstant } from '@/domain/dates';
import type { Food } from '@/domain/foods';
import { createPortion, type FoodEntry } from '@/domain/nutrition';
import type { WaterEntry } from '@/domain/water';
import { foodEntries, foods, waterEntries } from '@/storage/schema';

import { DEMO_FOODS, DEMO_MEALS, type DemoFoodKey } from './demoFoods';
import { insertRows, type SeedContext } from './seeding';

const WATER_HOURS = ['07', '10', '12', '15', '18', '20'];
const WATER_AMOUNTS_ML = [250, 250, 330, 500, 500, 500];
const PORTION_FACTORS = [0.7, 0.8, 1, 1, 1, 1, 1.2, 1.4];

type FoodsByKey = Record<DemoFoodKey, Food & { usualAmountG: number }>;
type EntryColumns = Omit<WaterEntry, 'amountMl'>;

function createFoods({ store, language }: SeedContext): FoodsByKey {
  const entries = Object.entries(DEMO_FOODS).map(([key, values]) => {
    const [en, de, kcalPer100, proteinPer100, usualAmountG] = values;
    const food: Food = {
      id: store.createId(),
      updatedAt: store.getTime(),
      name: { en, de }[language],
      brand: null,
      barcode: null,
      kcalPer100,
      proteinPer100,
      source: 'manual',
    };
    return [key, { ...food, usualAmountG }];
  });
  return Object.fromEntries(entries) as FoodsByKey;
}

function createEntryColumns({ store }: SeedContext, date: string, time: string): EntryColumns {
  const createdAt = Math.min(toInstant(date, time), store.getTime());
  return { id: store.createId(), updatedAt: createdAt, date, createdAt, origin: 'phone' };
}

function createFoodEntries(
  context: SeedContext,
  foodsByKey: FoodsByKey,
  date: string,
): FoodEntry[] {
  const { random } = context;
  const isToday = date === context.today;
  return DEMO_MEALS.flatMap(({ meal, time, today, options }) =>
    (isToday ? today : random.pickItem(options)).map((key) => {
      const food = foodsByKey[key];
      const factor = isToday ? 1 : random.pickItem(PORTION_FACTORS);
      const amountG = Math.round((food.usualAmountG * factor) / 5) * 5;
      return { ...createEntryColumns(context, date, time), ...createPortion(food, amountG), meal };
    }),
  );
}

function createWaterEntries(context: SeedContext, date: string): WaterEntry[] {
  const { random, today } = context;
  if (date === today) {
    return [
      { ...createEntryColumns(context, date, '07:40'), amountMl: 500, origin: 'watch' },
      { ...createEntryColumns(context, date, '13:10'), amountMl: 1000 },
    ];
  }
  return WATER_HOURS.map((hour) => ({
    ...createEntryColumns(context, date, `${hour}:${random.getInteger(10, 59)}`),
    amountMl: random.pickItem(WATER_AMOUNTS_ML),
  }));
}

/** Eight food and six water entries on each past day; today is logged up to lunch. */
export function seedNutrition(context: SeedContext): void {
  const { store, dates } = context;
  const foodsByKey = createFoods(context);
  const foodRows = dates.flatMap((date) => createFoodEntries(context, foodsByKey, date));
  const waterRows = dates.flatMap((date) => createWaterEntries(context, date));
  insertRows(store, foods, Object.values(foodsByKey));
  insertRows(store, foodEntries, foodRows);
  insertRows(store, waterEntries, waterRows);
}
