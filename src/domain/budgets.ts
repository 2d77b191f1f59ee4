import { object, string, type ObjectSchema } from 'yup';

import { countDaysBetween, getMonth, getMonthRange } from './dates';
import { createMoneySchema, getMinorUnitCents, type MoneyProfile } from './money';
import { sumValues } from './numbers';
import type { SyncedRow } from './rows';
import { createMessage } from './validation';

const WARNING_PERCENT = 80;

export interface Budget extends SyncedRow {
  categoryId: string;
  /** Null for every month. */
  month: string | null;
  limitCents: number;
}

export type BudgetKey = Pick<Budget, 'categoryId' | 'month'>;

export interface BudgetAmounts {
  spentCents: number;
  limitCents: number;
}

/** A budget with the expenses of its category in one month. */
export type BudgetUsage = Budget & BudgetAmounts;

export type BudgetLevel = 'normal' | 'warning' | 'exceeded';

export function getBudgetLevel(spentCents: number, limitCents: number): BudgetLevel {
  if (spentCents > limitCents) return 'exceeded';
  return spentCents * 100 >= limitCents * WARNING_PERCENT ? 'warning' : 'normal';
}

/** The nearest whole percentage, but never rounded up to 80 or 100, which would contradict the bar. */
export function calculateBudgetPercent({ spentCents, limitCents }: BudgetAmounts): number {
  const percent = (spentCents * 100) / limitCents;
  const isNearThreshold = [WARNING_PERCENT, 100].includes(Math.round(percent));
  return isNearThreshold ? Math.floor(percent) : Math.round(percent);
}

export function sumBudgetAmounts(usages: readonly BudgetAmounts[]): BudgetAmounts {
  return {
    spentCents: sumValues(usages.map((usage) => usage.spentCents)),
    limitCents: sumValues(usages.map((usage) => usage.limitCents)),
  };
}

/** Ascending: every month before one month, then older before newer. The id settles a tie. */
function comparePrecedence(a: Budget, b: Budget): number {
  const scopeOrder = Number(a.month !== null) - Number(b.month !== null);
  return scopeOrder || a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1);
}

/** For each category, the one budget that counts in `month`. */
export function selectEffectiveBudgets(budgets: readonly Budget[], month: string): Budget[] {
  const candidates = budgets
    .filter((budget) => budget.month === null || budget.month === month)
    .sort(comparePrecedence);
  return [...new Map(candidates.map((budget) => [budget.categoryId, budget])).values()];
}

/** The one that counts first. There are several when two devices created one before they synced. */
export function selectBudgetsWithKey(budgets: readonly Budget[], key: BudgetKey): Budget[] {
  return budgets
    .filter(({ categoryId, month }) => categoryId === key.categoryId && month === key.month)
    .sort((a, b) => comparePrecedence(b, a));
}

/** The share of the month that has elapsed by the end of `today`, 0 to 1. */
export function calculateElapsedMonthShare(today: string): number {
  const { startDate, endDate } = getMonthRange(getMonth(today));
  return (countDaysBetween(startDate, today) + 1) / (countDaysBetween(startDate, endDate) + 1);
}

/** Spreads what is left over the month's remaining days, `today` included, rounding down. */
export function calculateDailyAllowanceCents(
  { spentCents, limitCents }: BudgetAmounts,
  today: string,
  currency: string,
): number {
  const stepCents = getMinorUnitCents(currency);
  const dayCount = countDaysBetween(today, getMonthRange(getMonth(today)).endDate) + 1;
  return Math.floor(Math.max(0, limitCents - spentCents) / dayCount / stepCents) * stepCents;
}

export const BUDGET_SCOPES = ['everyMonth', 'singleMonth'] as const;
export type BudgetScope = (typeof BUDGET_SCOPES)[number];

export function createBudgetSchema(
  profile: MoneyProfile,
  storedCents?: number,
): ObjectSchema<{ limit: number; categoryId: string; scope: BudgetScope }> {
  return object({
    limit: createMoneySchema(profile, storedCents),
    categoryId: string().required(createMessage('finance.validation.categoryRequired')),
    scope: string().oneOf(BUDGET_SCOPES).defined(),
  });
}
