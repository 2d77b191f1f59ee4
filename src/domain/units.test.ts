import {
  convertEditedVolume,
  convertEditedWeight,
  convertFromKg,
  convertFromMl,
  convertToKg,
} from './units';

it('shows 1,750 ml as 59.2 oz', () => {
  expect(convertFromMl(1750, 'oz')).toBe(59.2);
});

it('shows a weight typed in pounds unchanged', () => {
  expect(convertFromKg(convertToKg(151, 'lb'), 'lb')).toBe(151);
});

it('keeps the stored millilitres of a volume that is saved as it was shown', () => {
  expect(convertEditedVolume(8.5, 'oz', 250)).toBe(250);
});

describe('convertEditedWeight', () => {
  it.each([
    [68.5, 'kg', 68.49244787],
    [151, 'lb', 68.5],
  ] as const)('keeps the stored value when %d %s is saved untouched', (weight, unit, storedKg) => {
    expect(convertEditedWeight(weight, unit, storedKg)).toBe(storedKg);
  });

  it('converts a changed weight', () => {
    expect(convertEditedWeight(150, 'lb', 68.5)).toBeCloseTo(68.0389, 4);
  });
});
