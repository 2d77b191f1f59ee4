import { and, between, count, eq, sql, type SQL } from 'drizzle-orm';

import { getMonthRange, listTrailingMonths, shiftMonth, type DateRange } from '@/domain/dates';
import {
  accumulateExpenses,
  calculateCategoryShares,
  calculateStillDueCents,
  type MonthOverview,
  type MonthTotals,
} from '@/domain/monthOverview';
import type { TransactionKind } from '@/domain/transactions';
import { transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { listRecurringEntries } from './recurringEntries';

const TREND_MONTH_COUNT = 12;

function sumAmountsOfKind(kind: TransactionKind): SQL<number> {
  return sql`coalesce(sum(${transactions.amountCents}) filter (where ${eq(transactions.kind, kind)}), 0)`;
}

export const TOTALS_COLUMNS = {
  transactionCount: count(),
  incomeCents: sumAmountsOfKind('income'),
  expenseCents: sumAmountsOfKind('expense'),
};

/** The expenses in `range` by date or by category id. A key without expenses has no entry. */
export function sumExpensesBy(
  store: Store,
  key: 'date' | 'categoryId',
  { startDate, endDate }: DateRange,
): Map<string, number> {
  const rows = store.database
    .select({ key: transactions[key], cents: TOTALS_COLUMNS.expenseCents })
    .from(transactions)
    .where(and(between(transactions.date, startDate, endDate), eq(transactions.kind, 'expense')))
    .groupBy(transactions[key])
    .all();
  return new Map(rows.map((row) => [row.key, row.cents]));
}

/** A month without transactions has no row. */
function listMonthTotals(store: Store, { startDate, endDate }: DateRange): MonthTotals[] {
  const month = sql<string>`substr(${transactions.date}, 1, 7)`;
  return store.database
    .select({ month, ...TOTALS_COLUMNS })
    .from(transactions)
    .where(between(transactions.date, startDate, endDate))
    .groupBy(month)
    .all();
}

function findMonthTotals(rows: readonly MonthTotals[], month: string): MonthTotals {
  const emptyTotals = { month, transactionCount: 0, incomeCents: 0, expenseCents: 0 };
  return rows.find((row) => row.month === month) ?? emptyTotals;
}

function listCumulativeExpenses(store: Store, month: string, today: string): number[] {
  return accumulateExpenses(sumExpensesBy(store, 'date', getMonthRange(month)), month, today);
}

export function getMonthOverview(store: Store, month: string, today: string): MonthOverview {
  const range = getMonthRange(month);
  const firstTrendMonth = shiftMonth(month, 1 - TREND_MONTH_COUNT);
  const totals = listMonthTotals(store, {
    ...getMonthRange(firstTrendMonth),
    endDate: range.endDate,
  });
  return {
    ...findMonthTotals(totals, month),
    stillDueCents: calculateStillDueCents(listRecurringEntries(store), month),
    cumulativeCents: listCumulativeExpenses(store, month, today),
    previousCumulativeCents: listCumulativeExpenses(store, shiftMonth(month, -1), today),
    categoryShares: calculateCategoryShares(sumExpensesBy(store, 'categoryId', range)),
    trend: listTrailingMonths(month, TREND_MONTH_COUNT).map((trendMonth) =>
      findMonthTotals(totals, trendMonth),
    ),
  };
}
