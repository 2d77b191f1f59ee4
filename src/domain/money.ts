import type { NumberSchema } from 'yup';

import { getCurrencyFractionDigits } from './format/numbers';
import type { Profile } from './profile';
import { createDecimalSchema } from './validation';

const MAX_AMOUNT = 10_000_000;
export const MAX_AMOUNT_CENTS = MAX_AMOUNT * 100;

export type MoneyProfile = Pick<Profile, 'language' | 'currency'>;

export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

/** The smallest amount of `currency`: 1 for EUR, 100 for JPY. */
export function getMinorUnitCents(currency: string): number {
  return 10 ** (2 - getCurrencyFractionDigits(currency));
}

/**
 * An amount typed in whole units of the currency. A currency without decimals takes integers,
 * unless the edited `storedCents` has hundredths from an earlier currency.
 */
export function createMoneySchema(
  { language, currency }: MoneyProfile,
  storedCents = 0,
): NumberSchema<number> {
  const isInteger = getCurrencyFractionDigits(currency) === 0 && storedCents % 100 === 0;
  return createDecimalSchema({ language, max: MAX_AMOUNT, isInteger });
}
