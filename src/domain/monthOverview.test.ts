import {
  accumulateExpenses,
  calculateCategoryShares,
  compareSpendingOnDay,
  parseMonth,
} from './monthOverview';

describe('calculateCategoryShares', () => {
  it.each([
    { amounts: [100, 100, 100], expected: [34, 33, 33] },
    { amounts: [136, 476, 388], expected: [48, 39, 13] },
    { amounts: [1, 1_000_000_000], expected: [100, 0] },
    { amounts: [], expected: [] },
  ])('splits $amounts into $expected', ({ amounts, expected }) => {
    const centsByCategory = new Map(amounts.map((cents, index) => [String(index), cents]));

    expect(calculateCategoryShares(centsByCategory).map(({ percent }) => percent)).toEqual(
      expected,
    );
  });
});

describe('accumulateExpenses', () => {
  const centsByDate = new Map([
    ['2027-02-01', 500],
    ['2027-02-03', 200],
  ]);

  it('stops at today in the current month', () => {
    expect(accumulateExpenses(centsByDate, '2027-02', '2027-02-04')).toEqual([500, 500, 700, 700]);
  });

  it('continues to an expense that is dated after today', () => {
    expect(accumulateExpenses(centsByDate, '2027-02', '2027-02-01')).toEqual([500, 500, 700]);
  });

  it('covers every day of a past month', () => {
    expect(accumulateExpenses(centsByDate, '2027-02', '2027-03-10')).toHaveLength(28);
  });
});

describe('compareSpendingOnDay', () => {
  const listRunningTotals = (dayCount: number) =>
    Array.from({ length: dayCount }, (_, index) => (index + 1) * 100);
  const createOverview = (month: string, dayCount: number, previousDayCount: number) => ({
    month,
    cumulativeCents: listRunningTotals(dayCount),
    previousCumulativeCents: listRunningTotals(previousDayCount),
  });

  it('compares the same day of both months', () => {
    const actual = compareSpendingOnDay(createOverview('2027-02', 28, 31), 10);

    expect(actual).toEqual({ cents: 1000, previousCents: 1000, isMonthEnd: false });
  });

  it('compares 28 February with all of January', () => {
    const actual = compareSpendingOnDay(createOverview('2027-02', 28, 31), 28);

    expect(actual).toEqual({ cents: 2800, previousCents: 3100, isMonthEnd: true });
  });

  it('compares 30 March with all of February', () => {
    const actual = compareSpendingOnDay(createOverview('2027-03', 31, 28), 30);

    expect(actual).toEqual({ cents: 3000, previousCents: 2800, isMonthEnd: false });
  });
});

describe('parseMonth', () => {
  it.each([undefined, '', '2027-13', '2027-1', '9999-12', '2027-01-22'])(
    'rejects %p',
    (parameter) => {
      expect(parseMonth(parameter)).toBeNull();
    },
  );
});
