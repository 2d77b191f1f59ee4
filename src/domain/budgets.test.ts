import {
  calculateBudgetPercent,
  calculateDailyAllowanceCents,
  calculateElapsedMonthShare,
  getBudgetLevel,
  selectEffectiveBudgets,
} from './budgets';

describe('getBudgetLevel', () => {
  it.each([
    [23_999, 30_000, 'normal'],
    [240, 300, 'warning'],
    [25_000, 30_000, 'warning'],
    [30, 30, 'warning'],
    [30_001, 30_000, 'exceeded'],
    [31_000, 30_000, 'exceeded'],
  ])('rates %i of %i cents as %s', (spentCents, limitCents, expected) => {
    expect(getBudgetLevel(spentCents, limitCents)).toBe(expected);
  });
});

describe('calculateBudgetPercent', () => {
  it.each([
    [20_000, 67],
    [25_000, 83],
    [31_000, 103],
    [33_000, 110],
  ])('rounds %i of 30000 cents to %i', (spentCents, expected) => {
    expect(calculateBudgetPercent({ spentCents, limitCents: 30_000 })).toBe(expected);
  });

  it.each([
    [23_999, 79],
    [24_000, 80],
    [29_999, 99],
    [30_000, 100],
  ])('shows a threshold only once it is reached: %i cents give %i', (spentCents, expected) => {
    expect(calculateBudgetPercent({ spentCents, limitCents: 30_000 })).toBe(expected);
  });
});

describe('calculateDailyAllowanceCents', () => {
  it.each([
    ['2027-01-22', 500],
    ['2027-01-29', 1666],
    ['2027-01-31', 5000],
  ])('spreads 50.00 over the days from %s, rounding down', (today, expected) => {
    const amounts = { spentCents: 25_000, limitCents: 30_000 };

    expect(calculateDailyAllowanceCents(amounts, today, 'EUR')).toBe(expected);
  });

  it('gives whole yen', () => {
    const amounts = { spentCents: 0, limitCents: 100_000 };

    expect(calculateDailyAllowanceCents(amounts, '2027-01-29', 'JPY')).toBe(33_300);
  });

  it('is 0 for an exceeded budget', () => {
    const amounts = { spentCents: 31_000, limitCents: 30_000 };

    expect(calculateDailyAllowanceCents(amounts, '2027-01-22', 'EUR')).toBe(0);
  });
});

describe('calculateElapsedMonthShare', () => {
  it('counts today as elapsed', () => {
    expect(calculateElapsedMonthShare('2027-02-14')).toBe(0.5);
  });
});

describe('selectEffectiveBudgets', () => {
  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('picks the same of two equally new budgets in the order %s, %s', (firstId, secondId) => {
    const budget = { categoryId: 'food', month: null, limitCents: 100, updatedAt: 1 };
    const budgets = [firstId, secondId].map((id) => ({ ...budget, id }));

    expect(selectEffectiveBudgets(budgets, '2027-01')).toMatchObject([{ id: 'b' }]);
  });
});
