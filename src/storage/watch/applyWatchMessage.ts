import { getMealForTime } from '@/domain/nutrition';
import type { QuickEntry, Receipt } from '@/domain/watch/messages';
import { parseWatchMessage } from '@/domain/watch/parseWatchMessage';
import { saveFoodEntry } from '@/storage/nutrition/foodEntries';
import { findRow, saveRow } from '@/storage/rows';
import { categories, transactions, waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { findReceipt, saveReceipt } from './receipts';

function applyEntry(store: Store, entry: QuickEntry): Receipt['status'] {
  const { id, date, time, createdAt, content } = entry;
  const fields = { id, date, createdAt, origin: 'watch' } as const;
  switch (content.kind) {
    case 'water':
      saveRow(store, waterEntries, { ...fields, amountMl: content.amountMl });
      return 'applied';
    case 'food': {
      // The values that the watch showed count, even if the food has since been changed or deleted.
      const { food } = content;
      saveFoodEntry(store, food, { ...fields, meal: getMealForTime(time), amountG: food.amountG });
      return 'applied';
    }
    case 'expense': {
      const { kind, amountCents, categoryId } = content;
      if (findRow(store, categories, categoryId)?.kind !== kind) return 'rejected';
      const payment = { kind, amountCents, categoryId, note: null };
      saveRow(store, transactions, { ...fields, ...payment, recurringId: null });
      return 'applied';
    }
  }
}

/** Commits the entries and their receipts together. An entry with a receipt is not applied again. */
export function applyWatchMessage(store: Store, json: string): void {
  const { validEntries, invalidEntryIds } = parseWatchMessage(json);
  store.runTransaction(() => {
    for (const entry of validEntries) {
      const { id } = entry;
      saveReceipt(store, findReceipt(store, id) ?? { id, status: applyEntry(store, entry) });
    }
    for (const id of invalidEntryIds) {
      saveReceipt(store, findReceipt(store, id) ?? { id, status: 'rejected' });
    }
  });
}
