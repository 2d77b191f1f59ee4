import { createNumberFormatter } from './numbers';

const createFormatter = (localeTag: string, currency = 'EUR') =>
  createNumberFormatter(localeTag, { currency, unitVolume: 'ml', unitWeight: 'kg' });

it.each([
  [143_600, '+€1,436.00'],
  [-2380, '−€23.80'],
  [0, '€0.00'],
  [-0, '€0.00'],
])('formats a balance of %i cents as %s', (cents, expected) => {
  expect(createFormatter('en-GB').formatSignedMoney(cents)).toBe(expected);
});

it.each([
  ['en-GB', 123_450, '1234.50'],
  ['de-DE', 123_450, '1234,50'],
  ['de-DE', 80_000, '800'],
])('prefills a field in %s with %i cents as %s', (localeTag, cents, expected) => {
  expect(createFormatter(localeTag).formatMoneyInput(cents)).toBe(expected);
});

it.each([
  ['en-GB', 'EUR', { prefix: '€' }],
  ['de-DE', 'EUR', { suffix: '€' }],
  ['de-CH', 'CHF', { prefix: 'CHF' }],
  ['en-US', 'JPY', { prefix: '¥' }],
])('finds the side of the symbol in %s for %s', (localeTag, currency, expected) => {
  expect(createFormatter(localeTag, currency).getCurrencyAffixes()).toEqual(expected);
});
