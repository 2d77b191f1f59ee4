import { between, desc } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import type { Transaction, TransactionInput } from '@/domain/transactions';
import { NO_ROW_LIMIT } from '@/storage/queryParts';
import { createRow, updateRow } from '@/storage/rows';
import { transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** The id gives rows with equal instants the same order on every device. */
export const NEWEST_FIRST = [
  desc(transactions.date),
  desc(transactions.createdAt),
  transactions.id,
];

/** Newest first. */
export function listTransactions(
  store: Store,
  { startDate, endDate }: DateRange,
  maxCount = NO_ROW_LIMIT,
): Transaction[] {
  return store.database
    .select()
    .from(transactions)
    .where(between(transactions.date, startDate, endDate))
    .orderBy(...NEWEST_FIRST)
    .limit(maxCount)
    .all();
}

export function addTransaction(store: Store, input: TransactionInput): Transaction {
  return createRow(store, transactions, {
    ...input,
    createdAt: store.getTime(),
    origin: 'phone',
    recurringId: null,
  });
}

export function updateTransaction(store: Store, id: string, input: TransactionInput): void {
  updateRow(store, transactions, id, input);
}
