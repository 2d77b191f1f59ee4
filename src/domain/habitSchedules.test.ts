import { changeSchedule, getHabitDayState } from './habitSchedules';

const FIRST_SCHEDULE = { effectiveDate: '2026-06-01', weekdays: [1, 3, 5] };
const TODAY = '2026-06-09';

describe('changeSchedule', () => {
  const schedules = [FIRST_SCHEDULE, { effectiveDate: TODAY, weekdays: [2] }];

  it('replaces an earlier change of the same day', () => {
    expect(changeSchedule(schedules, [4], TODAY)).toEqual([
      FIRST_SCHEDULE,
      { effectiveDate: '2026-06-09', weekdays: [4] },
    ]);
  });

  it('stores no change that was reverted on the same day', () => {
    expect(changeSchedule(schedules, [1, 3, 5], TODAY)).toEqual([FIRST_SCHEDULE]);
  });

  it('keeps one schedule for a habit that is edited on its first day', () => {
    expect(changeSchedule([FIRST_SCHEDULE], [1, 3, 5], '2026-06-01')).toEqual([FIRST_SCHEDULE]);
  });
});

it.each([
  ['a checked Monday', '2026-06-08', true, 'done'],
  ['an unchecked Monday', '2026-06-08', false, 'due'],
  ['a checked Tuesday', '2026-06-09', true, 'extra'],
  ['an unchecked Tuesday', '2026-06-09', false, 'notDue'],
  ['an unchecked Monday before the creation', '2026-05-25', false, 'notDue'],
])('classifies %s of a Mon/Wed/Fri habit', (_, date, isDone, expectedState) => {
  expect(getHabitDayState([FIRST_SCHEDULE], date, isDone)).toBe(expectedState);
});
