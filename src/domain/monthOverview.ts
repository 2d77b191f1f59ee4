import { clampDate, getMonth, getMonthRange, listDates } from './dates';
import { sumValues } from './numbers';
import { listDueDates, type RecurringEntry } from './recurrence';

export interface MonthTotals {
  month: string;
  transactionCount: number;
  incomeCents: number;
  expenseCents: number;
}

export interface CategoryShare {
  categoryId: string;
  amountCents: number;
  /** A whole number. The shares of a month add up to exactly 100. */
  percent: number;
}

export interface MonthOverview extends MonthTotals {
  stillDueCents: number;
  cumulativeCents: number[];
  previousCumulativeCents: number[];
  categoryShares: CategoryShare[];
  /** The 12 months that end with this one, oldest first. */
  trend: MonthTotals[];
}

/** A route's `month` parameter as `YYYY-MM`, or null if it is not a month from 1900 to 2999. */
export function parseMonth(parameter: unknown): string | null {
  const isMonth = typeof parameter === 'string' && /^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(parameter);
  return isMonth ? parameter : null;
}

/** Empty for the current month, so that a screen follows the calendar into the next one. */
export function toMonthParameter(month: string, today: string): string {
  return month === getMonth(today) ? '' : month;
}

/** The largest first. Rounds by the largest remainder method. */
export function calculateCategoryShares(
  centsByCategory: ReadonlyMap<string, number>,
): CategoryShare[] {
  const totalCents = sumValues([...centsByCategory.values()]);
  const shares = [...centsByCategory]
    .map(([categoryId, amountCents]) => ({
      categoryId,
      amountCents,
      percent: Math.floor((amountCents * 100) / totalCents),
    }))
    .sort((a, b) => b.amountCents - a.amountCents);

  const getRemainder = (share: CategoryShare): number => (share.amountCents * 100) % totalCents;
  const missingPercent = 100 - sumValues(shares.map((share) => share.percent));
  const sharesByRemainder = [...shares].sort((a, b) => getRemainder(b) - getRemainder(a));
  for (const share of sharesByRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares;
}

/**
 * The running total at the end of each day of `month`; index 0 is the 1st. In the current month
 * it stops at `today`, or at the last expense that is dated later.
 */
export function accumulateExpenses(
  centsByDate: ReadonlyMap<string, number>,
  month: string,
  today: string,
): number[] {
  const dates = listDates(getMonthRange(month));
  const dayCount =
    month === getMonth(today)
      ? dates.findLastIndex((date) => date === today || centsByDate.has(date)) + 1
      : dates.length;
  let totalCents = 0;
  return dates.slice(0, dayCount).map((date) => {
    totalCents += centsByDate.get(date) ?? 0;
    return totalCents;
  });
}

/** Both months' expenses through `day`. The month's last day compares the two whole months. */
export function compareSpendingOnDay(
  overview: Pick<MonthOverview, 'month' | 'cumulativeCents' | 'previousCumulativeCents'>,
  day: number,
): { cents: number; previousCents: number; isMonthEnd: boolean } {
  const { month, cumulativeCents, previousCumulativeCents } = overview;
  const isMonthEnd = day === listDates(getMonthRange(month)).length;
  const previousDays = isMonthEnd ? previousCumulativeCents : previousCumulativeCents.slice(0, day);
  return {
    cents: cumulativeCents[day - 1] ?? 0,
    previousCents: previousDays.at(-1) ?? 0,
    isMonthEnd,
  };
}

/** The recurring expenses in `month` that have not been materialised yet. */
export function calculateStillDueCents(entries: readonly RecurringEntry[], month: string): number {
  const { startDate, endDate } = getMonthRange(month);
  return sumValues(
    entries
      .filter((entry) => entry.active && entry.kind === 'expense')
      .map((entry) => {
        const nextDue = clampDate(entry.nextDue, startDate);
        return entry.amountCents * listDueDates({ ...entry, nextDue }, endDate).length;
      }),
  );
}
