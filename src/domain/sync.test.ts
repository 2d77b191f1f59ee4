import { getRetryDelayMs, shouldApplyServerChange, takeItemsWithinBytes } from './sync';

describe('shouldApplyServerChange', () => {
  const QUEUED_ROW = { updatedAt: 10, hasTombstone: false, isQueued: true };
  const TOMBSTONE = { updatedAt: undefined, hasTombstone: true, isQueued: true };

  it.each([
    [9, false],
    [10, true],
    [11, true],
  ])('compares server version %d with queued version 10: %s', (updatedAt, expected) => {
    expect(shouldApplyServerChange({ op: 'upsert', updatedAt }, QUEUED_ROW)).toBe(expected);
  });

  it('skips the version that the phone has already pushed', () => {
    const pushedRow = { ...QUEUED_ROW, isQueued: false };

    expect(shouldApplyServerChange({ op: 'upsert', updatedAt: 10 }, pushedRow)).toBe(false);
  });

  it('applies an unknown generated row', () => {
    const unknownRow = { updatedAt: undefined, hasTombstone: false, isQueued: false };

    expect(shouldApplyServerChange({ op: 'upsert', updatedAt: 0 }, unknownRow)).toBe(true);
  });

  it('applies an older delete', () => {
    expect(shouldApplyServerChange({ op: 'delete', updatedAt: 1 }, QUEUED_ROW)).toBe(true);
  });

  it('never restores a deleted row', () => {
    expect(shouldApplyServerChange({ op: 'upsert', updatedAt: 99 }, TOMBSTONE)).toBe(false);
  });
});

describe('takeItemsWithinBytes', () => {
  it('counts UTF-8 bytes, not characters', () => {
    expect(takeItemsWithinBytes(['ää', 'öö', 'üü'], 12)).toEqual(['ää', 'öö']);
  });

  it('takes an oversized first item by itself', () => {
    expect(takeItemsWithinBytes(['oversized', 'a'], 4)).toEqual(['oversized']);
  });
});

it.each([
  [1, 2000],
  [2, 4000],
  [8, 256_000],
  [9, 300_000],
  [5000, 300_000],
])('waits after failure %d for %d ms', (failureCount, expected) => {
  expect(getRetryDelayMs(failureCount)).toBe(expected);
});
