import { GOAL_FRACTION_DIGITS, isGoalAchieved, type GoalInput } from './goals';
import { roundDecimal } from './numbers';
import type { SyncedRow } from './rows';

export interface GoalEntryInput {
  date: string;
  /** "absolute" replaces the goal's value; "delta" adds to it. */
  kind: 'absolute' | 'delta';
  value: number;
}

/** Entries apply in the order of `date`, then `createdAt`, then `id`. */
export interface GoalEntry extends SyncedRow, GoalEntryInput {
  goalId: string;
  createdAt: number;
}

export interface AppliedGoalEntry extends GoalEntry {
  /** The goal's value after this entry. */
  resultingValue: number;
}

function applyEntry(previousValue: number, { kind, value }: GoalEntryInput): number {
  return kind === 'absolute' ? value : roundDecimal(previousValue + value, GOAL_FRACTION_DIGITS);
}

export function calculateCurrentValue(
  startValue: number,
  sortedEntries: readonly GoalEntryInput[],
): number {
  return sortedEntries.reduce(applyEntry, startValue);
}

export function applyGoalEntries(
  startValue: number,
  sortedEntries: readonly GoalEntry[],
): AppliedGoalEntry[] {
  let resultingValue = startValue;
  return sortedEntries.map((entry) => {
    resultingValue = applyEntry(resultingValue, entry);
    return { ...entry, resultingValue };
  });
}

/** The date since which the goal has been achieved, or null if it is not achieved now. */
export function findAchievementDate(
  goal: Pick<GoalInput, 'startValue' | 'targetValue'>,
  sortedEntries: readonly AppliedGoalEntry[],
): string | null {
  const lastUnachievedIndex = sortedEntries.findLastIndex(
    ({ resultingValue }) => !isGoalAchieved({ ...goal, currentValue: resultingValue }),
  );
  return sortedEntries[lastUnachievedIndex + 1]?.date ?? null;
}

export interface EntryPreview {
  currentValue: number;
  /** True when a later absolute entry cancels the draft's effect on `currentValue`. */
  isSuperseded: boolean;
}

/** The result of saving `draft`. A draft without `createdAt` is the last entry of its date. */
export function previewGoalEntry(
  startValue: number,
  sortedEntries: readonly GoalEntry[],
  draft: GoalEntryInput & { createdAt?: number },
): EntryPreview {
  const isAfterDraft = ({ date, createdAt }: GoalEntry): boolean =>
    date === draft.date ? createdAt > (draft.createdAt ?? Infinity) : date > draft.date;
  const earlierEntries = sortedEntries.filter((entry) => !isAfterDraft(entry));
  const laterEntries = sortedEntries.filter(isAfterDraft);
  return {
    currentValue: calculateCurrentValue(startValue, [...earlierEntries, draft, ...laterEntries]),
    isSuperseded: laterEntries.some(({ kind }) => kind === 'absolute'),
  };
}
