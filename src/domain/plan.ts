import { number, object, string, type ObjectSchema } from 'yup';

import { clampNumber } from './numbers';
import type { SyncedRow } from './rows';
import { titleSchema } from './validation';

export interface PlanItemInput {
  date: string;
  title: string;
  startTime: string | null;
  durationMin: number | null;
}

export interface PlanItem extends SyncedRow, PlanItemInput {
  done: boolean;
  sortIndex: number;
}

export type TimedPlanItem = PlanItem & { startTime: string };

export interface PlanHighlight {
  itemId: string;
  kind: 'current' | 'next';
}

/** Gaps let a move change one row, so that it cannot overwrite another phone's edits to the rest. */
export const SORT_INDEX_GAP = 1024;

const MINUTES_PER_DAY = 24 * 60;

export const planItemSchema: ObjectSchema<PlanItemInput> = object({
  date: string().defined(),
  title: titleSchema,
  startTime: string().nullable().defined(),
  durationMin: number().nullable().defined(),
});

export function hasStartTime(item: PlanItem): item is TimedPlanItem {
  return item.startTime !== null;
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps at midnight. */
export function calculateEndTime(startTime: string, durationMin: number): string {
  const minuteOfDay = (toMinuteOfDay(startTime) + durationMin) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getNextFullHour(time: string): string {
  return calculateEndTime(time, 60 - (toMinuteOfDay(time) % 60));
}

/** An `endTime` before `startTime` is on the next day. Equal times give null. */
export function calculateDurationMin(startTime: string, endTime: string): number | null {
  if (startTime === endTime) return null;
  return (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The open item in progress at `time` that started last, or else the next one to start. */
export function findPlanHighlight(items: readonly PlanItem[], time: string): PlanHighlight | null {
  const hasEnded = ({ startTime, durationMin }: TimedPlanItem): boolean =>
    toMinuteOfDay(startTime) + (durationMin ?? 1) <= toMinuteOfDay(time);
  const pendingItems = items
    .filter(hasStartTime)
    .filter((item) => !item.done && !hasEnded(item))
    .sort((a, b) => toMinuteOfDay(a.startTime) - toMinuteOfDay(b.startTime));
  const currentItem = pendingItems.findLast(({ startTime }) => startTime <= time);
  if (currentItem) return { itemId: currentItem.id, kind: 'current' };
  const [nextItem] = pendingItems;
  return nextItem ? { itemId: nextItem.id, kind: 'next' } : null;
}

/**
 * The index nearest to `currentIndex` that keeps an item at `startTime` in time order. A new timed
 * item follows the earlier timed items, and a new untimed item goes last.
 */
export function findInsertionIndex(
  items: readonly PlanItem[],
  startTime: string | null,
  currentIndex?: number,
): number {
  if (startTime === null) return currentIndex ?? items.length;
  const times = items.map((item) => item.startTime);
  const minIndex = times.findLastIndex((time) => time !== null && time <= startTime) + 1;
  const firstLaterIndex = times.findIndex((time) => time !== null && time > startTime);
  const maxIndex = firstLaterIndex === -1 ? items.length : firstLaterIndex;
  return clampNumber(currentIndex ?? minIndex, minIndex, maxIndex);
}

/** A `sortIndex` for an item inserted at `index`, or null when its neighbours leave no gap. */
export function findFreeSortIndex(items: readonly PlanItem[], index: number): number | null {
  const previous = items[index - 1]?.sortIndex;
  const next = items[index]?.sortIndex;
  if (next === undefined) return (previous ?? 0) + SORT_INDEX_GAP;
  if (previous === undefined) return next - SORT_INDEX_GAP;
  return next - previous > 1 ? Math.floor((previous + next) / 2) : null;
}
