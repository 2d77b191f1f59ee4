import type { Store } from '@/storage/store';

import {
  addCategory,
  insertBuiltInCategories,
  listCategories,
  listMostUsedCategories,
  updateCategory,
} from './categories';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import {
  addExpense,
  addRent,
  FOOD_ID,
  HOUSING_ID,
  TRAVEL_ID,
} from '../../../__tests__/support/finance';

let store: Store;

beforeEach(async () => {
  ({ store } = await createTestStore());
  insertBuiltInCategories(store);
});

describe('insertBuiltInCategories', () => {
  it('inserts each category once, with version 0', () => {
    insertBuiltInCategories(store);

    expect(listCategories(store).map(({ updatedAt }) => updatedAt)).toEqual(Array(15).fill(0));
  });

  it('keeps the user’s changes', () => {
    updateCategory(store, FOOD_ID, { name: 'Groceries', archived: true });

    insertBuiltInCategories(store);

    expect(listCategories(store)[0]).toMatchObject({ name: 'Groceries', archived: true });
  });
});

describe('listCategories', () => {
  it('sorts the user’s own by name after the built-in ones', () => {
    for (const name of ['Pets', 'Car']) addCategory(store, { name, kind: 'expense', icon: 'paw' });

    expect(listCategories(store).slice(-2)).toMatchObject([{ name: 'Car' }, { name: 'Pets' }]);
  });
});

describe('listMostUsedCategories', () => {
  const listIds = () => listMostUsedCategories(store, 'expense', '2027-01-22').map(({ id }) => id);

  it('sorts by the number of transactions', () => {
    for (const categoryId of [TRAVEL_ID, HOUSING_ID, TRAVEL_ID]) addExpense(store, { categoryId });

    expect(listIds().slice(0, 3)).toEqual([TRAVEL_ID, HOUSING_ID, FOOD_ID]);
  });

  it('ignores recurring transactions', () => {
    addRent(store, { date: '2026-12-01' });

    expect(listIds()[0]).toBe(FOOD_ID);
  });

  it('ignores transactions that are older than 90 days', () => {
    addExpense(store, { categoryId: TRAVEL_ID, date: '2026-10-24' });

    expect(listIds()[0]).toBe(FOOD_ID);
  });

  it('leaves out archived categories', () => {
    updateCategory(store, FOOD_ID, { archived: true });

    expect(listIds()).not.toContain(FOOD_ID);
  });
});
