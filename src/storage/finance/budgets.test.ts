import type { BudgetScope } from '@/domain/budgets';
import { createRow } from '@/storage/rows';
import { budgets } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { deleteBudget, listBudgets, listBudgetUsage, saveBudget } from './budgets';
import { insertBuiltInCategories, updateCategory } from './categories';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addExpense, addIncome, FOOD_ID, HOUSING_ID } from '../../../__tests__/support/finance';

let store: Store;
let setTime: (isoTime: string) => void;

beforeEach(async () => {
  ({ store, setTime } = await createTestStore());
});

const saveFoodBudget = (limitCents: number, scope: BudgetScope = 'everyMonth') =>
  saveBudget(store, { categoryId: FOOD_ID, limitCents, scope }, '2027-01');
const listLimits = (month = '2027-01') =>
  listBudgetUsage(store, month).map(({ limitCents }) => limitCents);

it('counts only the expenses of its category and month', () => {
  saveFoodBudget(30_000);
  addExpense(store, { amountCents: 25_000 });
  addExpense(store, { date: '2026-12-31' });
  addExpense(store, { categoryId: HOUSING_ID });
  addIncome(store, { categoryId: FOOD_ID });

  expect(listBudgetUsage(store, '2027-01')).toMatchObject([{ spentCents: 25_000 }]);
});

it('lists the fullest budget first', () => {
  saveFoodBudget(30_000);
  saveBudget(store, { categoryId: HOUSING_ID, limitCents: 2000, scope: 'everyMonth' }, '2027-01');
  addExpense(store, { amountCents: 5000 });
  addExpense(store, { categoryId: HOUSING_ID });

  expect(listLimits()).toEqual([2000, 30_000]);
});

it('lets a budget for one month override a newer one for every month', () => {
  saveFoodBudget(40_000, 'singleMonth');
  setTime('2027-02-01T09:00:00');
  saveBudget(store, { categoryId: FOOD_ID, limitCents: 30_000, scope: 'everyMonth' }, '2027-02');

  expect([listLimits('2027-01'), listLimits('2027-02')]).toEqual([[40_000], [30_000]]);
});

it('returns to the budget for every month when the override is deleted', () => {
  saveFoodBudget(30_000);
  saveFoodBudget(40_000, 'singleMonth');

  deleteBudget(store, { categoryId: FOOD_ID, month: '2027-01' });

  expect(listLimits()).toEqual([30_000]);
});

it('removes the shown month’s override when a budget is saved for every month', () => {
  saveFoodBudget(40_000, 'singleMonth');

  saveFoodBudget(35_000);

  expect(listLimits()).toEqual([35_000]);
});

it('updates the stored budget instead of adding a second', () => {
  saveFoodBudget(30_000);

  saveFoodBudget(35_000);

  expect(listBudgets(store, '2027-01')).toMatchObject([{ limitCents: 35_000 }]);
});

it('lists an archived category’s budget only in months with expenses in it', () => {
  insertBuiltInCategories(store);
  saveFoodBudget(30_000);
  addExpense(store);

  updateCategory(store, FOOD_ID, { archived: true });

  expect([listLimits('2027-01'), listLimits('2027-02')]).toEqual([[30_000], []]);
});

describe('with two budgets for one category from two devices', () => {
  beforeEach(() => {
    createRow(store, budgets, { categoryId: FOOD_ID, month: null, limitCents: 20_000 });
    setTime('2027-01-20T09:00:00');
    createRow(store, budgets, { categoryId: FOOD_ID, month: null, limitCents: 30_000 });
  });

  it('counts the newer one, although it arrived first', () => {
    expect(listLimits()).toEqual([20_000]);
  });

  it('edits the one that counts', () => {
    saveFoodBudget(25_000);

    expect(listLimits()).toEqual([25_000]);
  });

  it('deletes both', () => {
    deleteBudget(store, { categoryId: FOOD_ID, month: null });

    expect(listBudgets(store, '2027-01')).toEqual([]);
  });
});
