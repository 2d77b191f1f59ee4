import { and, between, desc, eq, gte, inArray, or, type SQL } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { getCategoryName } from '@/domain/categories';
import { getMonthRange } from '@/domain/dates';
import type { MonthTotals } from '@/domain/monthOverview';
import type { Language } from '@/domain/profile';
import { groupTransactionsByDay, type TransactionDay } from '@/domain/transactions';
import { parseSearchTerms, type TransactionFilter } from '@/domain/transactionSearch';
import { matchValues } from '@/storage/queryParts';
import { transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { listCategories } from './categories';
import { TOTALS_COLUMNS } from './totals';
import { NEWEST_FIRST } from './transactions';

export interface TransactionSearch extends TransactionFilter {
  /** The result has at least this many transactions, if there are that many, and whole days only. */
  minCount: number;
  language: Language;
  t: TFunction;
}

export interface TransactionSearchResult {
  /** Newest first. */
  days: TransactionDay[];
  mayHaveMore: boolean;
  /** Over all matches, loaded or not; null without a filter. */
  totals: Omit<MonthTotals, 'month'> | null;
}

function createScopeCondition({ month, categoryId }: TransactionFilter): SQL | undefined {
  const range = month === null ? undefined : getMonthRange(month);
  return and(
    range && between(transactions.date, range.startDate, range.endDate),
    categoryId === null ? undefined : eq(transactions.categoryId, categoryId),
  );
}

/** SQLite cannot fold umlauts, so the distinct notes and the category names are matched here. */
function createSearchCondition(store: Store, search: TransactionSearch): SQL | undefined {
  const scopeCondition = createScopeCondition(search);
  const terms = parseSearchTerms(search.query, search.language);
  if (terms.length === 0) return scopeCondition;

  const categories = listCategories(store);
  const notes = store.database
    .selectDistinct({ note: transactions.note })
    .from(transactions)
    .where(scopeCondition)
    .all()
    .flatMap(({ note }) => note ?? []);
  const termConditions = terms.map(({ matchesText, amountRange }) => {
    const categoryIds = categories
      .filter((category) => matchesText(getCategoryName(category, search.t)))
      .map((category) => category.id);
    return or(
      matchValues(transactions.note, notes.filter(matchesText)),
      inArray(transactions.categoryId, categoryIds),
      amountRange
        ? between(transactions.amountCents, amountRange.minCents, amountRange.maxCents)
        : undefined,
    );
  });
  return and(scopeCondition, ...termConditions);
}

export function searchTransactions(
  store: Store,
  search: TransactionSearch,
): TransactionSearchResult {
  const { database } = store;
  const condition = createSearchCondition(store, search);
  const [oldestRow] = database
    .select({ date: transactions.date })
    .from(transactions)
    .where(condition)
    .orderBy(desc(transactions.date))
    .limit(1)
    .offset(search.minCount - 1)
    .all();
  const rows = database
    .select()
    .from(transactions)
    .where(and(condition, oldestRow && gte(transactions.date, oldestRow.date)))
    .orderBy(...NEWEST_FIRST)
    .all();
  const [totals = null] = condition
    ? database.select(TOTALS_COLUMNS).from(transactions).where(condition).all()
    : [];
  return { days: groupTransactionsByDay(rows), mayHaveMore: oldestRow !== undefined, totals };
}
