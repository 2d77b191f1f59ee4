import { eq, isNull, or } from 'drizzle-orm';

import {
  selectBudgetsWithKey,
  selectEffectiveBudgets,
  type Budget,
  type BudgetKey,
  type BudgetScope,
  type BudgetUsage,
} from '@/domain/budgets';
import { getMonthRange } from '@/domain/dates';
import { createRow, deleteRow, updateRow } from '@/storage/rows';
import { budgets } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { listCategories } from './categories';
import { sumExpensesBy } from './totals';

export interface BudgetInput {
  categoryId: string;
  limitCents: number;
  scope: BudgetScope;
}

/** The budgets for `month` and for every month, overridden ones and duplicates included. */
export function listBudgets(store: Store, month: string | null): Budget[] {
  const isForMonth = month === null ? undefined : eq(budgets.month, month);
  return store.database
    .select()
    .from(budgets)
    .where(or(isNull(budgets.month), isForMonth))
    .all();
}

function listBudgetsWithKey(store: Store, key: BudgetKey): Budget[] {
  return selectBudgetsWithKey(listBudgets(store, key.month), key);
}

/** The fullest first. An archived category's budget is listed only in months with expenses in it. */
export function listBudgetUsage(store: Store, month: string): BudgetUsage[] {
  const centsByCategory = sumExpensesBy(store, 'categoryId', getMonthRange(month));
  const archivedIds = listCategories(store)
    .filter((category) => category.archived)
    .map((category) => category.id);
  const getShare = (usage: BudgetUsage): number => usage.spentCents / usage.limitCents;
  return selectEffectiveBudgets(listBudgets(store, month), month)
    .map((budget) => ({ ...budget, spentCents: centsByCategory.get(budget.categoryId) ?? 0 }))
    .filter((usage) => usage.spentCents > 0 || !archivedIds.includes(usage.categoryId))
    .sort((a, b) => getShare(b) - getShare(a) || b.limitCents - a.limitCents);
}

/** Deletes duplicates too, so that an older one does not take over. */
export function deleteBudget(store: Store, key: BudgetKey): void {
  store.runTransaction(() => {
    for (const { id } of listBudgetsWithKey(store, key)) deleteRow(store, budgets, id);
  });
}

/** Makes `input` the budget that counts in `month`: one for every month removes that month's own. */
export function saveBudget(store: Store, input: BudgetInput, month: string): void {
  const { categoryId, limitCents, scope } = input;
  const key = { categoryId, month: scope === 'everyMonth' ? null : month };
  store.runTransaction(() => {
    if (scope === 'everyMonth') deleteBudget(store, { categoryId, month });
    const [storedBudget] = listBudgetsWithKey(store, key);
    if (storedBudget) updateRow(store, budgets, storedBudget.id, { limitCents });
    else createRow(store, budgets, { ...key, limitCents });
  });
}
