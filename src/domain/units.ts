import { roundDecimal, sumValues } from './numbers';
import type { VolumeUnit, WeightUnit } from './profile';

const ML_PER_OZ = 29.5735295625;
const KG_PER_LB = 0.45359237;

/** The volume as displayed: whole millilitres, or US fluid ounces with one decimal. */
export function convertFromMl(amountMl: number, unit: VolumeUnit): number {
  return unit === 'ml' ? Math.round(amountMl) : roundDecimal(amountMl / ML_PER_OZ, 1);
}

export function convertToMl(amount: number, unit: VolumeUnit): number {
  return Math.round(unit === 'ml' ? amount : amount * ML_PER_OZ);
}

/** The weight as displayed, with one decimal. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return roundDecimal(unit === 'kg' ? weightKg : weightKg / KG_PER_LB, 1);
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

/** As `convertToKg`, but a weight saved as it was displayed keeps `storedKg` exactly. */
export function convertEditedWeight(weight: number, unit: WeightUnit, storedKg: number): number {
  return weight === convertFromKg(storedKg, unit) ? storedKg : convertToKg(weight, unit);
}

/** As `convertToMl`, but an amount saved as it was displayed keeps `storedMl` exactly. */
export function convertEditedVolume(amount: number, unit: VolumeUnit, storedMl: number): number {
  return amount === convertFromMl(storedMl, unit) ? storedMl : convertToMl(amount, unit);
}

/**
 * Adds up stored volumes without their rounding to whole millilitres, which would make four
 * entries of 8 oz (237 ml each) total 32.1 oz.
 */
export function sumVolumesMl(amountsMl: readonly number[], unit: VolumeUnit): number {
  if (unit === 'ml') return sumValues(amountsMl);
  const unroundedAmountsMl = amountsMl.map((amountMl) => {
    const displayedMl = convertFromMl(amountMl, 'oz') * ML_PER_OZ;
    return Math.round(displayedMl) === amountMl ? displayedMl : amountMl;
  });
  return Math.round(sumValues(unroundedAmountsMl));
}
