import { object, string, type ObjectSchema } from 'yup';

import { clampNumber, parseDecimal, roundDecimal } from '@/domain/numbers';
import type { Language, WeightUnit } from '@/domain/profile';
import { convertFromKg } from '@/domain/units';
import { createDecimalSchema, createOptionalDecimalSchema } from '@/domain/validation';

import { WORKOUT_TYPES, type WorkoutType } from './workoutTypes';

interface Limits {
  min: number;
  max: number;
}

export const WORKOUT_MINUTE_LIMITS: Limits = { min: 1, max: 1440 };
const MAX_WORKOUT_KCAL = 10_000;

export function getWeightLimits(unit: WeightUnit): Limits {
  return { min: convertFromKg(20, unit), max: convertFromKg(400, unit) };
}

export function createWeightSchema(
  language: Language,
  unit: WeightUnit,
): ObjectSchema<{ weight: number; date: string }> {
  return object({
    weight: createDecimalSchema({ language, unit, ...getWeightLimits(unit) }),
    date: string().defined(),
  });
}

export function createWorkoutSchema(
  language: Language,
): ObjectSchema<{ workoutType: WorkoutType; minutes: number; kcal: number | null; date: string }> {
  const wholeNumber = { language, isInteger: true };
  return object({
    workoutType: string().oneOf(WORKOUT_TYPES).defined(),
    minutes: createDecimalSchema({ ...wholeNumber, ...WORKOUT_MINUTE_LIMITS, unit: 'min' }),
    kcal: createOptionalDecimalSchema({ ...wholeNumber, max: MAX_WORKOUT_KCAL, unit: 'kcal' }),
    date: string().defined(),
  });
}

/** The number in `text` plus `increment`, within `limits`. Unreadable text counts as 0. */
export function stepNumber(
  text: string,
  language: Language,
  increment: number,
  limits: Limits,
): number {
  const value = (parseDecimal(text, language) ?? 0) + increment;
  return clampNumber(roundDecimal(value, 1), limits.min, limits.max);
}
