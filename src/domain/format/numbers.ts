import { roundDecimal } from '@/domain/numbers';
import type { Units } from '@/domain/profile';
import { convertFromKg, convertFromMl } from '@/domain/units';

/** Shown in place of a value that is unknown. */
export const MISSING_VALUE = '–';

export interface NumberFormatter {
  /** Shows at most `fractionDigits` decimals (default 0). */
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  /** Shows exactly `fractionDigits` decimals. */
  formatFixed: (value: number, fractionDigits: number) => string;
  /** The text that prefills a field: ungrouped, and readable by `parseDecimal`. */
  formatInput: (value: number) => string;
  formatPercent: (fraction: number) => string;
  formatMoney: (amountCents: number) => string;
  /** As `formatMoney`, with "+" before a positive amount. */
  formatSignedMoney: (amountCents: number) => string;
  /** As `formatInput`, with two decimals or none. */
  formatMoneyInput: (amountCents: number) => string;
  /** The currency's symbol, on the side of the number where the locale puts it. */
  getCurrencyAffixes: () => { prefix?: string; suffix?: string };
  formatVolume: (amountMl: number) => string;
  formatWeight: (weightKg: number) => string;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Cached, because constructing a format costs far more than using it. */
function getNumberFormat(localeTag: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = localeTag + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(localeTag, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

/** 2 for EUR, 0 for JPY; never more than the 2 decimals that are stored. */
export function getCurrencyFractionDigits(currency: string): number {
  const options = getNumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return Math.min(options.maximumFractionDigits ?? 2, 2);
}

/** Prefixes "+" to the formatted `text` of a positive `value`. */
export function addPlusSign(value: number, text: string): string {
  return value > 0 ? `+${text}` : text;
}

export function createNumberFormatter(localeTag: string, units: Units): NumberFormatter {
  const { currency, unitVolume, unitWeight } = units;
  const currencyFractionDigits = getCurrencyFractionDigits(currency);

  function formatRounded(
    value: number,
    digits: number,
    options?: Intl.NumberFormatOptions,
  ): string {
    return getNumberFormat(localeTag, { maximumFractionDigits: digits, ...options })
      .format(roundDecimal(value, digits))
      .replace('-', '−');
  }

  function formatFixed(value: number, digits: number): string {
    return formatRounded(value, digits, { minimumFractionDigits: digits });
  }

  function formatMoney(amountCents: number): string {
    // An amount entered in another currency keeps its hundredths in a currency without any.
    const digits = amountCents % 100 === 0 ? currencyFractionDigits : 2;
    const text = formatRounded(amountCents / 100, digits, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
    });
    // ICU gives en-DE "€1,200.50" beside "1.200,5", so the digits come from the number format.
    return text.replace(/\d(.*\d)?/, formatFixed(Math.abs(amountCents) / 100, digits));
  }

  return {
    formatNumber: (value, digits = 0) =>
      value === null ? MISSING_VALUE : formatRounded(value, digits),
    formatFixed,
    formatInput: (value) => formatRounded(value, 2, { useGrouping: false }),
    formatPercent: (fraction) =>
      getNumberFormat(localeTag, { style: 'percent' }).format(roundDecimal(fraction, 2)),
    formatMoney,
    formatSignedMoney: (amountCents) => addPlusSign(amountCents, formatMoney(amountCents)),
    formatMoneyInput: (amountCents) =>
      formatRounded(amountCents / 100, 2, {
        useGrouping: false,
        minimumFractionDigits: amountCents % 100 === 0 ? 0 : 2,
      }),
    getCurrencyAffixes: () => {
      // Hermes on iOS has no formatToParts.
      const [prefix, suffix] = formatMoney(0).split(/0(?:.00)?/);
      return { prefix: prefix?.trim() || undefined, suffix: suffix?.trim() || undefined };
    },
    formatVolume: (amountMl) =>
      `${formatRounded(convertFromMl(amountMl, unitVolume), 1)} ${unitVolume}`,
    formatWeight: (weightKg) =>
      `${formatFixed(convertFromKg(weightKg, unitWeight), 1)} ${unitWeight}`,
  };
}
