import fc from 'fast-check';

import { shiftDate } from '@/domain/dates';
import { sumValues } from '@/domain/numbers';
import { TRANSACTION_KINDS } from '@/domain/transactions';
import { transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { pauseRecurringEntry } from './recurringEntries';
import { getMonthOverview } from './totals';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';
import { addExpense, addIncome, addRent } from '../../../__tests__/support/finance';

let store: Store;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

const getOverview = (month = '2027-01') => getMonthOverview(store, month, TODAY);

it('counts the first and last day of the month and not their neighbours', () => {
  addExpense(store, { date: '2026-12-31', amountCents: 1 });
  addExpense(store, { date: '2027-01-01', amountCents: 20 });
  addExpense(store, { date: '2027-01-31', amountCents: 300 });
  addExpense(store, { date: '2027-02-01', amountCents: 4000 });

  expect(getOverview().expenseCents).toBe(320);
});

it('lists 12 months that end with the shown one, empty ones included', () => {
  addIncome(store, { date: '2026-01-31', amountCents: 1 });
  addIncome(store, { date: '2026-02-01', amountCents: 2 });
  addIncome(store, { date: '2027-01-05', amountCents: 3 });

  const actual = getOverview().trend.map(({ incomeCents }) => incomeCents);

  expect(actual).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3]);
});

describe('stillDueCents', () => {
  it.each([
    ['2026-12', 0],
    ['2027-01', 1000],
    ['2027-02', 4000],
  ])('counts the weekly expenses after today in %s', (month, expected) => {
    addRent(store, { interval: 'weekly', date: '2026-12-18', amountCents: 1000 });

    expect(getOverview(month).stillDueCents).toBe(expected);
  });

  it('leaves out income', () => {
    addRent(store, { kind: 'income' });

    expect(getOverview().stillDueCents).toBe(0);
  });

  it('leaves out a paused entry', () => {
    pauseRecurringEntry(store, addRent(store), TODAY);

    expect(getOverview().stillDueCents).toBe(0);
  });
});

describe('for any transactions', () => {
  const anyTransactions = fc.array(
    fc.record({
      kind: fc.constantFrom(...TRANSACTION_KINDS),
      amountCents: fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 1e9 })),
      categoryId: fc.nat(8).map(String),
      date: fc.integer({ min: -5, max: 35 }).map((offset) => shiftDate('2027-01-01', offset)),
    }),
    { maxLength: 40, size: 'max' },
  );

  function assertForAnyTransactions(checkOverview: (expectedExpenseCents: number) => void) {
    fc.assert(
      fc.property(anyTransactions, (inputs) => {
        store.database.delete(transactions).run();
        for (const input of inputs) addExpense(store, input);
        const expenses = inputs.filter(
          ({ kind, date }) => kind === 'expense' && date.startsWith('2027-01'),
        );
        checkOverview(sumValues(expenses.map(({ amountCents }) => amountCents)));
      }),
      { seed: 20_270_122 },
    );
  }

  it('has category totals that add up to the month’s expenses', () => {
    assertForAnyTransactions((expected) => {
      const { categoryShares, expenseCents } = getOverview();

      expect(expenseCents).toBe(expected);
      expect(sumValues(categoryShares.map(({ amountCents }) => amountCents))).toBe(expected);
    });
  });

  it('has shares that add up to 100%', () => {
    assertForAnyTransactions((expenseCents) => {
      const actual = sumValues(getOverview().categoryShares.map(({ percent }) => percent));

      expect(actual).toBe(expenseCents > 0 ? 100 : 0);
    });
  });

  it('has a running total that ends at the month’s expenses', () => {
    assertForAnyTransactions((expected) => {
      expect(getOverview().cumulativeCents.at(-1)).toBe(expected);
    });
  });
});
