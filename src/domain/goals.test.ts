import { calculateElapsedShare, calculateGoalProgress, calculateRemainingAmount } from './goals';

it.each([
  [0, 5000, 3200, 0.64],
  [0, 5000, 6000, 1],
  [82, 75, 78.5, 0.5],
  [82, 75, 83, 0],
  [82, 75, 82, 0],
  [82, 75, 74, 1],
  [-500, 0, -125, 0.75],
])('gives a goal from %d to %d at %d a progress of %d', (...values) => {
  const [startValue, targetValue, currentValue, expectedProgress] = values;

  expect(calculateGoalProgress({ startValue, targetValue, currentValue })).toBe(expectedProgress);
});

it.each([
  [78.3, 3.3],
  [83, 8],
  [74, 0],
])('leaves a goal from 82 to 75 at %d with %d remaining', (currentValue, expectedAmount) => {
  const goal = { startValue: 82, targetValue: 75, currentValue };

  expect(calculateRemainingAmount(goal)).toBe(expectedAmount);
});

it.each([
  ['2026-03-27', '2026-03-31', 0.75],
  ['2026-03-30', '2026-03-30', 1],
  ['2026-03-01', '2026-03-10', 1],
  ['2026-03-31', '2026-03-31', 0],
])('gives %s to %s an elapsed share of %d on 30 March', (startDate, deadline, expectedShare) => {
  expect(calculateElapsedShare(startDate, deadline, '2026-03-30')).toBe(expectedShare);
});
