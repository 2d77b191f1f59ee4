import { shiftDate, toInstant, toLocalDate, type Interval } from '@/domain/dates';

const RECENT_DAY_COUNT = 30;
const HISTORY_DAY_COUNT = 366;

/** The local midnight that starts the day `dayOffset` days from `instant`. */
function getMidnight(instant: number, dayOffset: number): number {
  return toInstant(shiftDate(toLocalDate(instant), dayOffset));
}

/** At least 30 days. It starts the day before `lastReadAt`, when that day's night began. */
export function getRecentInterval(now: number, lastReadAt: number | null): Interval {
  return {
    start: Math.min(getMidnight(now, -RECENT_DAY_COUNT), getMidnight(lastReadAt ?? now, -1)),
    end: getMidnight(now, 1),
  };
}

/** The rest of the last 12 months. */
export function getHistoryInterval(now: number): Interval {
  return { start: getMidnight(now, -HISTORY_DAY_COUNT), end: getMidnight(now, -RECENT_DAY_COUNT) };
}

/** One more day on each side, so that a night across either end is read whole. */
export function extendInterval({ start, end }: Interval): Interval {
  return { start: getMidnight(start, -1), end: getMidnight(end, 1) };
}
