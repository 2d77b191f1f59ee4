import { MINUTE_MS, toLocalDate, type Interval } from './dates';

const MAX_GAP_MS = 90 * MINUTE_MS;

/** A night or a nap, from falling asleep to waking. */
export interface SleepPeriod extends Interval {
  /** The local date of `end`. */
  date: string;
  /** Excludes the gaps within the period. */
  minutes: number;
}

/** Counts overlapping `intervals` once, and joins those that are at most 90 minutes apart. */
export function listSleepPeriods(intervals: readonly Interval[]): SleepPeriod[] {
  const periods: (Interval & { asleepMs: number })[] = [];
  const sortedIntervals = intervals
    .filter(({ start, end }) => end > start)
    .sort((a, b) => a.start - b.start);

  for (const { start, end } of sortedIntervals) {
    const period = periods.at(-1);
    if (!period || start - period.end > MAX_GAP_MS) {
      periods.push({ start, end, asleepMs: end - start });
    } else if (end > period.end) {
      period.asleepMs += end - Math.max(start, period.end);
      period.end = end;
    }
  }

  return periods.map(({ start, end, asleepMs }) => ({
    start,
    end,
    date: toLocalDate(end),
    minutes: Math.round(asleepMs / MINUTE_MS),
  }));
}

export function calculateSleepMinutesByDate(intervals: Interval[]): Map<string, number> {
  const minutesByDate = new Map<string, number>();
  for (const { date, minutes } of listSleepPeriods(intervals)) {
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
  }
  return minutesByDate;
}
