import type { TFunction } from 'i18next';

import {
  calculateGoalProgress,
  calculateRemainingAmount,
  calculateWeeklyAmount,
  GOAL_FRACTION_DIGITS,
  isGoalAchieved,
  type Goal,
} from '@/domain/goals';
import { roundDecimal } from '@/domain/numbers';
import type { Language } from '@/domain/profile';

import type { DateFormatter } from './dates';
import { addPlusSign, type NumberFormatter } from './numbers';

const CURRENCY_SYMBOLS = ['€', '$', '£', '¥'];
/** A symbol such as "kg" stays on the line of its number; a longer unit may wrap. */
const MAX_SYMBOL_LENGTH = 4;
const NO_BREAK_SPACE = '\u00a0';
const MAX_UNACHIEVED_PROGRESS = 0.99;

export interface GoalFormatter {
  /** True for a currency symbol in English, which precedes the number. */
  isPrefixUnit: (unit: string) => boolean;
  formatValue: (value: number, unit: string) => string;
  /** As `formatValue`, with a plus sign for a positive `change`. */
  formatChange: (change: number, unit: string) => string;
  /** Never rounds up to 100% before the goal is achieved. */
  formatProgress: (goal: Goal) => string;
  /** "€3,200 of €5,000" */
  describeValues: (goal: Goal) => string;
  /** "€79.25 a week until 30 Jun" */
  describeStatus: (goal: Goal) => string;
}

interface Options {
  formatter: NumberFormatter & DateFormatter;
  language: Language;
  today: string;
  t: TFunction;
}

export function createGoalFormatter({ formatter, language, today, t }: Options): GoalFormatter {
  const { formatNumber, formatFixed, formatPercent, formatDate } = formatter;

  function isPrefixUnit(unit: string): boolean {
    return language === 'en' && CURRENCY_SYMBOLS.includes(unit);
  }

  function formatValue(value: number, unit: string): string {
    const roundedValue = roundDecimal(value, GOAL_FRACTION_DIGITS);
    const hasCents = CURRENCY_SYMBOLS.includes(unit) && !Number.isInteger(roundedValue);
    const formatDigits = hasCents ? formatFixed : formatNumber;
    const digits = formatDigits(Math.abs(roundedValue), GOAL_FRACTION_DIGITS);
    const sign = roundedValue < 0 ? '−' : '';
    if (unit === '' || isPrefixUnit(unit)) return sign + unit + digits;
    const separator = unit.length <= MAX_SYMBOL_LENGTH ? NO_BREAK_SPACE : ' ';
    return sign + digits + separator + unit;
  }

  function describeValues({ startValue, currentValue, targetValue, unit }: Goal): string {
    const countsUpFromZero = startValue === 0 && targetValue > 0;
    return t(countsUpFromZero ? 'goals.valueOfTarget' : 'goals.valueInRange', {
      start: formatValue(startValue, isPrefixUnit(unit) ? unit : ''),
      current: formatValue(currentValue, unit),
      target: formatValue(targetValue, unit),
    });
  }

  function describeStatus(goal: Goal): string {
    const { deadline, unit } = goal;
    if (isGoalAchieved(goal)) return t('goals.status.achieved');
    if (deadline === null) return t('goals.status.noDeadline');

    const date = formatDate(deadline, 'short');
    if (deadline < today) return t('goals.status.overdue', { date });

    const weeklyAmount = calculateWeeklyAmount(goal, deadline, today);
    const amount = formatValue(weeklyAmount ?? calculateRemainingAmount(goal), unit);
    if (weeklyAmount !== null) return t('goals.status.weeklyAmount', { amount, date });
    if (deadline === today) return t('goals.status.dueToday', { amount });
    return t('goals.status.dueSoon', { amount, date });
  }

  return {
    isPrefixUnit,
    formatValue,
    describeValues,
    describeStatus,
    formatChange: (change, unit) => addPlusSign(change, formatValue(change, unit)),
    formatProgress: (goal) => {
      const maxProgress = isGoalAchieved(goal) ? 1 : MAX_UNACHIEVED_PROGRESS;
      return formatPercent(Math.min(calculateGoalProgress(goal), maxProgress));
    },
  };
}
