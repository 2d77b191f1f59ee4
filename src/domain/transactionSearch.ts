import { convertToCents } from './money';
import { parseDecimal } from './numbers';
import type { Language } from './profile';
import { createSearchMatcher } from './search';

const SIGNS_AND_CURRENCY_SYMBOLS = /^[+−\-€$£¥]+|[€$£¥]$/g;

export interface TransactionFilter {
  /** Null for all months. */
  month: string | null;
  /** Null for all categories. */
  categoryId: string | null;
  query: string;
}

export const EMPTY_FILTER: TransactionFilter = { month: null, categoryId: null, query: '' };

export function isFilterActive({ month, categoryId, query }: TransactionFilter): boolean {
  return month !== null || categoryId !== null || query.trim() !== '';
}

/** One word of a query. A transaction matches by its note, its category's name or its amount. */
export interface SearchTerm {
  matchesText: (text: string) => boolean;
  /** Inclusive; null if the word is not a number. */
  amountRange: { minCents: number; maxCents: number } | null;
}

/** "23.80" is that amount, and "23" is any from 23.00 to 23.99. */
function parseAmountRange(word: string, language: Language): SearchTerm['amountRange'] {
  const amount = parseDecimal(word, language);
  if (amount === null) return null;
  const minCents = convertToCents(amount);
  const hasDecimals = /[.,]\d{1,2}$/.test(word);
  return { minCents, maxCents: hasDecimals ? minCents : minCents + 99 };
}

export function parseSearchTerms(query: string, language: Language): SearchTerm[] {
  return query
    .split(/\s+/)
    .map((word) => word.replace(SIGNS_AND_CURRENCY_SYMBOLS, ''))
    .filter((word) => word !== '')
    .map((word) => ({
      matchesText: createSearchMatcher(word),
      amountRange: parseAmountRange(word, language),
    }));
}
