import { getAdjacentAnchorDate, getPeriod } from './periods';

const TODAY = '2027-01-22';

it.each([
  ['7d', '2027-01-16'],
  ['30d', '2026-12-24'],
  ['12m', '2026-02-01'],
] as const)('starts the current %s period on %s', (length, expected) => {
  expect(getPeriod(length, TODAY, TODAY).startDate).toBe(expected);
});

it('never ends a period after today', () => {
  expect(getPeriod('7d', '2027-03-01', TODAY).endDate).toBe(TODAY);
});

it.each([
  ['7d', '2027-01-15'],
  ['12m', '2026-01-31'],
] as const)('ends the previous %s period without a gap', (length, expected) => {
  expect(getAdjacentAnchorDate(getPeriod(length, TODAY, TODAY), -1)).toBe(expected);
});
