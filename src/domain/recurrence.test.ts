import {
  calculateMonthlyAverageCents,
  getRecurringStatus,
  listDueDates,
  type RecurrenceInterval,
  type RecurringEntry,
} from './recurrence';

const createSchedule = (interval: RecurrenceInterval, startDate: string) => ({
  interval,
  startDate,
  nextDue: startDate,
  endDate: null,
});

describe('listDueDates', () => {
  it('clamps the 31st to shorter months and returns to it', () => {
    const actual = listDueDates(createSchedule('monthly', '2027-01-31'), '2027-05-01');

    expect(actual).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('clamps 31 January to 29 February in a leap year', () => {
    const actual = listDueDates(createSchedule('monthly', '2028-01-31'), '2028-03-01');

    expect(actual).toEqual(['2028-01-31', '2028-02-29']);
  });

  it('counts from startDate when nextDue is a clamped date', () => {
    const schedule = { ...createSchedule('monthly', '2017-01-31'), nextDue: '2027-02-28' };

    expect(listDueDates(schedule, '2027-03-31')).toEqual(['2027-02-28', '2027-03-31']);
  });

  it('returns a yearly 29 February to the 29th in the next leap year', () => {
    const schedule = { ...createSchedule('yearly', '2024-02-29'), nextDue: '2027-02-28' };

    expect(listDueDates(schedule, '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
  });

  it('keeps the weekday across a daylight saving change', () => {
    const actual = listDueDates(createSchedule('weekly', '2026-10-19'), '2026-11-02');

    expect(actual).toEqual(['2026-10-19', '2026-10-26', '2026-11-02']);
  });

  it('includes an occurrence on endDate and none after it', () => {
    const schedule = { ...createSchedule('monthly', '2027-01-15'), endDate: '2027-02-15' };

    expect(listDueDates(schedule, '2027-12-31')).toEqual(['2027-01-15', '2027-02-15']);
  });

  it('lists nothing before startDate', () => {
    expect(listDueDates(createSchedule('weekly', '2027-01-23'), '2027-01-22')).toEqual([]);
  });
});

describe('getRecurringStatus on 10 May, with 1 March as nextDue', () => {
  it.each([
    { active: true, endDate: null, expected: 'active' },
    { active: false, endDate: '2027-06-01', expected: 'paused' },
    { active: false, endDate: '2027-05-31', expected: 'ended' },
    { active: true, endDate: '2027-02-28', expected: 'ended' },
  ])('is $expected with active $active and endDate $endDate', ({ expected, ...fields }) => {
    const entry = { ...createSchedule('monthly', '2027-01-01'), nextDue: '2027-03-01', ...fields };

    expect(getRecurringStatus(entry as RecurringEntry, '2027-05-10')).toBe(expected);
  });
});

describe('calculateMonthlyAverageCents', () => {
  it.each([
    ['EUR', 6333],
    ['JPY', 6300],
  ])('counts 52 weeks a year and rounds to the smallest amount of %s', (currency, expected) => {
    const entries = [
      { interval: 'weekly', amountCents: 1000 },
      { interval: 'monthly', amountCents: 1000 },
      { interval: 'yearly', amountCents: 12_000 },
    ] as const;

    expect(calculateMonthlyAverageCents(entries, currency)).toBe(expected);
  });
});
