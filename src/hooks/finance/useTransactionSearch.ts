import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance';
import type { TransactionFilter } from '@/domain/transactionSearch';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
  searchTransactions,
  type TransactionSearchResult,
} from '@/storage/finance/transactionSearch';
import { categories, transactions } from '@/storage/schema';

const INITIAL_COUNT = 100;

/** The newest matches of `filter`. `loadMore` doubles their number, until `filter` changes. */
export function useTransactionSearch(
  filter: TransactionFilter,
): TransactionSearchResult & { loadMore: () => void } {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const [request, setRequest] = useState({ filter, minCount: INITIAL_COUNT });
  const minCount = request.filter === filter ? request.minCount : INITIAL_COUNT;
  const result = useStoreQuery(
    ['transactionSearch', filter, minCount, language],
    [transactions, categories],
    (store) => searchTransactions(store, { ...filter, minCount, language, t }),
  );
  return {
    ...result,
    loadMore: () => {
      if (result.mayHaveMore) setRequest({ filter, minCount: minCount * 2 });
    },
  };
}
