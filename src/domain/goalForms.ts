import { number, object, string, type ObjectSchema, type TestContext } from 'yup';

import type { GoalEntryInput } from './goalEntries';
import type { GoalInput } from './goals';
import type { Language } from './profile';
import {
  createDecimalSchema,
  createMessage,
  createOptionalTextSchema,
  titleSchema,
} from './validation';

const MAX_GOAL_VALUE = 1_000_000_000;
const MAX_UNIT_LENGTH = 20;
const SIGNED_LIMITS = { min: -MAX_GOAL_VALUE, max: MAX_GOAL_VALUE };

/** "subtract" exists because the decimal keypad has no minus key. */
export const ENTRY_MODES = ['add', 'subtract', 'set'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

interface EntryFormOutput {
  mode: EntryMode;
  amount: number;
  date: string;
}

export function createGoalSchema(language: Language): ObjectSchema<GoalInput> {
  const valueSchema = createDecimalSchema({ language, ...SIGNED_LIMITS });
  const getGoal = (context: TestContext): GoalInput => context.parent as GoalInput;
  return object({
    title: titleSchema,
    unit: createOptionalTextSchema(MAX_UNIT_LENGTH),
    startValue: valueSchema,
    targetValue: valueSchema.test({
      message: createMessage('goals.form.targetEqualsStart'),
      test: (targetValue, context) => targetValue !== getGoal(context).startValue,
    }),
    startDate: string().defined(),
    deadline: string()
      .nullable()
      .defined()
      .test({
        message: createMessage('goals.form.deadlineBeforeStart'),
        test: (deadline, context) => deadline === null || deadline >= getGoal(context).startDate,
      }),
  });
}

export function createGoalEntrySchema(language: Language): ObjectSchema<EntryFormOutput> {
  const absoluteSchema = createDecimalSchema({ language, ...SIGNED_LIMITS });
  const deltaSchema = createDecimalSchema({ language, max: MAX_GOAL_VALUE });
  return object({
    mode: string().oneOf(ENTRY_MODES).defined(),
    amount: number()
      .defined()
      .when('mode', ([mode]) => (mode === 'set' ? absoluteSchema : deltaSchema)),
    date: string().defined(),
  });
}

export function toGoalEntryInput({ mode, amount, date }: EntryFormOutput): GoalEntryInput {
  if (mode === 'set') return { date, kind: 'absolute', value: amount };
  return { date, kind: 'delta', value: mode === 'add' ? amount : -amount };
}

export function toEntryFormOutput({ kind, value, date }: GoalEntryInput): EntryFormOutput {
  if (kind === 'absolute') return { date, mode: 'set', amount: value };
  return { date, mode: value < 0 ? 'subtract' : 'add', amount: Math.abs(value) };
}

/** Repeats the mode of `lastEntry`. Otherwise a rising goal adds and a falling goal sets. */
export function getDefaultEntryMode(
  { startValue, targetValue }: Pick<GoalInput, 'startValue' | 'targetValue'>,
  lastEntry: GoalEntryInput | undefined,
): EntryMode {
  if (lastEntry) return toEntryFormOutput(lastEntry).mode;
  return targetValue > startValue ? 'add' : 'set';
}
