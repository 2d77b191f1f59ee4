import fc from 'fast-check';

import { sumValues } from './numbers';
import { calculateSleepMinutesByDate, listSleepPeriods } from './sleep';
import { createInterval } from '../../__tests__/support/dates';

function calculateMinutes(...intervals: [string, string][]) {
  return Object.fromEntries(
    calculateSleepMinutesByDate(intervals.map(([start, end]) => createInterval(start, end))),
  );
}

describe('calculateSleepMinutesByDate', () => {
  it('counts a night that two sources recorded once, on the wake date', () => {
    const actual = calculateMinutes(
      ['2027-01-21T23:00', '2027-01-22T07:00'],
      ['2027-01-21T23:00', '2027-01-21T23:50'],
      ['2027-01-21T23:50', '2027-01-22T03:00'],
      ['2027-01-22T03:00', '2027-01-22T07:00'],
    );

    expect(actual).toEqual({ '2027-01-22': 480 });
  });

  it('excludes the time awake during the night', () => {
    const actual = calculateMinutes(
      ['2027-01-21T23:00', '2027-01-22T03:00'],
      ['2027-01-22T03:30', '2027-01-22T07:00'],
    );

    expect(actual).toEqual({ '2027-01-22': 450 });
  });

  it.each([
    ['2026-03-28T23:00', '2026-03-29T07:00', { '2026-03-29': 420 }],
    ['2026-10-24T23:00', '2026-10-25T07:00', { '2026-10-25': 540 }],
  ])('counts elapsed time across the clock change after %s', (start, end, expected) => {
    expect(calculateMinutes([start, end])).toEqual(expected);
  });

  it.each([
    ['01:00', { '2027-01-22': 450 }],
    ['01:01', { '2027-01-21': 90, '2027-01-22': 359 }],
  ])('joins periods at most 90 minutes apart: awake from 23:30 to %s', (time, expected) => {
    const actual = calculateMinutes(
      ['2027-01-21T22:00', '2027-01-21T23:30'],
      [`2027-01-22T${time}`, '2027-01-22T07:00'],
    );

    expect(actual).toEqual(expected);
  });

  it('adds a nap to the night of the same date', () => {
    const actual = calculateMinutes(
      ['2027-01-22T14:00', '2027-01-22T14:30'],
      ['2027-01-21T23:00', '2027-01-22T07:00'],
    );

    expect(actual).toEqual({ '2027-01-22': 510 });
  });

  it('ignores an interval without duration', () => {
    expect(calculateMinutes(['2027-01-22T07:00', '2027-01-22T07:00'])).toEqual({});
  });

  it('counts every covered minute exactly once for any intervals', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(3000), fc.nat(500))), (spans) => {
        const coveredMinutes = new Set(
          spans.flatMap(([offset, length]) => Array.from({ length }, (_, index) => offset + index)),
        );
        const intervals = spans.map(([offset, length]) => ({
          start: offset * 60_000,
          end: (offset + length) * 60_000,
        }));

        const actual = sumValues([...calculateSleepMinutesByDate(intervals).values()]);

        expect(actual).toBe(coveredMinutes.size);
      }),
    );
  });
});

describe('listSleepPeriods', () => {
  it('spans a period from its first interval to its last', () => {
    const actual = listSleepPeriods([
      createInterval('2027-01-22T03:30', '2027-01-22T07:00'),
      createInterval('2027-01-21T23:00', '2027-01-22T03:00'),
    ]);

    expect(actual).toMatchObject([createInterval('2027-01-21T23:00', '2027-01-22T07:00')]);
  });
});
