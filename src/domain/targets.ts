import { object, type ObjectSchema } from 'yup';

import type { Language, VolumeUnit } from './profile';
import { convertFromMl, convertToMl } from './units';
import { createDecimalSchema, createVolumeSchema } from './validation';

export interface Targets {
  kcalTarget: number;
  proteinTargetG: number;
  waterTargetMl: number;
  stepTarget: number;
}

export interface DatedTargets extends Targets {
  effectiveDate: string;
}

/** The first targets also apply to days before onboarding. */
export const FIRST_EFFECTIVE_DATE = '1970-01-01';

export const DEFAULT_TARGETS: Targets = {
  kcalTarget: 2000,
  proteinTargetG: 80,
  waterTargetMl: 2000,
  stepTarget: 10_000,
};

/** What onboarding suggests: the defaults, with a round water target in `unit`. */
export function getSuggestedTargets(unit: VolumeUnit): Targets {
  if (unit === 'ml') return DEFAULT_TARGETS;
  return { ...DEFAULT_TARGETS, waterTargetMl: convertToMl(64, 'oz') };
}

/** The targets as they were on `date`. `history` is sorted by ascending `effectiveDate`. */
export function findTargets(history: readonly DatedTargets[], date: string): Targets {
  return history.findLast((targets) => targets.effectiveDate <= date) ?? DEFAULT_TARGETS;
}

/** As `Targets`, with the water target in the display unit. */
export type TargetsInput = Omit<Targets, 'waterTargetMl'> & { waterTarget: number };

export function toTargetsInput(targets: Targets, unit: VolumeUnit): TargetsInput {
  const { kcalTarget, proteinTargetG, waterTargetMl, stepTarget } = targets;
  return {
    kcalTarget,
    proteinTargetG,
    stepTarget,
    waterTarget: convertFromMl(waterTargetMl, unit),
  };
}

export function createTargetsSchema(
  language: Language,
  unit: VolumeUnit,
): ObjectSchema<TargetsInput> {
  return object({
    kcalTarget: createDecimalSchema({ language, max: 20_000, unit: 'kcal', isInteger: true }),
    proteinTargetG: createDecimalSchema({ language, max: 1000, unit: 'g', isInteger: true }),
    waterTarget: createVolumeSchema(language, unit, 15_000),
    stepTarget: createDecimalSchema({ language, max: 200_000, isInteger: true }),
  });
}
