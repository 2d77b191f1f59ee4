import { and, eq, gte, sql } from 'drizzle-orm';

import {
  findFreeSortIndex,
  findInsertionIndex,
  SORT_INDEX_GAP,
  type PlanItem,
  type PlanItemInput,
} from '@/domain/plan';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { createRow, findRow, updateRow } from '@/storage/rows';
import { planItems } from '@/storage/schema';
import type { Store } from '@/storage/store';

const getDayQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(planItems)
    .where(eq(planItems.date, sql.placeholder('date')))
    // Two offline phones can assign the same sortIndex; the id gives both the same order.
    .orderBy(planItems.sortIndex, planItems.id)
    .prepare(),
);

export function listPlanItems(store: Store, date: string): PlanItem[] {
  return getDayQuery(store).all({ date });
}

export function listOpenPlanItems(store: Store, startDate: string): PlanItem[] {
  return store.database
    .select()
    .from(planItems)
    .where(and(gte(planItems.date, startDate), eq(planItems.done, false)))
    .all();
}

/** Returns the `sortIndex` for `index`, and renumbers `otherItems` only if no value is free. */
function allocateSortIndex(store: Store, otherItems: readonly PlanItem[], index: number): number {
  const freeSortIndex = findFreeSortIndex(otherItems, index);
  if (freeSortIndex !== null) return freeSortIndex;
  otherItems.forEach(({ id }, oldIndex) => {
    const newIndex = oldIndex < index ? oldIndex : oldIndex + 1;
    updateRow(store, planItems, id, { sortIndex: newIndex * SORT_INDEX_GAP });
  });
  return index * SORT_INDEX_GAP;
}

export function addPlanItem(store: Store, input: PlanItemInput): PlanItem {
  const items = listPlanItems(store, input.date);
  const sortIndex = allocateSortIndex(store, items, findInsertionIndex(items, input.startTime));
  return createRow(store, planItems, { ...input, done: false, sortIndex });
}

/** A changed `date` or `startTime` also sorts the item among that date's timed items. */
export function updatePlanItem(store: Store, id: string, input: PlanItemInput): void {
  const items = listPlanItems(store, input.date);
  const itemOnDate = items.find((item) => item.id === id);
  if (itemOnDate?.startTime === input.startTime) {
    updateRow(store, planItems, id, input);
    return;
  }
  const otherItems = items.filter((item) => item !== itemOnDate);
  const currentIndex = itemOnDate && items.indexOf(itemOnDate);
  const index = findInsertionIndex(otherItems, input.startTime, currentIndex);
  const sortIndex = allocateSortIndex(store, otherItems, index);
  updateRow(store, planItems, id, { ...input, sortIndex });
}

export function movePlanItem(store: Store, id: string, toIndex: number): void {
  const movedItem = findRow(store, planItems, id);
  if (!movedItem) return;
  const otherItems = listPlanItems(store, movedItem.date).filter((item) => item.id !== id);
  const sortIndex = allocateSortIndex(store, otherItems, Math.min(toIndex, otherItems.length));
  updateRow(store, planItems, id, { sortIndex });
}

export function setPlanItemDone(store: Store, id: string, done: boolean): void {
  updateRow(store, planItems, id, { done });
}
