import { and, between, count, isNull, sql } from 'drizzle-orm';

import {
  BUILT_IN_CATEGORIES,
  compareCategories,
  getBuiltInCategoryId,
  type Category,
} from '@/domain/categories';
import { getTrailingRange } from '@/domain/dates';
import type { TransactionKind } from '@/domain/transactions';
import { createRow, insertGeneratedRow, updateRow } from '@/storage/rows';
import { categories, transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

const USAGE_DAY_COUNT = 90;

export type CategoryInput = Pick<Category, 'name' | 'kind' | 'icon'>;
export type CategoryChanges = Partial<Pick<Category, 'name' | 'icon' | 'archived'>>;

/** Inserts the ones that are missing; a renamed or archived one stays as it is. */
export function insertBuiltInCategories(store: Store): void {
  // Runs on every foreground, so one query replaces a lookup for each category.
  const storedIds = new Set(listCategories(store).map(({ id }) => id));
  store.runTransaction(() => {
    for (const { key, kind, icon } of BUILT_IN_CATEGORIES) {
      const id = getBuiltInCategoryId(key);
      if (storedIds.has(id)) continue;
      insertGeneratedRow(store, categories, { id, name: null, kind, icon, archived: false });
    }
  });
}

/** In display order, archived ones included. */
export function listCategories(store: Store): Category[] {
  return store.database.select().from(categories).all().sort(compareCategories);
}

/**
 * All unarchived categories of `kind`, the most used in the 90 days through `today` first.
 * Recurring transactions do not count, because the user does not enter them.
 */
export function listMostUsedCategories(
  store: Store,
  kind: TransactionKind,
  today: string,
): Category[] {
  const { startDate, endDate } = getTrailingRange(today, USAGE_DAY_COUNT);
  // The unary plus keeps SQLite on the date index; the recurring index would cover all years.
  const isEnteredManually = isNull(sql`+${transactions.recurringId}`);
  const rows = store.database
    .select({ categoryId: transactions.categoryId, useCount: count() })
    .from(transactions)
    .where(and(between(transactions.date, startDate, endDate), isEnteredManually))
    .groupBy(transactions.categoryId)
    .all();
  const useCounts = new Map(rows.map((row) => [row.categoryId, row.useCount]));
  return listCategories(store)
    .filter((category) => category.kind === kind && !category.archived)
    .sort((a, b) => (useCounts.get(b.id) ?? 0) - (useCounts.get(a.id) ?? 0));
}

export function addCategory(store: Store, input: CategoryInput): Category {
  return createRow(store, categories, { ...input, archived: false });
}

export function updateCategory(store: Store, id: string, changes: CategoryChanges): void {
  updateRow(store, categories, id, changes);
}
