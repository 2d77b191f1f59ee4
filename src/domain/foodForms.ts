import { object, string, type ObjectSchema } from 'yup';

import type { FoodDraft, NutrientsPer100 } from './foods';
import { parseDecimal } from './numbers';
import { MEALS, type DatedMeal } from './nutrition';
import type { Language } from './profile';
import { createDecimalSchema, createOptionalTextSchema, createTextSchema } from './validation';

const MAX_TEXT_LENGTH = 120;
export const MAX_KCAL_PER_100 = 900;
export const MAX_PROTEIN_PER_100 = 100;
export const MAX_AMOUNT_G = 5000;
const AMOUNT_STEP_G = 10;

export interface FoodInput extends NutrientsPer100 {
  name: string;
  /** Empty when the food has none. */
  brand: string;
}

export type FoodFieldName = keyof FoodInput;
type FoodFieldValues = Record<FoodFieldName, string>;

export interface FoodEntryInput extends DatedMeal {
  amountG: number;
}

export function createFoodSchema(language: Language): ObjectSchema<FoodInput> {
  return object({
    name: createTextSchema(MAX_TEXT_LENGTH, 'validation.nameRequired'),
    brand: createOptionalTextSchema(MAX_TEXT_LENGTH),
    kcalPer100: createDecimalSchema({ language, min: 0, max: MAX_KCAL_PER_100, unit: 'kcal' }),
    proteinPer100: createDecimalSchema({ language, min: 0, max: MAX_PROTEIN_PER_100, unit: 'g' }),
  });
}

export function createFoodEntrySchema(language: Language): ObjectSchema<FoodEntryInput> {
  return object({
    amountG: createDecimalSchema({ language, max: MAX_AMOUNT_G, unit: 'g' }),
    meal: string().oneOf(MEALS).defined(),
    date: string().defined(),
  });
}

/** The texts that prefill a food's fields. An unknown nutrient stays empty. */
export function createFoodFieldValues(
  { name, brand, kcalPer100, proteinPer100 }: FoodDraft,
  formatInput: (value: number) => string,
): FoodFieldValues {
  return {
    name,
    brand: brand ?? '',
    kcalPer100: kcalPer100 === null ? '' : formatInput(kcalPer100),
    proteinPer100: proteinPer100 === null ? '' : formatInput(proteinPer100),
  };
}

/** The first required field for which `draft` has no value. */
export function findMissingField(draft: FoodDraft): FoodFieldName | undefined {
  if (draft.name === '') return 'name';
  if (draft.kcalPer100 === null) return 'kcalPer100';
  return draft.proteinPer100 === null ? 'proteinPer100' : undefined;
}

/** Null until both nutrient fields hold a number. */
export function parseNutrientsPer100(
  values: FoodFieldValues,
  language: Language,
): NutrientsPer100 | null {
  const kcalPer100 = parseDecimal(values.kcalPer100, language);
  const proteinPer100 = parseDecimal(values.proteinPer100, language);
  return kcalPer100 === null || proteinPer100 === null ? null : { kcalPer100, proteinPer100 };
}

/** The amount that `text` would save, or null while it is invalid. */
export function parseAmountG(text: string, language: Language): number | null {
  const amountG = parseDecimal(text, language);
  return amountG !== null && amountG > 0 && amountG <= MAX_AMOUNT_G ? amountG : null;
}

/** The next multiple of 10 g in `direction`, or null when that is not a valid amount. */
export function stepAmountG(amountG: number, direction: -1 | 1): number | null {
  const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
  const nextAmountG = (roundStepCount(amountG / AMOUNT_STEP_G) + direction) * AMOUNT_STEP_G;
  return nextAmountG > 0 && nextAmountG <= MAX_AMOUNT_G ? nextAmountG : null;
}
