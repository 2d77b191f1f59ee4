import {
  clampDate,
  getMonth,
  getMonthRange,
  getTrailingRange,
  shiftDate,
  shiftMonth,
  type DateRange,
} from './dates';

export const PERIOD_LENGTHS = ['7d', '30d', '12m'] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

export interface Period extends DateRange {
  length: PeriodLength;
}

const DAY_COUNTS = { '7d': 7, '30d': 30 };

/** The period that ends with `anchorDate`, or with its month, and never after `today`. */
export function getPeriod(length: PeriodLength, anchorDate: string, today: string): Period {
  const endDate = clampDate(anchorDate, undefined, today);
  if (length !== '12m') return { length, ...getTrailingRange(endDate, DAY_COUNTS[length]) };
  const lastMonth = getMonth(endDate);
  return {
    length,
    startDate: getMonthRange(shiftMonth(lastMonth, -11)).startDate,
    endDate: clampDate(getMonthRange(lastMonth).endDate, undefined, today),
  };
}

/** The anchor date of the period before (−1) or after (1) `period`. */
export function getAdjacentAnchorDate({ length, endDate }: Period, direction: -1 | 1): string {
  if (length !== '12m') return shiftDate(endDate, direction * DAY_COUNTS[length]);
  return getMonthRange(shiftMonth(getMonth(endDate), direction * 12)).endDate;
}
