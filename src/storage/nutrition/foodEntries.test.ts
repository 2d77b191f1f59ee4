import { deleteRow } from '@/storage/rows';
import { foods } from '@/storage/schema';

import { addFoodEntry, copyFoodEntries, listFoodEntries, updateFoodEntry } from './foodEntries';
import { updateFood } from './foods';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addTestFood } from '../../../__tests__/support/foods';

const DATE = '2027-01-21';
const NEXT_DATE = '2027-01-22';
const LUNCH = { date: DATE, meal: 'lunch' } as const;
const CHANGED_FOOD = { name: 'Seeded bread', brand: '', kcalPer100: 300, proteinPer100: 10 };

/** 200 g of a food with 250 kcal per 100 g. */
async function createStoreWithEntry() {
  const { store } = await createTestStore();
  const food = addTestFood(store);
  return { store, food, entry: addFoodEntry(store, food, { ...LUNCH, amountG: 200 }) };
}

it('keeps an entry as it was when its food changes', async () => {
  const { store, food } = await createStoreWithEntry();

  updateFood(store, food.id, CHANGED_FOOD);

  expect(listFoodEntries(store, DATE)).toMatchObject([
    { foodName: 'Rye bread', kcal: 500, proteinG: 17 },
  ]);
});

it('recalculates an edited entry from its frozen values', async () => {
  const { store, food, entry } = await createStoreWithEntry();
  updateFood(store, food.id, CHANGED_FOOD);

  updateFoodEntry(store, entry.id, { ...LUNCH, amountG: 300 });

  expect(listFoodEntries(store, DATE)).toMatchObject([{ kcal: 750, proteinG: 25.5 }]);
});

it('edits an entry whose food was deleted', async () => {
  const { store, food, entry } = await createStoreWithEntry();
  deleteRow(store, foods, food.id);

  updateFoodEntry(store, entry.id, { date: NEXT_DATE, meal: 'dinner', amountG: 100 });

  expect(listFoodEntries(store, NEXT_DATE)).toMatchObject([{ meal: 'dinner', kcal: 250 }]);
});

describe('copyFoodEntries', () => {
  it('leaves the original on its day', async () => {
    const { store, entry } = await createStoreWithEntry();

    copyFoodEntries(store, [entry], NEXT_DATE);

    expect(listFoodEntries(store, DATE)).toEqual([entry]);
  });

  it("uses the food's current values", async () => {
    const { store, food, entry } = await createStoreWithEntry();
    updateFood(store, food.id, CHANGED_FOOD);

    copyFoodEntries(store, [entry], NEXT_DATE);

    expect(listFoodEntries(store, NEXT_DATE)).toMatchObject([{ meal: 'lunch', kcal: 600 }]);
  });

  it('uses the frozen values of a deleted food', async () => {
    const { store, food, entry } = await createStoreWithEntry();
    deleteRow(store, foods, food.id);

    copyFoodEntries(store, [entry], NEXT_DATE);

    expect(listFoodEntries(store, NEXT_DATE)).toMatchObject([{ foodName: 'Rye bread', kcal: 500 }]);
  });
});
