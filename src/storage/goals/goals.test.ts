import type { GoalEntryInput } from '@/domain/goalEntries';
import { goalEntries } from '@/storage/schema';

import { addGoalEntry, listGoalEntries } from './goalEntries';
import { addGoal, deleteGoalWithEntries, findGoal, updateGoal } from './goals';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { WEIGHT_GOAL } from '../../../__tests__/support/goals';

async function createStoredGoal() {
  const { store, setTime } = await createTestStore();
  const goal = addGoal(store, WEIGHT_GOAL);
  return {
    store,
    setTime,
    goal,
    addEntry: (date: string, kind: GoalEntryInput['kind'], value: number) =>
      addGoalEntry(store, goal.id, { date, kind, value }),
    getCurrentValue: () => findGoal(store, goal.id)?.currentValue,
  };
}

it('starts a goal at its start value', async () => {
  const { getCurrentValue } = await createStoredGoal();

  expect(getCurrentValue()).toBe(82);
});

it('applies only the deltas that follow the last absolute entry', async () => {
  const { addEntry, getCurrentValue } = await createStoredGoal();

  addEntry('2027-01-10', 'delta', -1);
  addEntry('2027-01-10', 'absolute', 80);
  addEntry('2027-01-10', 'delta', -0.5);
  addEntry('2027-01-09', 'delta', -3);

  expect(getCurrentValue()).toBe(79.5);
});

it('keeps the current value when a value is set for an earlier date', async () => {
  const { addEntry, getCurrentValue } = await createStoredGoal();
  addEntry('2027-01-20', 'absolute', 78);

  addEntry('2027-01-10', 'absolute', 80);

  expect(getCurrentValue()).toBe(78);
});

it('applies the entries of one date in order after the clock was set back', async () => {
  const { addEntry, getCurrentValue, setTime } = await createStoredGoal();
  addEntry('2027-01-22', 'absolute', 80);
  setTime('2027-01-22T09:00:00');

  addEntry('2027-01-22', 'absolute', 79);

  expect(getCurrentValue()).toBe(79);
});

it('applies deltas to a changed start value', async () => {
  const { store, goal, addEntry, getCurrentValue } = await createStoredGoal();
  addEntry('2027-01-10', 'delta', -1);

  updateGoal(store, goal.id, { ...WEIGHT_GOAL, startValue: 85 });

  expect(getCurrentValue()).toBe(84);
});

it('lists the value after each entry in date order', async () => {
  const { store, goal, addEntry } = await createStoredGoal();
  addEntry('2027-01-20', 'delta', -0.4);
  addEntry('2027-01-10', 'absolute', 80);

  const values = listGoalEntries(store, goal).map((entry) => entry.resultingValue);

  expect(values).toEqual([80, 79.6]);
});

it('deletes the entries with their goal', async () => {
  const { store, goal, addEntry } = await createStoredGoal();
  addEntry('2027-01-10', 'absolute', 80);

  deleteGoalWithEntries(store, goal.id);

  expect(store.database.select().from(goalEntries).all()).toEqual([]);
});
