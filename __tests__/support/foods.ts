import type { Food } from '@/domain/foods';
import type { RowFields } from '@/domain/rows';
import { addFood } from '@/storage/nutrition/foods';
import type { Store } from '@/storage/store';

/** Rye bread with 250 kcal and 8.5 g of protein per 100 g, unless `overrides` says otherwise. */
export function addTestFood(store: Store, overrides?: Partial<RowFields<Food>>) {
  return addFood(store, {
    name: 'Rye bread',
    brand: null,
    barcode: null,
    kcalPer100: 250,
    proteinPer100: 8.5,
    source: 'manual',
    ...overrides,
  });
}
