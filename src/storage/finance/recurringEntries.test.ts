import fc from 'fast-check';

import { shiftDate } from '@/domain/dates';
import { RECURRENCE_INTERVALS } from '@/domain/recurrence';
import { deleteRow, updateRow } from '@/storage/rows';
import { recurringEntries, syncQueue, transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

import {
  deleteRecurringEntry,
  listRecurringEntries,
  makeTransactionRecurring,
  materializeRecurringEntries,
  pauseRecurringEntry,
  resumeRecurringEntry,
  updateRecurringEntry,
  type RecurringEntryInput,
} from './recurringEntries';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addExpense, addRent, listAllTransactions, RENT } from '../../../__tests__/support/finance';
import { listQueueRows } from '../../../__tests__/support/syncedRows';

let store: Store;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

const listTransactionDates = () => listAllTransactions(store).map(({ date }) => date);
const listAmounts = () => listAllTransactions(store).map(({ amountCents }) => amountCents);
const getEntry = () => listRecurringEntries(store)[0]!;

describe('materializeRecurringEntries', () => {
  /** As after pulling the entry from a device that has not advanced it. */
  function materializeAgainFromStart(today: string) {
    store.database.update(recurringEntries).set({ nextDue: RENT.date }).run();
    materializeRecurringEntries(store, today);
  }

  it('creates the rent from 31 January through 1 May and is next due on 31 May', () => {
    addRent(store);

    materializeRecurringEntries(store, '2027-05-01');

    expect(listTransactionDates()).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(getEntry().nextDue).toBe('2027-05-31');
  });

  it('creates one transaction per date when a second run starts from the same nextDue', () => {
    addRent(store);
    materializeRecurringEntries(store, '2027-03-01');

    materializeAgainFromStart('2027-03-01');

    expect(listTransactionDates()).toEqual(['2027-01-31', '2027-02-28']);
  });

  it('does not bring back a deleted occurrence', () => {
    addRent(store);
    materializeRecurringEntries(store, '2027-03-01');
    deleteRow(store, transactions, listAllTransactions(store)[0]!.id);

    materializeAgainFromStart('2027-03-01');

    expect(listTransactionDates()).toEqual(['2027-02-28']);
  });

  it('does not overwrite an edited occurrence', () => {
    addRent(store);
    materializeRecurringEntries(store, '2027-03-01');
    updateRow(store, transactions, listAllTransactions(store)[0]!.id, { amountCents: 85_000 });

    materializeAgainFromStart('2027-03-01');

    expect(listAmounts()).toEqual([85_000, 80_000]);
  });

  it('queues only the occurrence, with version 0', () => {
    addRent(store);
    store.database.delete(syncQueue).run();

    materializeRecurringEntries(store, '2027-01-31');

    expect(listQueueRows(store)).toMatchObject([{ tableName: 'transactions', updatedAt: 0 }]);
  });

  it('advances nextDue without a new version of the entry', () => {
    addRent(store);
    const { updatedAt } = getEntry();

    materializeRecurringEntries(store, '2027-01-31');

    expect(getEntry()).toMatchObject({ nextDue: '2027-02-28', updatedAt });
  });

  it('gives the same occurrences for any pattern of app opens, a clock set back included', async () => {
    const anyDate = fc
      .integer({ min: 0, max: 800 })
      .map((offset) => shiftDate('2027-01-28', offset));
    const anySchedule = fc.record({
      interval: fc.constantFrom(...RECURRENCE_INTERVALS),
      date: fc.oneof(anyDate, fc.constantFrom('2027-01-31', '2027-08-30', '2028-02-29')),
      endDate: fc.option(anyDate),
    });
    async function openAppOnDates(schedule: Partial<RecurringEntryInput>, openDates: string[]) {
      ({ store } = await createTestStore());
      addRent(store, schedule);
      for (const today of openDates) materializeRecurringEntries(store, today);
      return { dates: listTransactionDates(), nextDue: getEntry().nextDue };
    }

    await fc.assert(
      fc.asyncProperty(
        anySchedule,
        fc.array(anyDate, { minLength: 2 }),
        async (schedule, openDates) => {
          const expected = await openAppOnDates(schedule, [...openDates].sort().slice(-1));

          expect(await openAppOnDates(schedule, openDates)).toEqual(expected);
          expect(await openAppOnDates(schedule, [...openDates].sort())).toEqual(expected);
        },
      ),
      { seed: 20_270_131, numRuns: 60 },
    );
  });
});

