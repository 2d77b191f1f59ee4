import { calculateHabitStreak, habitSchema } from './habits';
import { ALL_WEEKDAYS, changeSchedule } from './habitSchedules';
import { findFieldMessages } from './validation';

// 1 June 2026 is a Monday.
const createSchedules = (weekdays: number[]) => [{ effectiveDate: '2026-06-01', weekdays }];
const createJuneDates = (...days: number[]) =>
  new Set(days.map((day) => `2026-06-${String(day).padStart(2, '0')}`));

const DAILY = createSchedules(ALL_WEEKDAYS);
const MON_TO_FRI = createSchedules([1, 2, 3, 4, 5]);
const MON_WED_FRI = createSchedules([1, 3, 5]);

describe('calculateHabitStreak', () => {
  it('keeps a Monday to Friday streak over the weekend', () => {
    const doneDates = createJuneDates(1, 2, 3, 4, 5);

    expect(calculateHabitStreak({ schedules: MON_TO_FRI, doneDates, today: '2026-06-07' })).toBe(5);
  });

  it('keeps the streak while today is unchecked', () => {
    const doneDates = createJuneDates(1, 2, 3, 4, 5);

    expect(calculateHabitStreak({ schedules: MON_TO_FRI, doneDates, today: '2026-06-08' })).toBe(5);
  });

  it("extends the streak with today's check", () => {
    const doneDates = createJuneDates(1, 2, 3, 4, 5, 8);

    expect(calculateHabitStreak({ schedules: MON_TO_FRI, doneDates, today: '2026-06-08' })).toBe(6);
  });

  it('is 0 on the day after a missed scheduled day', () => {
    const doneDates = createJuneDates(1, 2, 3, 4, 5);

    expect(calculateHabitStreak({ schedules: MON_TO_FRI, doneDates, today: '2026-06-09' })).toBe(0);
  });

  it('ignores a check on an unscheduled day', () => {
    const history = { schedules: MON_WED_FRI, doneDates: createJuneDates(1, 2, 3) };

    expect(calculateHabitStreak({ ...history, today: '2026-06-03' })).toBe(2);
  });

  it('ignores checks after today', () => {
    const doneDates = createJuneDates(1, 2, 3);

    expect(calculateHabitStreak({ schedules: DAILY, doneDates, today: '2026-06-02' })).toBe(2);
  });

  it('keeps the streak when a Mon/Wed/Fri habit becomes daily', () => {
    const schedules = changeSchedule(MON_WED_FRI, ALL_WEEKDAYS, '2026-06-09');
    const doneDates = createJuneDates(1, 3, 5, 8, 9);

    expect(calculateHabitStreak({ schedules, doneDates, today: '2026-06-09' })).toBe(5);
  });

  it('counts checks that were added for days before the habit was created', () => {
    const doneDates = new Set(['2026-05-30', '2026-05-31', '2026-06-01']);

    expect(calculateHabitStreak({ schedules: DAILY, doneDates, today: '2026-06-01' })).toBe(3);
  });

  it.each([
    [23, ['2026-03-28', '2026-03-29', '2026-03-30']],
    [25, ['2026-10-24', '2026-10-25', '2026-10-26']],
  ])('counts a %i-hour day once', (_, dates) => {
    const schedules = [{ effectiveDate: '2026-01-01', weekdays: ALL_WEEKDAYS }];

    expect(calculateHabitStreak({ schedules, doneDates: new Set(dates), today: dates[2]! })).toBe(
      3,
    );
  });
});

describe('habitSchema', () => {
  it.each([
    ['only spaces', '   ', 'validation.titleRequired'],
    ['121 characters', 'x'.repeat(121), 'validation.maxLength'],
  ])('rejects a title of %s', (_, title, expectedKey) => {
    expect(findFieldMessages(habitSchema, { title, weekdays: [1] })?.title?.key).toBe(expectedKey);
  });

  it('counts an emoji in the title as one character', () => {
    expect(habitSchema.isValidSync({ title: '🏃'.repeat(120), weekdays: [1] })).toBe(true);
  });
});
