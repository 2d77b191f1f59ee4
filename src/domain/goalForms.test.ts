import {
  createGoalEntrySchema,
  createGoalSchema,
  getDefaultEntryMode,
  toGoalEntryInput,
} from './goalForms';
import { findFieldMessages } from './validation';
import { SAVINGS_GOAL, WEIGHT_GOAL } from '../../__tests__/support/goals';

const DATE = '2027-01-22';

it.each([
  ['targetValue', '82,0', 'goals.form.targetEqualsStart'],
  ['targetValue', '', 'validation.numberRequired'],
  ['targetValue', '75 kg', 'validation.decimal'],
  ['targetValue', '1000000001', 'validation.max'],
  ['unit', 'x'.repeat(21), 'validation.maxLength'],
  ['deadline', '2026-12-31', 'goals.form.deadlineBeforeStart'],
])('rejects a goal whose %s is "%s"', (fieldName, text, expectedKey) => {
  const values = { ...WEIGHT_GOAL, startValue: '82', targetValue: '75', [fieldName]: text };

  expect(findFieldMessages(createGoalSchema('de'), values)?.[fieldName]?.key).toBe(expectedKey);
});

it.each([
  ['add', '1.250,5', 'delta', 1250.5],
  ['subtract', '20', 'delta', -20],
  ['set', '0', 'absolute', 0],
])('converts %s "%s" to an entry', (mode, amount, kind, value) => {
  const output = createGoalEntrySchema('de').validateSync({ mode, amount, date: DATE });

  expect(toGoalEntryInput(output)).toEqual({ date: DATE, kind, value });
});

it.each(['0', '-5'])('rejects adding %s', (amount) => {
  const values = { mode: 'add', amount, date: DATE };

  const messages = findFieldMessages(createGoalEntrySchema('en'), values);

  expect(messages?.amount?.key).toBe('validation.positive');
});

it.each([
  ['a rising goal', 'add', SAVINGS_GOAL, undefined],
  ['a falling goal', 'set', WEIGHT_GOAL, undefined],
  [
    'a goal last subtracted from',
    'subtract',
    WEIGHT_GOAL,
    { date: DATE, kind: 'delta', value: -1 },
  ],
] as const)('defaults %s to the mode %s', (_, expectedMode, goal, lastEntry) => {
  expect(getDefaultEntryMode(goal, lastEntry)).toBe(expectedMode);
});
