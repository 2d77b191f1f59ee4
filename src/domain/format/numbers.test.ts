import { createNumberFormatter } from './numbers';

const createFormatter = (localeTag: string, currency = 'EUR') =>
  createNumberFormatter(localeTag, { currency, unitVolume: 'ml', unitWeight: 'kg' });

it.each([
  ['en-GB', 'EUR', 123_456, '€1,234.56'],
  ['de-DE', 'EUR', 123_456, '1.234,56\u00a0€'],
  ['en-US', 'JPY', 150_000, '¥1,500'],
])('formats money for %s in %s', (localeTag, currency, amountCents, expected) => {
  expect(createFormatter(localeTag, currency).formatMoney(amountCents)).toBe(expected);
});

it('keeps stored hundredths in a currency that has none', () => {
  expect(createFormatter('en-US', 'JPY').formatMoney(1250)).toBe('¥12.50');
});

it('shows a missing value as a dash', () => {
  expect(createFormatter('en-GB').formatNumber(null)).toBe('–');
});

it('prefills a field without grouping', () => {
  expect(createFormatter('de-DE').formatInput(1234.5)).toBe('1234,5');
});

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

it('separates money like other numbers for English in Germany', () => {
  expect(createFormatter('en-DE', 'EUR').formatMoney(120_050)).toContain('1.200,50');
});
