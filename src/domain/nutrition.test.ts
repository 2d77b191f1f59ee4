import fc from 'fast-check';

import {
  calculateNutrientAmount,
  createPortion,
  getMealForTime,
  includesPortions,
  sumNutrients,
} from './nutrition';

describe('calculateNutrientAmount', () => {
  it.each([
    [250, 200, 500],
    [2.3, 350, 8.1],
    [0, 500, 0],
    [900, 5000, 45_000],
  ])('gives %p per 100 g at %p g as %p', (valuePer100, amountG, expected) => {
    expect(calculateNutrientAmount(valuePer100, amountG)).toBe(expected);
  });

  it('rounds half up as integer arithmetic does', () => {
    const tenthsPer100 = fc.integer({ min: 0, max: 9000 });
    const amountsG = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(tenthsPer100, amountsG, (tenths, amountG) => {
        const expected = Math.floor((tenths * amountG + 50) / 100) / 10;
        expect(calculateNutrientAmount(tenths / 10, amountG)).toBe(expected);
      }),
      { numRuns: 5000 },
    );
  });
});

it('adds nutrients without a binary rounding error', () => {
  const entries = [
    { kcal: 0.1, proteinG: 0.7 },
    { kcal: 0.2, proteinG: 0.1 },
  ];

  expect(sumNutrients(entries)).toEqual({ kcal: 0.3, proteinG: 0.8 });
});

it.each([
  ['00:30', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
])('preselects the meal at %s as %s', (time, expected) => {
  expect(getMealForTime(time)).toBe(expected);
});

it('treats another amount of a food as another portion', () => {
  const food = { id: 'bread', name: 'Bread', kcalPer100: 250, proteinPer100: 8 };

  expect(includesPortions([createPortion(food, 90)], [createPortion(food, 45)])).toBe(false);
});
