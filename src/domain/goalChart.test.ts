import { calculateLineValue, createGoalChartData } from './goalChart';
import { applyGoalEntries } from './goalEntries';
import { createEntries, createGoal } from '../../__tests__/support/goals';

const TODAY = '2027-01-22';
const ENTRIES = applyGoalEntries(
  0,
  createEntries(['2027-01-11', 'delta', 3000], ['2027-01-11', 'delta', 200]),
);

it('plots the last value of each date and continues it to today', () => {
  expect(createGoalChartData(createGoal(), ENTRIES, TODAY).valuePoints).toEqual([
    { x: 10, y: 3200 },
    { x: 21, y: 3200 },
  ]);
});

it('ends the values of an achieved goal at its last entry', () => {
  const goal = createGoal({ targetValue: 3200 });

  expect(createGoalChartData(goal, ENTRIES, TODAY).valuePoints).toEqual([{ x: 10, y: 3200 }]);
});

it('draws the line from the start to the target at the deadline', () => {
  expect(createGoalChartData(createGoal(), ENTRIES, TODAY).targetPoints).toEqual([
    { x: 0, y: 0 },
    { x: 180, y: 5000 },
  ]);
});

it('draws a level target line without a deadline', () => {
  expect(createGoalChartData(createGoal({ deadline: null }), ENTRIES, TODAY).targetPoints).toEqual([
    { x: 0, y: 5000 },
    { x: 21, y: 5000 },
  ]);
});

it('starts the axis at an entry that precedes the start date', () => {
  const goal = createGoal({ startDate: '2027-01-20' });

  expect(createGoalChartData(goal, ENTRIES, TODAY).originDate).toBe('2027-01-11');
});

it('extends the axis of an overdue goal to today', () => {
  const goal = createGoal({ deadline: '2027-01-15' });

  expect(createGoalChartData(goal, ENTRIES, TODAY).dayCount).toBe(21);
});

it('puts the line halfway to the target at half the time', () => {
  expect(calculateLineValue(createGoal(), '2027-01-21', '2027-01-11')).toBe(2500);
});
