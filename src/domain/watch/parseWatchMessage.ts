import { array, number, object, string } from 'yup';

import { isDate } from '@/domain/dates';
import { MAX_AMOUNT_G, MAX_KCAL_PER_100, MAX_PROTEIN_PER_100 } from '@/domain/foodForms';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { titleSchema } from '@/domain/validation';
import { MAX_WATER_ENTRY_ML } from '@/domain/water';

import type { QuickEntry } from './messages';

/** Validates values as they are, without converting text to numbers. */
const STRICT = { strict: true };
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

const idSchema = string().required().uuid().lowercase();

const contentSchemas = [
  object({
    kind: string().required().oneOf(['water']),
    amountMl: number().required().integer().positive().max(MAX_WATER_ENTRY_ML),
  }),
  object({
    kind: string().required().oneOf(['food']),
    food: object({
      id: idSchema,
      name: titleSchema,
      kcalPer100: number().required().min(0).max(MAX_KCAL_PER_100),
      proteinPer100: number().required().min(0).max(MAX_PROTEIN_PER_100),
      amountG: number().required().positive().max(MAX_AMOUNT_G),
    }).required(),
  }),
  object({
    kind: string().required().oneOf(['expense']),
    amountCents: number().required().integer().positive().max(MAX_AMOUNT_CENTS),
    categoryId: idSchema,
  }),
];

const entrySchema = object({
  id: idSchema,
  sequence: number().required().integer(),
  date: string().required().test(isDate),
  time: string().required().matches(TIME_OF_DAY),
  createdAt: number().required().integer().min(0),
  content: object()
    .required()
    .test((content) => contentSchemas.some((schema) => schema.isValidSync(content, STRICT))),
});

/** An id is all that an entry needs to get a receipt. */
const identifiedSchema = object({ id: string().required() }).required();

const messageSchema = object({ entries: array().required() }).required();

interface ParsedMessage {
  /** In sequence order. */
  validEntries: QuickEntry[];
  invalidEntryIds: string[];
}

function hasId(value: unknown): value is { id: string } {
  return identifiedSchema.isValidSync(value, STRICT);
}

function isValidEntry(value: { id: string }): value is QuickEntry {
  return entrySchema.isValidSync(value, STRICT);
}

function parseEntries(json: string): unknown[] {
  try {
    return messageSchema.validateSync(JSON.parse(json), STRICT).entries;
  } catch {
    return [];
  }
}

/** Text that is not a message has no entries, so that it cannot block the messages after it. */
export function parseWatchMessage(json: string): ParsedMessage {
  const entries = parseEntries(json).filter(hasId);
  const validEntries = entries.filter(isValidEntry).sort((a, b) => a.sequence - b.sequence);
  const validIds = new Set(validEntries.map(({ id }) => id));
  const invalidEntryIds = entries.map(({ id }) => id).filter((id) => !validIds.has(id));
  return { validEntries, invalidEntryIds };
}
