import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RECURRENCE_INTERVALS } from '@/domain/recurrence';
import { TRANSACTION_KINDS } from '@/domain/transactions';

import { entryColumns, syncedColumns } from './columns';

const kind = text({ enum: TRANSACTION_KINDS }).notNull();

export const transactions = sqliteTable(
  'transactions',
  {
    ...entryColumns,
    amountCents: integer().notNull(),
    kind,
    categoryId: text().notNull(),
    note: text(),
    recurringId: text(),
  },
  (table) => [
    index('transactions_date').on(table.date, table.createdAt),
    index('transactions_recurring').on(table.recurringId),
  ],
);

export const categories = sqliteTable('categories', {
  ...syncedColumns,
  /** Null for a built-in category that has not been renamed. */
  name: text(),
  kind,
  icon: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
});

export const budgets = sqliteTable('budgets', {
  ...syncedColumns,
  categoryId: text().notNull(),
  /** Null for every month. */
  month: text(),
  limitCents: integer().notNull(),
});

export const recurringEntries = sqliteTable('recurring_entries', {
  ...syncedColumns,
  amountCents: integer().notNull(),
  kind,
  categoryId: text().notNull(),
  note: text(),
  interval: text({ enum: RECURRENCE_INTERVALS }).notNull(),
  startDate: text().notNull(),
  endDate: text(),
  nextDue: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});
