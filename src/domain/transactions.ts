import { groupItems } from './collections';
import { sumValues } from './numbers';
import type { Origin, SyncedRow } from './rows';

export const TRANSACTION_KINDS = ['expense', 'income'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

/** The fields that a recurring entry copies to each of its transactions. */
export interface Payment {
  /** Always positive; `kind` carries the direction. */
  amountCents: number;
  kind: TransactionKind;
  /** The category may be missing until a sync delivers it. */
  categoryId: string;
  note: string | null;
}

export interface TransactionInput extends Payment {
  date: string;
}

export interface Transaction extends TransactionInput, SyncedRow {
  recurringId: string | null;
  createdAt: number;
  origin: Origin;
}

export interface TransactionDay {
  date: string;
  balanceCents: number;
  transactions: Transaction[];
}

/** Negative for an expense. */
export function getSignedCents({ kind, amountCents }: Payment): number {
  return kind === 'income' ? amountCents : -amountCents;
}

/** Keeps the order of `transactions`. */
export function groupTransactionsByDay(transactions: readonly Transaction[]): TransactionDay[] {
  return [...groupItems(transactions, ({ date }) => date)].map(([date, dayTransactions]) => ({
    date,
    balanceCents: sumValues(dayTransactions.map(getSignedCents)),
    transactions: dayTransactions,
  }));
}
