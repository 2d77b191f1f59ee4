import { calculateBodyChange, listBodyDays } from './body';

const listDays = (...readings: [string, number][]) =>
  listBodyDays(readings.map(([date, value]) => ({ date, value })));

describe('listBodyDays', () => {
  it('starts the trend at the first reading', () => {
    expect(listDays(['2027-01-01', 80])).toEqual([{ date: '2027-01-01', value: 80, trend: 80 }]);
  });

  it.each([
    ['2027-01-02', 79],
    ['2027-01-04', 77.29],
    ['2028-01-01', 70],
  ])('weighs a reading on %s by the days since the previous one', (date, expected) => {
    expect(listDays(['2027-01-01', 80], [date, 70])[1]?.trend).toBeCloseTo(expected);
  });

  it('uses the last reading of a day', () => {
    expect(listDays(['2027-01-01', 80], ['2027-01-01', 81])).toEqual([
      { date: '2027-01-01', value: 81, trend: 81 },
    ]);
  });
});

describe('calculateBodyChange', () => {
  it('subtracts the values as they are displayed', () => {
    expect(calculateBodyChange(listDays(['2027-01-01', 78.76], ['2027-01-02', 78.34]))).toBe(-0.5);
  });

  it('is null for a single reading', () => {
    expect(calculateBodyChange(listDays(['2027-01-01', 80]))).toBeNull();
  });
});
