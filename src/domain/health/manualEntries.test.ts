import { findFieldMessages } from '@/domain/validation';

import { createWeightSchema, createWorkoutSchema, stepNumber } from './manualEntries';

const date = '2027-01-22';

describe('createWeightSchema', () => {
  it.each([
    ['kg', '19,9', 'validation.min', { min: 20, unitLabel: 'kg' }],
    ['kg', '783', 'validation.max', { max: 400, unitLabel: 'kg' }],
    ['lb', '900', 'validation.max', { max: 881.8, unitLabel: 'lb' }],
  ] as const)('names the limit in %s for %s', (unit, weight, key, values) => {
    const actual = findFieldMessages(createWeightSchema('en', unit), { weight, date });

    expect(actual).toEqual({ weight: { key, values } });
  });
});

describe('createWorkoutSchema', () => {
  const validValues = { workoutType: 'yoga', minutes: '45', kcal: '', date };

  it('reads blank energy as unknown', () => {
    expect(createWorkoutSchema('en').validateSync(validValues).kcal).toBeNull();
  });

  it.each([
    ['minutes', '0', 'validation.min'],
    ['minutes', '1441', 'validation.max'],
    ['minutes', '1:30', 'validation.integer'],
    ['kcal', '10001', 'validation.max'],
  ])('rejects %s of %s', (field, text, key) => {
    const actual = findFieldMessages(createWorkoutSchema('en'), { ...validValues, [field]: text });

    expect(actual).toMatchObject({ [field]: { key } });
  });
});

describe('stepNumber', () => {
  it.each([
    ['78,3', 78.4],
    ['400', 400],
    ['', 20],
  ])('steps "%s" up to %d within the limits', (text, expected) => {
    expect(stepNumber(text, 'de', 0.1, { min: 20, max: 400 })).toBe(expected);
  });
});
