import { calculateHabitStatistics } from './habitStatistics';

/** Mon/Wed/Fri from Friday, 22 May. 22 May and 1 June are missed; 4 June is a Thursday. */
const HISTORY = {
  schedules: [{ effectiveDate: '2026-05-22', weekdays: [1, 3, 5] }],
  doneDates: new Set([
    '2026-05-25',
    '2026-05-27',
    '2026-05-29',
    '2026-06-03',
    '2026-06-04',
    '2026-06-05',
  ]),
  today: '2026-06-08',
};

it('finds a best streak that has ended', () => {
  expect(calculateHabitStatistics(HISTORY)).toMatchObject({ streak: 2, bestStreak: 3 });
});

it('counts the scheduled days since the creation, without an unchecked today', () => {
  expect(calculateHabitStatistics(HISTORY)).toMatchObject({ doneCount: 5, scheduledCount: 7 });
});

it('calculates the completion of each month', () => {
  expect([...calculateHabitStatistics(HISTORY).completionByMonth]).toEqual([
    ['2026-05', 3 / 4],
    ['2026-06', 2 / 3],
  ]);
});
