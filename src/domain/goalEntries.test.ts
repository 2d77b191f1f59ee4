import {
  applyGoalEntries,
  calculateCurrentValue,
  findAchievementDate,
  previewGoalEntry,
} from './goalEntries';
import { createEntries, WEIGHT_GOAL } from '../../__tests__/support/goals';

it('adds 0.1 and 0.2 to exactly 0.3', () => {
  const entries = createEntries(['2027-01-01', 'delta', 0.1], ['2027-01-02', 'delta', 0.2]);

  expect(calculateCurrentValue(0, entries)).toBe(0.3);
});

describe('findAchievementDate', () => {
  const entries = applyGoalEntries(
    WEIGHT_GOAL.startValue,
    createEntries(
      ['2027-01-05', 'absolute', 75],
      ['2027-01-06', 'absolute', 76],
      ['2027-01-07', 'absolute', 74.8],
      ['2027-01-08', 'absolute', 74.5],
    ),
  );

  it('gives the date since which the target has been met', () => {
    expect(findAchievementDate(WEIGHT_GOAL, entries)).toBe('2027-01-07');
  });

  it('is null when the last entry misses the target', () => {
    expect(findAchievementDate(WEIGHT_GOAL, entries.slice(0, 2))).toBeNull();
  });
});

describe('previewGoalEntry', () => {
  const entries = createEntries(['2027-01-10', 'absolute', 500]);
  const draft = { date: '2027-01-10', kind: 'delta', value: 50 } as const;

  it('applies a new entry after the others of its date', () => {
    expect(previewGoalEntry(0, entries, draft)).toEqual({ currentValue: 550, isSuperseded: false });
  });

  it.each([
    ['on an earlier date', { date: '2027-01-09' }],
    ['created earlier on the same date', { createdAt: -1 }],
  ])('reports that an absolute entry supersedes a draft %s', (_, overrides) => {
    const preview = previewGoalEntry(0, entries, { ...draft, ...overrides });

    expect(preview).toEqual({ currentValue: 500, isSuperseded: true });
  });
});
