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
