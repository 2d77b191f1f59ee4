import { groupItems } from '@/domain/collections';
import { toLocalDate, toLocalTime, type Interval } from '@/domain/dates';

import { sumSamples, type SampleFields } from './samples';

export interface SleepDay {
  date: string;
  /** Includes naps. */
  minutes: number;
  periods: Interval[];
  /** The longest period, which gives the day's bedtime and wake time. */
  mainPeriod: Interval;
}

export function listSleepDays(samples: readonly SampleFields[]): SleepDay[] {
  return [...groupItems(samples, (sample) => sample.date)].map(([date, periods]) => ({
    date,
    periods,
    minutes: sumSamples(periods),
    mainPeriod: periods.reduce((longest, next) => (next.value > longest.value ? next : longest)),
  }));
}

/** The median bedtime (`start`) or wake time (`end`) as `HH:mm`. One unusual night does not move it. */
export function findMedianSleepTime(
  days: readonly SleepDay[],
  boundary: keyof Interval,
): string | null {
  const previousDayTimes: string[] = [];
  const sameDayTimes: string[] = [];
  for (const { date, mainPeriod } of days) {
    const instant = mainPeriod[boundary];
    const times = toLocalDate(instant) < date ? previousDayTimes : sameDayTimes;
    times.push(toLocalTime(instant));
  }
  const sortedTimes = [...previousDayTimes.sort(), ...sameDayTimes.sort()];
  return sortedTimes[Math.floor(sortedTimes.length / 2)] ?? null;
}
