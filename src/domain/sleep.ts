import { MINUTE_MS, toLocalDate, type Interval } from './dates';
import { sumValues } from './numbers';

const MAX_GAP_MS = 90 * MINUTE_MS;

/** A night or a nap, from falling asleep to waking. */
export interface SleepPeriod extends Interval {
  /** Ascending, without overlaps. */
  asleepIntervals: Interval[];
}

/** Trims the overlaps from `intervals`, and joins those that are at most 90 minutes apart. */
export function listSleepPeriods(intervals: readonly Interval[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  const sortedIntervals = intervals
    .filter(({ start, end }) => end > start)
    .sort((a, b) => a.start - b.start);

  for (const { start, end } of sortedIntervals) {
    const period = periods.at(-1);
    if (!period || start - period.end > MAX_GAP_MS) {
      periods.push({ start, end, asleepIntervals: [{ start, end }] });
    } else if (end > period.end) {
      period.asleepIntervals.push({ start: Math.max(start, period.end), end });
      period.end = end;
    }
  }
  return periods;
}

/** Each period counts, without its gaps, on the local date on which it ends. */
export function calculateSleepMinutesByDate(intervals: Interval[]): Map<string, number> {
  const minutesByDate = new Map<string, number>();
  for (const period of listSleepPeriods(intervals)) {
    const date = toLocalDate(period.end);
    const asleepMs = sumValues(period.asleepIntervals.map(({ start, end }) => end - start));
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + Math.round(asleepMs / MINUTE_MS));
  }
  return minutesByDate;
}
