import { groupItems } from './collections';
import { getMonth, listDates } from './dates';
import { calculateAverage, sumValues } from './numbers';
import type { Period } from './periods';

/** One metric's values in a period, rounded as displayed and in display units. */
export interface DailySeries {
  /** A date without data has no entry. */
  valuesByDate: ReadonlyMap<string, number>;
  /** True for totals such as calories, whose value for today is not final. */
  growsDuringDay: boolean;
  getTarget?: (date: string) => number;
}

export interface SeriesSummary {
  average: number | null;
  /** How many days `average` covers. */
  averagedDayCount: number;
  loggedDayCount: number;
  targetMetDayCount: number;
  highest: number | null;
  total: number | null;
}

function listAveragedValues(
  series: DailySeries,
  dates: readonly string[],
  today: string,
): number[] {
  return dates
    .filter((date) => !series.growsDuringDay || date < today)
    .flatMap((date) => series.valuesByDate.get(date) ?? []);
}

export function summarizeSeries(series: DailySeries, today: string): SeriesSummary {
  const { valuesByDate, getTarget } = series;
  const values = [...valuesByDate.values()];
  const averagedValues = listAveragedValues(series, [...valuesByDate.keys()], today);
  return {
    average: calculateAverage(averagedValues),
    averagedDayCount: averagedValues.length,
    loggedDayCount: values.length,
    targetMetDayCount: [...valuesByDate].filter(
      ([date, value]) => getTarget && value >= getTarget(date),
    ).length,
    highest: values.length > 0 ? Math.max(...values) : null,
    total: values.length > 0 ? sumValues(values) : null,
  };
}

/** One bar of a chart: a day, or a month's daily average. */
export interface Bucket {
  startDate: string;
  value: number | null;
  target: number | null;
}

export function listBuckets(series: DailySeries, period: Period, today: string): Bucket[] {
  const { valuesByDate, getTarget } = series;
  const dates = listDates(period);
  if (period.length !== '12m') {
    return dates.map((date) => ({
      startDate: date,
      value: valuesByDate.get(date) ?? null,
      target: getTarget?.(date) ?? null,
    }));
  }
  return [...groupItems(dates, getMonth)].map(([month, monthDates]) => ({
    startDate: `${month}-01`,
    value: calculateAverage(listAveragedValues(series, monthDates, today)),
    target: getTarget ? calculateAverage(monthDates.map(getTarget)) : null,
  }));
}
