import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import { clampDate, countDaysBetween, toInstant, toLocalDate } from './dates';
import { getMinorUnitCents } from './money';
import { sumValues } from './numbers';
import { deriveRowId, type SyncedRow } from './rows';
import type { Payment, Transaction } from './transactions';

export const RECURRENCE_INTERVALS = ['weekly', 'monthly', 'yearly'] as const;
export type RecurrenceInterval = (typeof RECURRENCE_INTERVALS)[number];

export interface Recurrence {
  interval: RecurrenceInterval;
  /** Every occurrence is counted from this date, so a clamped 28 February returns to 31 March. */
  startDate: string;
}

export interface RecurrenceSchedule extends Recurrence {
  /** Inclusive. */
  endDate: string | null;
  /** The first occurrence that has not been materialised. */
  nextDue: string;
}

export interface RecurringEntry extends Payment, RecurrenceSchedule, SyncedRow {
  active: boolean;
}

export const RECURRING_STATUSES = ['active', 'paused', 'ended'] as const;
export type RecurringStatus = (typeof RECURRING_STATUSES)[number];

const INTERVAL_STEPS = {
  weekly: { addIntervals: addWeeks, maxDayCount: 7, countPerYear: 52 },
  monthly: { addIntervals: addMonths, maxDayCount: 31, countPerYear: 12 },
  yearly: { addIntervals: addYears, maxDayCount: 366, countPerYear: 1 },
};

function getOccurrenceDate({ interval, startDate }: Recurrence, index: number): string {
  return toLocalDate(INTERVAL_STEPS[interval].addIntervals(parseISO(startDate), index));
}

/** The index of the first occurrence on or after `date`. */
function findOccurrenceIndex(recurrence: Recurrence, date: string): number {
  const dayCount = Math.max(0, countDaysBetween(recurrence.startDate, date));
  let index = Math.floor(dayCount / INTERVAL_STEPS[recurrence.interval].maxDayCount);
  while (getOccurrenceDate(recurrence, index) < date) index++;
  return index;
}

/** The first occurrence on or after `date`, whatever the end date. */
export function findNextOccurrence(recurrence: Recurrence, date: string): string {
  return getOccurrenceDate(recurrence, findOccurrenceIndex(recurrence, date));
}

/** The occurrences from `nextDue` through `today`. */
export function listDueDates(entry: RecurrenceSchedule, today: string): string[] {
  const lastDate = clampDate(today, undefined, entry.endDate ?? today);
  const dueDates: string[] = [];
  for (let index = findOccurrenceIndex(entry, entry.nextDue); ; index++) {
    const date = getOccurrenceDate(entry, index);
    if (date > lastDate) return dueDates;
    dueDates.push(date);
  }
}

/** As `nextDue`, but skips the dates before `today` that passed while the entry was paused or ended. */
export function findUpcomingDueDate(entry: RecurrenceSchedule, today: string): string {
  return findNextOccurrence(entry, clampDate(entry.nextDue, today));
}

export function getRecurringStatus(entry: RecurringEntry, today: string): RecurringStatus {
  if (entry.endDate !== null && findUpcomingDueDate(entry, today) > entry.endDate) return 'ended';
  return entry.active ? 'active' : 'paused';
}

/** A twelfth of what `entries` add up to in a year, rounded to the currency's smallest amount. */
export function calculateMonthlyAverageCents(
  entries: readonly Pick<RecurringEntry, 'amountCents' | 'interval'>[],
  currency: string,
): number {
  const stepCents = getMinorUnitCents(currency);
  const yearlyCents = sumValues(
    entries.map((entry) => entry.amountCents * INTERVAL_STEPS[entry.interval].countPerYear),
  );
  return Math.round(yearlyCents / 12 / stepCents) * stepCents;
}

/** The transaction of `entry` on `date`. Every device derives the same id for it. */
export function createOccurrence(
  { id, amountCents, kind, categoryId, note }: Payment & { id: string },
  date: string,
): Omit<Transaction, 'updatedAt'> {
  return {
    id: deriveRowId('transactions', id, date),
    date,
    amountCents,
    kind,
    categoryId,
    note,
    recurringId: id,
    // The server rejects a negative instant, which a date before 1970 would give.
    createdAt: Math.max(0, toInstant(date)),
    origin: 'phone',
  };
}
