import {
  createFoodEntrySchema,
  createFoodFieldValues,
  createFoodSchema,
  findMissingField,
  parseAmountG,
  stepAmountG,
} from './foodForms';
import { EMPTY_FOOD_DRAFT } from './foods';
import { findFieldMessages } from './validation';

const SCHEMA = createFoodSchema('de').concat(createFoodEntrySchema('de'));
const VALUES_AT_LIMITS = {
  name: ' Öl ',
  brand: '',
  kcalPer100: '900',
  proteinPer100: '0',
  amountG: '5.000',
  meal: 'lunch',
  date: '2027-01-22',
};

it('accepts values at their limits', () => {
  expect(SCHEMA.validateSync(VALUES_AT_LIMITS)).toMatchObject({
    name: 'Öl',
    kcalPer100: 900,
    proteinPer100: 0,
    amountG: 5000,
  });
});

it.each([
  ['name', '  ', { key: 'validation.nameRequired' }],
  ['brand', 'x'.repeat(121), { key: 'validation.maxLength', values: { max: 120 } }],
  ['kcalPer100', '', { key: 'validation.numberRequired' }],
  ['kcalPer100', '900,1', { key: 'validation.max', values: { max: 900 } }],
  ['proteinPer100', '101', { key: 'validation.max', values: { max: 100 } }],
  ['proteinPer100', '-1', { key: 'validation.min', values: { min: 0 } }],
  ['amountG', '5001', { key: 'validation.max', values: { max: 5000 } }],
  ['amountG', '0', { key: 'validation.positive' }],
  ['amountG', '12abc', { key: 'validation.decimal' }],
])('names the cause when %s is %p', (field, text, expected) => {
  const messages = findFieldMessages(SCHEMA, { ...VALUES_AT_LIMITS, [field]: text });

  expect(messages).toMatchObject({ [field]: expected });
});

describe('a draft with 0 kcal and unknown protein', () => {
  const draft = { ...EMPTY_FOOD_DRAFT, name: 'Water', kcalPer100: 0 };

  it('prefills the 0 and leaves the unknown value empty', () => {
    expect(createFoodFieldValues(draft, String)).toMatchObject({
      kcalPer100: '0',
      proteinPer100: '',
    });
  });

  it('asks for the unknown value', () => {
    expect(findMissingField(draft)).toBe('proteinPer100');
  });
});

it.each(['', '0', '-5', '5001', '1e3'])('previews nothing for an amount of %p', (text) => {
  expect(parseAmountG(text, 'en')).toBeNull();
});

it.each([
  [90, 1, 100],
  [25, 1, 30],
  [25, -1, 20],
  [10, -1, null],
  [5000, 1, null],
] as const)('steps %p g in direction %p to %p', (amountG, direction, expected) => {
  expect(stepAmountG(amountG, direction)).toBe(expected);
});
