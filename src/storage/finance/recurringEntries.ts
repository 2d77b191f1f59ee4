import { and, eq, lte } from 'drizzle-orm';

import { shiftDate } from '@/domain/dates';
import {
  createOccurrence,
  findNextOccurrence,
  findUpcomingDueDate,
  listDueDates,
  type RecurringEntry,
} from '@/domain/recurrence';
import type { TransactionInput } from '@/domain/transactions';
import { createRow, deleteRow, getRow, insertGeneratedRow, updateRow } from '@/storage/rows';
import { recurringEntries, transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** `date` is the first occurrence of a new entry, and the next one of an edited entry. */
export type RecurringEntryInput = TransactionInput & Pick<RecurringEntry, 'interval' | 'endDate'>;

/** The earliest due first. */
export function listRecurringEntries(store: Store): RecurringEntry[] {
  return store.database
    .select()
    .from(recurringEntries)
    .orderBy(recurringEntries.nextDue, recurringEntries.amountCents, recurringEntries.id)
    .all();
}

function materializeEntry(store: Store, entry: RecurringEntry, today: string): void {
  const dueDates = listDueDates(entry, today);
  const lastDueDate = dueDates.at(-1);
  if (!lastDueDate) return;
  for (const date of dueDates) {
    insertGeneratedRow(store, transactions, createOccurrence(entry, date));
  }
  // Bypasses the sync queue: a new version would overwrite another device's edit or pause.
  store.database
    .update(recurringEntries)
    .set({ nextDue: findNextOccurrence(entry, shiftDate(lastDueDate, 1)) })
    .where(eq(recurringEntries.id, entry.id))
    .run();
  store.markChanged(recurringEntries);
}

/** Creates the transactions that are due through `today`, once per entry and date. */
export function materializeRecurringEntries(store: Store, today: string): void {
  store.runTransaction(() => {
    const dueEntries = store.database
      .select()
      .from(recurringEntries)
      .where(and(eq(recurringEntries.active, true), lte(recurringEntries.nextDue, today)))
      .all();
    for (const entry of dueEntries) materializeEntry(store, entry, today);
  });
}

/** Materialises before `write`, so that it affects only later occurrences, and again after it. */
function writeAndMaterialize<Result>(store: Store, today: string, write: () => Result): Result {
  return store.runTransaction(() => {
    materializeRecurringEntries(store, today);
    const result = write();
    materializeRecurringEntries(store, today);
    return result;
  });
}

/** Returns the id of the new entry. */
export function addRecurringEntry(
  store: Store,
  { date, ...fields }: RecurringEntryInput,
  today: string,
): string {
  const entry = { ...fields, startDate: date, nextDue: date, active: true };
  return writeAndMaterialize(store, today, () => createRow(store, recurringEntries, entry).id);
}

/** Saves `input` to a stored transaction and makes it the first occurrence of a new entry. */
export function makeTransactionRecurring(
  store: Store,
  transactionId: string,
  { date, interval, endDate, ...payment }: RecurringEntryInput,
  today: string,
): void {
  const recurrence = { interval, startDate: date };
  const nextDue = findNextOccurrence(recurrence, shiftDate(date, 1));
  const entry = { ...payment, ...recurrence, endDate, nextDue, active: true };
  writeAndMaterialize(store, today, () => {
    const recurringId = createRow(store, recurringEntries, entry).id;
    updateRow(store, transactions, transactionId, { ...payment, date, recurringId });
  });
}

export function updateRecurringEntry(
  store: Store,
  id: string,
  { date, ...fields }: RecurringEntryInput,
  today: string,
): void {
  writeAndMaterialize(store, today, () => {
    const entry = getRow(store, recurringEntries, id);
    // An entry for the 31st keeps its start date when it is saved with 28 February as next due.
    const isSameSchedule =
      fields.interval === entry.interval && findNextOccurrence(entry, date) === date;
    const startDate = isSameSchedule ? entry.startDate : date;
    updateRow(store, recurringEntries, id, { ...fields, startDate, nextDue: date });
  });
}

export function pauseRecurringEntry(store: Store, id: string, today: string): void {
  writeAndMaterialize(store, today, () =>
    updateRow(store, recurringEntries, id, { active: false }),
  );
}

/** Creates nothing for the dates that passed during the pause. */
export function resumeRecurringEntry(store: Store, id: string, today: string): void {
  writeAndMaterialize(store, today, () => {
    const entry = getRow(store, recurringEntries, id);
    const nextDue = findUpcomingDueDate(entry, today);
    updateRow(store, recurringEntries, id, { active: true, nextDue });
  });
}

/** The entry's transactions stay. */
export function deleteRecurringEntry(store: Store, id: string, today: string): void {
  writeAndMaterialize(store, today, () => deleteRow(store, recurringEntries, id));
}
