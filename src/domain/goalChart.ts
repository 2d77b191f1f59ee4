import { clampDate, countDaysBetween } from './dates';
import type { AppliedGoalEntry } from './goalEntries';
import { calculateElapsedShare, isGoalAchieved, type Goal, type GoalInput } from './goals';

const MIN_DAY_COUNT = 6;

/** `x` is the number of days since the chart's `originDate`; `y` is the goal's value. */
export interface GoalChartPoint {
  x: number;
  y: number;
}

export interface GoalChartData {
  originDate: string;
  dayCount: number;
  startPoint: GoalChartPoint;
  /** The value at the end of each date with an entry, and of today while the goal is open. */
  valuePoints: GoalChartPoint[];
  /** From start to target, or level at the target when the goal has no deadline. */
  targetPoints: GoalChartPoint[];
}

export function createGoalChartData(
  goal: Goal,
  sortedEntries: readonly AppliedGoalEntry[],
  today: string,
): GoalChartData {
  const { startDate, startValue, targetValue, deadline } = goal;
  const originDate = clampDate(startDate, undefined, sortedEntries[0]?.date ?? today);
  const createPoint = (date: string, y: number): GoalChartPoint => ({
    x: countDaysBetween(originDate, date),
    y,
  });

  const valuesByDate = new Map(sortedEntries.map((entry) => [entry.date, entry.resultingValue]));
  const isOpen = goal.status === 'active' && !isGoalAchieved(goal);
  if (isOpen && sortedEntries.every(({ date }) => date < today)) {
    valuesByDate.set(today, goal.currentValue);
  }
  const valuePoints = [...valuesByDate].map(([date, value]) => createPoint(date, value));

  const deadlinePoint = deadline === null ? null : createPoint(deadline, targetValue);
  const dayCount = Math.max(MIN_DAY_COUNT, valuePoints.at(-1)?.x ?? 0, deadlinePoint?.x ?? 0);
  const targetPoints = deadlinePoint
    ? [createPoint(startDate, startValue), deadlinePoint]
    : [0, dayCount].map((x) => ({ x, y: targetValue }));
  return { originDate, dayCount, startPoint: { x: 0, y: startValue }, valuePoints, targetPoints };
}

/** The value on `date` of the straight line from the goal's start to its target at `deadline`. */
export function calculateLineValue(goal: GoalInput, deadline: string, date: string): number {
  const elapsedShare = calculateElapsedShare(goal.startDate, deadline, date);
  return goal.startValue + (goal.targetValue - goal.startValue) * elapsedShare;
}
