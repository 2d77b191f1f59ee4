import { listTransactions } from '@/storage/finance/transactions';
import { listFoodEntries } from '@/storage/nutrition/foodEntries';
import { getDayTotals } from '@/storage/nutrition/totals';
import { listWaterEntries, updateWaterEntry } from '@/storage/nutrition/waterEntries';
import { deleteRow } from '@/storage/rows';
import { foods, waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { applyWatchMessage } from './applyWatchMessage';
import { findReceipt, listRecentReceipts } from './receipts';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';
import { listQueueRows } from '../../../__tests__/support/syncedRows';
import {
  createEntry,
  encodeMessage,
  EXPENSE,
  FOOD,
  getEntryId,
  saveExpenseCategory,
  WATER,
} from '../../../__tests__/support/watch';

let store: Store;

beforeEach(async () => {
  ({ store } = await createTestStore('2027-01-22T07:00:00'));
});

const applyEntries = (...entries: unknown[]) => applyWatchMessage(store, encodeMessage(...entries));
const getWaterMl = (date = TODAY) => getDayTotals(store, date, 'ml').waterMl;
const listExpenses = () => listTransactions(store, { startDate: TODAY, endDate: TODAY });

describe('applyWatchMessage', () => {
  it("logs water with the watch's origin and time", () => {
    applyEntries(createEntry(1, { createdAt: 1_800_590_000_000 }));

    expect(listWaterEntries(store, TODAY)).toMatchObject([
      { amountMl: 250, origin: 'watch', createdAt: 1_800_590_000_000 },
    ]);
  });

  it("logs a food in the meal of the watch's time of day", () => {
    applyEntries(createEntry(1, { content: FOOD, time: '12:30' }));

    expect(listFoodEntries(store, TODAY)).toMatchObject([
      { foodName: 'Müsli', meal: 'lunch', amountG: 60, kcal: 228, proteinG: 7.5, origin: 'watch' },
    ]);
  });

  it('logs a food that has since been deleted on the phone', () => {
    deleteRow(store, foods, FOOD.food.id);

    applyEntries(createEntry(1, { content: FOOD }));

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ kcal: 228 }]);
  });

  it('logs an expense', () => {
    saveExpenseCategory(store);

    applyEntries(createEntry(1, { content: EXPENSE }));

    expect(listExpenses()).toMatchObject([
      { kind: 'expense', amountCents: 450, categoryId: EXPENSE.categoryId, origin: 'watch' },
    ]);
  });

  it('logs an expense whose category has since been archived', () => {
    saveExpenseCategory(store, { archived: true });

    applyEntries(createEntry(1, { content: EXPENSE }));

    expect(listExpenses()).toHaveLength(1);
  });

  it('rejects an expense in an unknown category', () => {
    applyEntries(createEntry(1, { content: EXPENSE }));

    expect(listExpenses()).toEqual([]);
    expect(findReceipt(store, getEntryId(1))?.status).toBe('rejected');
  });

  it('queues an entry for the backup', () => {
    applyEntries(createEntry(1));

    expect(listQueueRows(store)).toMatchObject([
      { tableName: 'water_entries', rowId: getEntryId(1), op: 'upsert' },
    ]);
  });

  it('counts 250 ml with the ids a, b, a as 500 ml', () => {
    for (const sequence of [1, 2, 1]) applyEntries(createEntry(sequence));

    expect(getWaterMl()).toBe(500);
  });

  it('keeps a deleted entry deleted when the watch resends it', () => {
    applyEntries(createEntry(1));
    deleteRow(store, waterEntries, getEntryId(1));

    applyEntries(createEntry(1));

    expect(getWaterMl()).toBe(0);
  });

  it('keeps an edit when the watch resends the entry', () => {
    applyEntries(createEntry(1));
    updateWaterEntry(store, getEntryId(1), { date: TODAY, amountMl: 300 });

    applyEntries(createEntry(1));

    expect(getWaterMl()).toBe(300);
  });

  it('counts an entry from 23:55 that arrives at 07:00 for the earlier day', () => {
    const createdAt = Date.parse('2027-01-21T23:55:00');

    applyEntries(createEntry(1, { date: '2027-01-21', time: '23:55', createdAt }));

    expect([getWaterMl('2027-01-21'), getWaterMl('2027-01-22')]).toEqual([250, 0]);
  });

  it('rejects an invalid entry and applies the next', () => {
    applyEntries(createEntry(1, { content: { ...WATER, amountMl: 4200 } }), createEntry(2));

    expect(findReceipt(store, getEntryId(1))?.status).toBe('rejected');
    expect(getWaterMl()).toBe(250);
  });

  it('stores neither entries nor receipts when a later write of the message fails', () => {
    store.database.run('drop table food_entries');

    expect(() => applyEntries(createEntry(1), createEntry(2, { content: FOOD }))).toThrow();

    expect(listWaterEntries(store, TODAY)).toEqual([]);
    expect(listRecentReceipts(store)).toEqual([]);
  });

  it('acknowledges a resent entry again after 100 newer ones', () => {
    applyEntries(...Array.from({ length: 101 }, (_, index) => createEntry(index + 1)));

    applyEntries(createEntry(1));

    expect(listRecentReceipts(store)).toContainEqual({ id: getEntryId(1), status: 'applied' });
  });
});
