import { DEFAULT_TARGETS, findTargets, FIRST_EFFECTIVE_DATE } from './targets';

const history = [
  { ...DEFAULT_TARGETS, kcalTarget: 2000, effectiveDate: FIRST_EFFECTIVE_DATE },
  { ...DEFAULT_TARGETS, kcalTarget: 1600, effectiveDate: '2026-06-02' },
];

it.each([
  ['2026-06-01', 2000],
  ['2026-06-02', 1600],
])('finds the target as it was on %s', (date, expected) => {
  expect(findTargets(history, date).kcalTarget).toBe(expected);
});
