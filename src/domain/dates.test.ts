import {
  getMonthRange,
  getTrailingRange,
  getWeekRange,
  isDate,
  listDates,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from './dates';

it('starts a day at local midnight', () => {
  expect(toLocalDate(Date.parse('2026-05-01T22:30:00Z'))).toBe('2026-05-02');
});

it('lists each day once across a 25-hour day', () => {
  expect(listDates(getTrailingRange('2026-10-28', 7))).toEqual([
    '2026-10-22',
    '2026-10-23',
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
    '2026-10-27',
    '2026-10-28',
  ]);
});

it('steps back onto a 23-hour day', () => {
  expect(shiftDate('2026-03-30', -1)).toBe('2026-03-29');
});

it('steps a month back across New Year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it('counts a Sunday as the end of its week', () => {
  expect(getWeekRange('2027-01-24')).toEqual({ startDate: '2027-01-18', endDate: '2027-01-24' });
});

it.each(['2027-02-30', '2027-1-2', '20270102', '', undefined])('rejects %p as a date', (text) => {
  expect(isDate(text)).toBe(false);
});
