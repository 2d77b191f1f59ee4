import { getBuiltInCategoryId } from '@/domain/categories';
import type { TransactionInput } from '@/domain/transactions';
import { addRecurringEntry, type RecurringEntryInput } from '@/storage/finance/recurringEntries';
import { addTransaction, listTransactions } from '@/storage/finance/transactions';
import type { Store } from '@/storage/store';

import { ALL_DATES } from './dates';

export const FOOD_ID = getBuiltInCategoryId('food');
export const HOUSING_ID = getBuiltInCategoryId('housing');
export const TRAVEL_ID = getBuiltInCategoryId('travel');

export const RENT: RecurringEntryInput = {
  kind: 'expense',
  amountCents: 80_000,
  categoryId: HOUSING_ID,
  note: 'Rent',
  interval: 'monthly',
  date: '2027-01-31',
  endDate: null,
};

/** Defaults to 10.00 for food on 22 January 2027. */
export function addExpense(store: Store, fields: Partial<TransactionInput> = {}) {
  return addTransaction(store, {
    kind: 'expense',
    amountCents: 1000,
    categoryId: FOOD_ID,
    note: null,
    date: '2027-01-22',
    ...fields,
  });
}

export function addIncome(store: Store, fields: Partial<TransactionInput> = {}) {
  return addExpense(store, {
    kind: 'income',
    categoryId: getBuiltInCategoryId('salary'),
    ...fields,
  });
}

/** Adds `RENT` on 22 January 2027 and returns its id. */
export function addRent(store: Store, fields: Partial<RecurringEntryInput> = {}) {
  return addRecurringEntry(store, { ...RENT, ...fields }, '2027-01-22');
}

/** Oldest first. */
export function listAllTransactions(store: Store) {
  return listTransactions(store, ALL_DATES).reverse();
}
