import { convertToCents } from './money';
import { createPaymentSchema, type PaymentValues } from './paymentForms';
import { findFieldMessages } from './validation';

const EURO = { language: 'en', currency: 'EUR' } as const;
const YEN = { language: 'en', currency: 'JPY' } as const;
const VALUES: PaymentValues<string> = {
  kind: 'expense',
  amount: '12.50',
  categoryId: 'food',
  note: '',
  date: '2027-01-22',
  interval: null,
  endDate: null,
};

it.each([
  ['en', '19.99', 1999],
  ['en', ' 12,5 ', 1250],
  ['en', '.29', 29],
  ['en', '10,000,000.00', 1_000_000_000],
  ['de', '1.234,56', 123_456],
  ['de', '1.500', 150_000],
] as const)('reads the %s amount %p as %i cents', (language, amount, expected) => {
  const values = createPaymentSchema({ ...EURO, language }).validateSync({ ...VALUES, amount });

  expect(convertToCents(values.amount)).toBe(expected);
});

it.each([
  ['', 'validation.numberRequired'],
  ['0', 'validation.positive'],
  ['-5', 'validation.positive'],
  ['10000000.01', 'validation.max'],
  ['1.005', 'validation.decimal'],
  ['12abc', 'validation.decimal'],
])('rejects the amount %p with %s', (amount, expected) => {
  const messages = findFieldMessages(createPaymentSchema(EURO), { ...VALUES, amount });

  expect(messages?.amount?.key).toBe(expected);
});

it('rejects decimals in a currency without any', () => {
  expect(findFieldMessages(createPaymentSchema(YEN), VALUES)?.amount?.key).toBe(
    'validation.integer',
  );
});

it('accepts the decimals of an amount that was stored before a change to yen', () => {
  expect(
    findFieldMessages(createPaymentSchema(YEN, { storedCents: 1250 }), VALUES),
  ).toBeUndefined();
});

it('rejects a note that is longer than the server accepts', () => {
  const messages = findFieldMessages(createPaymentSchema(EURO), {
    ...VALUES,
    note: 'a'.repeat(501),
  });

  expect(messages?.note).toEqual({ key: 'validation.maxLength', values: { max: 500 } });
});

it('rejects an end before the start', () => {
  const values = { ...VALUES, interval: 'weekly', endDate: '2027-01-21' };

  expect(findFieldMessages(createPaymentSchema(EURO), values)?.endDate?.key).toBe(
    'finance.validation.endBeforeStart',
  );
});

it('ignores the end of a transaction that does not repeat', () => {
  const values = { ...VALUES, endDate: '2027-01-21' };

  expect(findFieldMessages(createPaymentSchema(EURO), values)).toBeUndefined();
});