describe('addRecurringEntry', () => {
  it('creates the transactions of a start date in the past at once', () => {
    addRent(store, { date: '2026-11-22' });

    expect(listTransactionDates()).toEqual(['2026-11-22', '2026-12-22', '2027-01-22']);
  });
});

describe('makeTransactionRecurring', () => {
  it('keeps the transaction as the first occurrence', () => {
    const { id } = addExpense(store, { date: '2026-12-01' });

    makeTransactionRecurring(store, id, { ...RENT, date: '2026-12-01' }, '2027-01-22');

    expect(listAllTransactions(store)).toMatchObject([
      { id, date: '2026-12-01', recurringId: getEntry().id },
      { date: '2027-01-01', recurringId: getEntry().id },
    ]);
  });
});

describe('updateRecurringEntry', () => {
  it('changes only future occurrences, even if past ones were not materialised yet', () => {
    const id = addRent(store);

    updateRecurringEntry(
      store,
      id,
      { ...RENT, amountCents: 85_000, date: '2027-02-28' },
      '2027-02-10',
    );
    materializeRecurringEntries(store, '2027-02-28');

    expect(listAmounts()).toEqual([80_000, 85_000]);
  });

  it('stays on the 31st when it is saved with 28 February as next due', () => {
    const id = addRent(store);

    updateRecurringEntry(store, id, { ...RENT, date: '2027-02-28' }, '2027-02-10');
    materializeRecurringEntries(store, '2027-03-01');

    expect(getEntry().nextDue).toBe('2027-03-31');
  });

  it('counts from a new next due date', () => {
    const id = addRent(store);

    updateRecurringEntry(store, id, { ...RENT, date: '2027-02-15' }, '2027-02-10');
    materializeRecurringEntries(store, '2027-03-31');

    expect(listTransactionDates()).toEqual(['2027-01-31', '2027-02-15', '2027-03-15']);
  });

  it('counts a new interval from the next due date', () => {
    const id = addRent(store, { date: '2027-01-01' });

    updateRecurringEntry(
      store,
      id,
      { ...RENT, interval: 'weekly', date: '2027-02-01' },
      '2027-01-22',
    );
    materializeRecurringEntries(store, '2027-02-10');

    expect(listTransactionDates()).toEqual(['2027-01-01', '2027-02-01', '2027-02-08']);
  });
});

describe('resumeRecurringEntry', () => {
  it('creates nothing for the months of a pause from February to 10 May', () => {
    const id = addRent(store, { date: '2027-02-01' });
    pauseRecurringEntry(store, id, '2027-02-10');
    materializeRecurringEntries(store, '2027-04-15');

    resumeRecurringEntry(store, id, '2027-05-10');

    expect(listTransactionDates()).toEqual(['2027-02-01']);
    expect(getEntry()).toMatchObject({ active: true, nextDue: '2027-06-01' });
  });

  it('creates the occurrence that is due on the day of resuming', () => {
    const id = addRent(store, { date: '2027-02-01' });
    pauseRecurringEntry(store, id, '2027-01-22');

    resumeRecurringEntry(store, id, '2027-05-01');

    expect(listTransactionDates()).toEqual(['2027-05-01']);
  });
});

describe('deleteRecurringEntry', () => {
  it('keeps past transactions and creates no more', () => {
    const id = addRent(store);

    deleteRecurringEntry(store, id, '2027-02-10');
    materializeRecurringEntries(store, '2027-05-01');

    expect(listTransactionDates()).toEqual(['2027-01-31']);
  });
});
