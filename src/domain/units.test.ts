import {
  convertEditedVolume,
  convertFromKg,
  convertFromMl,
  convertToKg,
  convertToMl,
} from './units';

it('shows 1,750 ml as 59.2 oz', () => {
  expect(convertFromMl(1750, 'oz')).toBe(59.2);
});

it('adds four entries of 16 oz up to 64 oz', () => {
  expect(convertFromMl(4 * convertToMl(16, 'oz'), 'oz')).toBe(64);
});

it('shows a weight typed in pounds unchanged', () => {
  expect(convertFromKg(convertToKg(151, 'lb'), 'lb')).toBe(151);
});

it('keeps the stored millilitres of a volume that is saved as it was shown', () => {
  expect(convertEditedVolume(8.5, 'oz', 250)).toBe(250);
});
