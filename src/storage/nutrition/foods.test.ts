import { searchFoods, type Food } from '@/domain/foods';
import type { Store } from '@/storage/store';

import { addFoodEntry } from './foodEntries';
import { listRankedFoods, RANKED_ENTRY_COUNT } from './foods';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addTestFood } from '../../../__tests__/support/foods';

function logRepeatedly(store: Store, food: Food, entryCount: number, date = '2027-01-22') {
  for (let index = 0; index < entryCount; index++) {
    addFoodEntry(store, food, { date, meal: 'lunch', amountG: 90 });
  }
}

const listUseCounts = (store: Store) =>
  listRankedFoods(store).map(({ name, useCount }) => [name, useCount]);

it('ranks foods by how often they were logged', async () => {
  const { store } = await createTestStore();
  addTestFood(store, { name: 'Apple' });
  logRepeatedly(store, addTestFood(store, { name: 'Skyr' }), 2);
  logRepeatedly(store, addTestFood(store, { name: 'Rice' }), 1);

  expect(listUseCounts(store)).toEqual([
    ['Skyr', 2],
    ['Rice', 1],
    ['Apple', 0],
  ]);
});

it('counts only the newest entries', async () => {
  const { store } = await createTestStore();
  logRepeatedly(store, addTestFood(store, { name: 'Skyr' }), RANKED_ENTRY_COUNT - 1);
  logRepeatedly(store, addTestFood(store, { name: 'Rice' }), 5, '2020-01-01');

  expect(listUseCounts(store)).toEqual([
    ['Skyr', 999],
    ['Rice', 1],
  ]);
});

it('remembers the amount logged last, even if it was for an earlier day', async () => {
  const { store, setTime } = await createTestStore();
  const food = addTestFood(store);
  logRepeatedly(store, food, 1);
  setTime('2027-01-22T15:00:00');

  addFoodEntry(store, food, { date: '2027-01-20', meal: 'lunch', amountG: 45 });

  expect(listRankedFoods(store)).toMatchObject([{ lastAmountG: 45 }]);
});

it('offers 100 g of a food without entries', async () => {
  const { store } = await createTestStore();

  addTestFood(store);

  expect(listRankedFoods(store)).toMatchObject([{ lastAmountG: 100 }]);
});

it('stores an empty brand as null', async () => {
  const { store } = await createTestStore();

  addTestFood(store, { brand: '' });

  expect(listRankedFoods(store)).toMatchObject([{ brand: null }]);
});

it.each([
  ['apfel', ['Äpfel']],
  ['äpfel', ['Äpfel']],
  ['musli', ['Müsli']],
  ['MUESLI', ['Müsli']],
  ['weissbrot', ['Weißbrot']],
  ['alpenhof milch', ['Milch 3,5 %']],
  ['%', ['Milch 3,5 %']],
  ['_', []],
])('answers the search %p with %p', async (query, expected) => {
  const { store } = await createTestStore();
  for (const name of ['Äpfel', 'Müsli', 'Weißbrot']) addTestFood(store, { name });
  addTestFood(store, { name: 'Milch 3,5 %', brand: 'Alpenhof' });

  const actual = searchFoods(listRankedFoods(store), query).map((food) => food.name);

  expect(actual).toEqual(expected);
});
