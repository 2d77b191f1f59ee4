import { between, desc } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import type { Transaction, TransactionInput } from '@/domain/transactions';
import { createRow, updateRow } from '@/storage/rows';
import { transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** The id gives rows with equal instants the same order on every device. */
export const NEWEST_FIRST = [
  desc(transactions.date),
  desc(transactions.createdAt),
  transactions.id,
];

/** SQLite treats a negative LIMIT as none. */
const NO_LIMIT = -1;

/** Newest first. */
export function listTransactions(
  store: Store,
  { startDate, endDate }: DateRange,
  maxCount = NO_LIMIT,
): Transaction[] {
  return store.database
    .select()
    .from(transactions)
    .where(between(transactions.date, startDate, endDate))
    .orderBy(...NEWEST_FIRST)
    .limit(maxCount)
    .all();
}

/** `origin` defaults to the phone and `createdAt` to now. */
export function addTransaction(
  store: Store,
  input: TransactionInput & Partial<Pick<Transaction, 'origin' | 'createdAt'>>,
): Transaction {
  const { origin = 'phone', createdAt = store.getTime() } = input;
  return createRow(store, transactions, { ...input, origin, createdAt, recurringId: null });
}

export function updateTransaction(store: Store, id: string, input: TransactionInput): void {
  updateRow(store, transactions, id, input);
}
