import type { Food, NutrientsPer100 } from './foods';
import { roundDecimal, sumValues } from './numbers';
import type { VolumeUnit } from './profile';
import type { Origin, SyncedRow } from './rows';
import type { Targets } from './targets';
import { convertFromMl } from './units';

export type NutritionMetric = 'calories' | 'protein' | 'water';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

/** One meal of one day. */
export interface DatedMeal {
  date: string;
  meal: Meal;
}

export interface Nutrients {
  kcal: number;
  proteinG: number;
}

/** An amount of a food, with the food's values frozen so that later edits do not change it. */
export interface Portion extends Nutrients, NutrientsPer100 {
  foodId: string;
  foodName: string;
  amountG: number;
}

export interface FoodEntry extends SyncedRow, DatedMeal, Portion {
  createdAt: number;
  origin: Origin;
}

const MEAL_START_TIMES: readonly { startTime: string; meal: Meal }[] = [
  { startTime: '04:00', meal: 'breakfast' },
  { startTime: '11:00', meal: 'lunch' },
  { startTime: '15:00', meal: 'snack' },
  { startTime: '17:00', meal: 'dinner' },
  { startTime: '22:00', meal: 'snack' },
];

/** `time` is `HH:mm`. */
export function getMealForTime(time: string): Meal {
  return MEAL_START_TIMES.findLast(({ startTime }) => startTime <= time)?.meal ?? 'snack';
}

/** Rounds half up to one decimal. */
export function calculateNutrientAmount(valuePer100: number, amountG: number): number {
  return roundDecimal((valuePer100 * amountG) / 100, 1);
}

export function calculateNutrients(values: NutrientsPer100, amountG: number): Nutrients {
  return {
    kcal: calculateNutrientAmount(values.kcalPer100, amountG),
    proteinG: calculateNutrientAmount(values.proteinPer100, amountG),
  };
}

export function createPortion(
  food: Pick<Food, 'id' | 'name' | keyof NutrientsPer100>,
  amountG: number,
): Portion {
  return {
    foodId: food.id,
    foodName: food.name,
    kcalPer100: food.kcalPer100,
    proteinPer100: food.proteinPer100,
    amountG,
    ...calculateNutrients(food, amountG),
  };
}

export function sumNutrients(entries: readonly Nutrients[]): Nutrients {
  return {
    kcal: roundDecimal(sumValues(entries.map((entry) => entry.kcal)), 1),
    proteinG: roundDecimal(sumValues(entries.map((entry) => entry.proteinG)), 1),
  };
}

/** Whether each of `portions` is among `entries`, with the same food and amount. */
export function includesPortions(
  entries: readonly Portion[],
  portions: readonly Portion[],
): boolean {
  return portions.every(({ foodId, amountG }) =>
    entries.some((entry) => entry.foodId === foodId && entry.amountG === amountG),
  );
}

/** In the display unit. */
export function getNutritionTarget(
  metric: NutritionMetric,
  targets: Targets,
  unit: VolumeUnit,
): number {
  if (metric === 'water') return convertFromMl(targets.waterTargetMl, unit);
  return metric === 'calories' ? targets.kcalTarget : targets.proteinTargetG;
}
