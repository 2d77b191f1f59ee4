import type { GoalEntry, GoalEntryInput } from '@/domain/goalEntries';
import type { Goal, GoalInput } from '@/domain/goals';

export const SAVINGS_GOAL: GoalInput = {
  title: 'Emergency fund',
  unit: '€',
  startValue: 0,
  targetValue: 5000,
  startDate: '2027-01-01',
  deadline: '2027-06-30',
};

export const WEIGHT_GOAL: GoalInput = {
  title: 'Reach 75 kg',
  unit: 'kg',
  startValue: 82,
  targetValue: 75,
  startDate: '2027-01-01',
  deadline: null,
};

export function createGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    ...SAVINGS_GOAL,
    id: 'goal',
    updatedAt: 0,
    status: 'active',
    currentValue: 3200,
    ...overrides,
  };
}

/** Each entry's `createdAt` is its index. */
export function createEntries(
  ...inputs: [date: string, kind: GoalEntryInput['kind'], value: number][]
): GoalEntry[] {
  return inputs.map(([date, kind, value], index) => ({
    id: `entry-${index}`,
    updatedAt: 0,
    goalId: 'goal',
    createdAt: index,
    date,
    kind,
    value,
  }));
}
