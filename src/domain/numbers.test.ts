import { calculateAverage, parseDecimal, roundDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['72,4', 'de'],
    ['72.4', 'de'],
    ['72,4', 'en'],
    ['72.4', 'en'],
  ] as const)('takes either decimal mark: %s in %s', (text, language) => {
    expect(parseDecimal(text, language)).toBe(72.4);
  });

  it.each([
    ['10.000', 'de', 10_000],
    ['10,000', 'en', 10_000],
    ['1.234,56', 'de', 1234.56],
    ['1,234.56', 'en', 1234.56],
    ['1,234.56', 'de', 1234.56],
    ['10 000', 'de', 10_000],
    ['1\u202f234,5', 'de', 1234.5],
    ['1’234.50', 'de', 1234.5],
  ] as const)('reads grouped thousands: %s in %s', (text, language, expected) => {
    expect(parseDecimal(text, language)).toBe(expected);
  });

  it.each([
    [' 12 ', 12],
    [',5', 0.5],
    ['5.', 5],
    ['007', 7],
    ['+5', 5],
    ['−5', -5],
  ])('reads loosely typed "%s"', (text, expected) => {
    expect(parseDecimal(text, 'en')).toBe(expected);
  });

  it.each(['1.000', '12abc', '1e3', '', ' ', '.', '-', '1,2,3', '0x10', '1 2', '12,34.5'])(
    'rejects "%s" in English',
    (text) => {
      expect(parseDecimal(text, 'en')).toBeNull();
    },
  );
});

describe('roundDecimal', () => {
  it.each([
    [1.005, 2, 1.01],
    [8.05, 1, 8.1],
    [-2.5, 0, -3],
  ])('rounds the half in %d away from zero', (value, fractionDigits, expected) => {
    expect(roundDecimal(value, fractionDigits)).toBe(expected);
  });

  it('never returns negative zero', () => {
    expect(roundDecimal(-0.001, 2)).toBe(0);
  });
});

it('has no average without values', () => {
  expect(calculateAverage([])).toBeNull();
});
