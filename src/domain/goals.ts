import { countDaysBetween } from './dates';
import { clampNumber, roundDecimal } from './numbers';
import type { SyncedRow } from './rows';

export interface GoalInput {
  title: string;
  unit: string;
  startValue: number;
  targetValue: number;
  startDate: string;
  deadline: string | null;
}

export interface StoredGoal extends SyncedRow, GoalInput {
  status: 'active' | 'archived';
}

export interface Goal extends StoredGoal {
  /** Computed from the goal's entries. */
  currentValue: number;
}

export type GoalValues = Pick<Goal, 'startValue' | 'targetValue' | 'currentValue'>;

export const GOAL_FRACTION_DIGITS = 2;

const DAYS_PER_WEEK = 7;

/** 0 to 1, for a rising or a falling goal. */
export function calculateGoalProgress({
  startValue,
  targetValue,
  currentValue,
}: GoalValues): number {
  if (currentValue === targetValue) return 1;
  return clampNumber((currentValue - startValue) / (targetValue - startValue), 0, 1);
}

export function isGoalAchieved(goal: GoalValues): boolean {
  return calculateGoalProgress(goal) === 1;
}

/** The unsigned distance to the target; 0 once the goal is achieved. */
export function calculateRemainingAmount(goal: GoalValues): number {
  if (isGoalAchieved(goal)) return 0;
  return roundDecimal(Math.abs(goal.targetValue - goal.currentValue), GOAL_FRACTION_DIGITS);
}

/** Null when less than a week is left, where the rate would exceed the remaining amount. */
export function calculateWeeklyAmount(
  goal: GoalValues,
  deadline: string,
  today: string,
): number | null {
  const weekCount = countDaysBetween(today, deadline) / DAYS_PER_WEEK;
  if (weekCount < 1) return null;
  const weeklyAmount = calculateRemainingAmount(goal) / weekCount;
  // A rate that rounds to 0 would read as if nothing remained.
  return roundDecimal(weeklyAmount, GOAL_FRACTION_DIGITS) || null;
}

/** The share of the time from `startDate` to `deadline` that has passed, 0 to 1. */
export function calculateElapsedShare(startDate: string, deadline: string, today: string): number {
  if (today >= deadline) return 1;
  return Math.max(0, countDaysBetween(startDate, today) / countDaysBetween(startDate, deadline));
}
