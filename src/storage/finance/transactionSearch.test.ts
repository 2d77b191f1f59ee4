import { EMPTY_FILTER } from '@/domain/transactionSearch';
import { createI18n } from '@/locales/i18n';
import type { Store } from '@/storage/store';

import { insertBuiltInCategories } from './categories';
import { searchTransactions, type TransactionSearch } from './transactionSearch';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addExpense, addIncome, FOOD_ID, TRAVEL_ID } from '../../../__tests__/support/finance';

const { t } = createI18n('de-DE');

let store: Store;

beforeAll(async () => {
  ({ store } = await createTestStore());
  insertBuiltInCategories(store);
  addExpense(store, { date: '2027-01-22', amountCents: 2380, note: 'Bäckerei Weiß' });
  addIncome(store, { date: '2027-01-22', amountCents: 285_000, note: 'Januar' });
  addExpense(store, {
    date: '2027-01-10',
    amountCents: 2300,
    note: 'Hotel "Post"',
    categoryId: TRAVEL_ID,
  });
  addExpense(store, { date: '2026-12-24', amountCents: 500, note: '100% Saft' });
  addExpense(store, { date: '2017-03-01', amountCents: 700, categoryId: TRAVEL_ID });
});

const runSearch = (search: Partial<TransactionSearch>) =>
  searchTransactions(store, { ...EMPTY_FILTER, minCount: 100, language: 'de', t, ...search });
const listAmounts = (search: Partial<TransactionSearch>) =>
  runSearch(search).days.flatMap((day) => day.transactions.map(({ amountCents }) => amountCents));

it('groups by day, newest first, with the balance of each day', () => {
  expect(runSearch({ month: '2027-01' }).days).toMatchObject([
    { date: '2027-01-22', balanceCents: 282_620 },
    { date: '2027-01-10', balanceCents: -2300 },
  ]);
});

it.each(['bäckerei', 'BAECKEREI', 'backerei', ' weiss  bäck ', 'lebensmittel bäck'])(
  'finds the note "Bäckerei Weiß" with %p',
  (query) => {
    expect(listAmounts({ query })).toEqual([2380]);
  },
);

it('finds transactions by the translated name of their category', () => {
  expect(listAmounts({ query: 'reisen' })).toEqual([2300, 700]);
});

it.each([
  ['23,80', [2380]],
  ['23.8', [2380]],
  ['−23,80 €', [2380]],
  ['23,00', [2300]],
  ['23', [2380, 2300]],
  ['2.850', [285_000]],
])('finds amounts with %p', (query, expected) => {
  expect(listAmounts({ query })).toEqual(expected);
});

it.each([
  ['%', [500]],
  ['_', []],
  ['"post"', [2300]],
])('treats %p as plain text', (query, expected) => {
  expect(listAmounts({ query })).toEqual(expected);
});

it('combines the month and category filters', () => {
  expect(listAmounts({ month: '2027-01', categoryId: FOOD_ID })).toEqual([2380]);
});

it('completes the last day, so that its balance is exact', () => {
  expect(runSearch({ minCount: 1 })).toMatchObject({
    days: [{ balanceCents: 282_620 }],
    mayHaveMore: true,
  });
});

it('totals the matches that are not loaded too', () => {
  expect(runSearch({ categoryId: TRAVEL_ID, minCount: 1 }).totals).toEqual({
    transactionCount: 2,
    incomeCents: 0,
    expenseCents: 3000,
  });
});
