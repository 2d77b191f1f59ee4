import type { SyncedRow } from './rows';
import { createSearchMatcher } from './search';

export interface NutrientsPer100 {
  kcalPer100: number;
  proteinPer100: number;
}

export interface Food extends SyncedRow, NutrientsPer100 {
  name: string;
  brand: string | null;
  barcode: string | null;
  source: 'manual' | 'lookup';
}

export interface RankedFood extends Food {
  useCount: number;
  /** The amount of its newest entry, or `DEFAULT_AMOUNT_G` when it has none. */
  lastAmountG: number;
}

/** What is known about a food before it is saved. A null nutrient is unknown, not 0. */
export interface FoodDraft extends Pick<Food, 'name' | 'brand' | 'barcode' | 'source'> {
  kcalPer100: number | null;
  proteinPer100: number | null;
}

export type CatalogStatus = 'found' | 'incomplete' | 'notFound' | 'offline' | 'failed';

/** The outcome of looking up a barcode. */
export type LookupResult =
  { status: 'saved'; food: RankedFood } | { status: CatalogStatus; draft: FoodDraft };

export const DEFAULT_AMOUNT_G = 100;

export const EMPTY_FOOD_DRAFT: FoodDraft = {
  name: '',
  brand: null,
  barcode: null,
  kcalPer100: null,
  proteinPer100: null,
  source: 'manual',
};

/** The foods whose name and brand contain every word of `query`, in their given order. */
export function searchFoods(foods: readonly RankedFood[], query: string): RankedFood[] {
  const matchesQuery = createSearchMatcher(query);
  return foods.filter(({ name, brand }) => matchesQuery(`${name} ${brand ?? ''}`));
}
