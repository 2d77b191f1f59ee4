import type { Language } from './profile';

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d{0,2}))?$/;
const POINT_GROUPS_WITH_DECIMALS = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/;
const COMMA_GROUPS_WITH_DECIMALS = /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{0,2})$/;
/** Austria groups with a space and Switzerland with an apostrophe. */
const UNAMBIGUOUS_GROUPS = /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/;
const GROUPED_INTEGER: Record<Language, RegExp> = {
  de: /^([1-9]\d{0,2}(?:\.\d{3})+)$/,
  en: /^([1-9]\d{0,2}(?:,\d{3})+)$/,
};

/**
 * Accepts a comma or a point as the decimal mark in either language, because keypads differ.
 * Returns null for more than two decimals and for any other text.
 */
export function parseDecimal(text: string, language: Language): number | null {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−+]/, '');
  const match =
    PLAIN_NUMBER.exec(unsignedText) ??
    GROUPED_INTEGER[language].exec(unsignedText) ??
    UNAMBIGUOUS_GROUPS.exec(unsignedText) ??
    POINT_GROUPS_WITH_DECIMALS.exec(unsignedText) ??
    COMMA_GROUPS_WITH_DECIMALS.exec(unsignedText);
  const [, integerPart = '', fractionPart = ''] = match ?? [];
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  if (!Number.isFinite(magnitude)) return null;
  return /^[-−]/.test(trimmedText) ? 0 - magnitude : magnitude;
}

/** Rounds half away from zero, ignoring binary representation error (1.005 gives 1.01). */
export function roundDecimal(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(15))) / factor;
  return value < 0 ? 0 - magnitude : magnitude;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function calculateAverage(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}
