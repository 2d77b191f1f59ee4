import type { ParseKeys } from 'i18next';
import { number, string, ValidationError } from 'yup';
import type { NumberSchema, Schema, StringSchema } from 'yup';

import { parseDecimal } from './numbers';
import type { Language, VolumeUnit } from './profile';
import { convertFromMl } from './units';

/** Schemas report a translation key, which the form translates when it shows the error. */
export type FieldMessage = { key: ParseKeys; values?: Record<string, string | number> };

export function createMessage(key: ParseKeys, values?: FieldMessage['values']): FieldMessage {
  return { key, values };
}

/** Pasted text can hold line breaks, tabs or NUL, which the server rejects. */
const CONTROL_CHARACTERS = /[\u0000-\u001f]+/g;

interface DecimalOptions {
  language: Language;
  /** Inclusive. When omitted, the value must be greater than 0. */
  min?: number;
  max: number;
  /** Follows the limit in the message. */
  unit?: string;
  isInteger?: boolean;
}

/** Parses typed text into a number; blank text gives null. */
export function createOptionalDecimalSchema(options: DecimalOptions): NumberSchema<number | null> {
  const { language, min, max, unit = '', isInteger = false } = options;
  const formatMessage = createMessage(isInteger ? 'validation.integer' : 'validation.decimal');
  const schema = number()
    .transform((_, text: string) => (text.trim() ? (parseDecimal(text, language) ?? NaN) : null))
    .typeError(formatMessage)
    .max(max, createMessage('validation.max', { max, unitLabel: unit }))
    .nullable()
    .defined();
  const boundedSchema =
    min === undefined
      ? schema.moreThan(0, createMessage('validation.positive'))
      : schema.min(min, createMessage('validation.min', { min, unitLabel: unit }));
  return isInteger ? boundedSchema.integer(formatMessage) : boundedSchema;
}

export function createDecimalSchema(options: DecimalOptions): NumberSchema<number> {
  return createOptionalDecimalSchema(options).required(createMessage('validation.numberRequired'));
}

/** A volume typed in `unit`, limited to `maxMl`. The parsed value is still in `unit`. */
export function createVolumeSchema(
  language: Language,
  unit: VolumeUnit,
  maxMl: number,
): NumberSchema<number> {
  return createDecimalSchema({
    language,
    unit,
    min: unit === 'oz' ? 0.1 : undefined,
    max: convertFromMl(maxMl, unit),
    isInteger: unit === 'ml',
  });
}

/** One trimmed line that may be empty. `maxLength` counts code points, as the server does. */
export function createOptionalTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .transform((text: string) => text.replace(CONTROL_CHARACTERS, ' '))
    .trim()
    .defined()
    .test({
      message: createMessage('validation.maxLength', { max: maxLength }),
      test: (text) => [...text].length <= maxLength,
    });
}

export function createTextSchema(maxLength: number, requiredKey: ParseKeys): StringSchema<string> {
  return createOptionalTextSchema(maxLength).required(createMessage(requiredKey));
}

const MAX_TITLE_LENGTH = 120;

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH, 'validation.titleRequired');

export type FieldMessages = Partial<Record<string, FieldMessage>>;

/** The first message of each invalid field, or undefined when `values` is valid. */
export function findFieldMessages(schema: Schema, values: unknown): FieldMessages | undefined {
  try {
    schema.validateSync(values, { abortEarly: false });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const messages: FieldMessages = {};
    for (const { path = '', message } of error.inner) {
      // yup types `message` as a string but passes message objects through unchanged.
      messages[path] ??= message as unknown as FieldMessage;
    }
    return messages;
  }
}
