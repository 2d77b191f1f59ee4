import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddTransactionButton } from '@/components/finance/transactions/AddTransactionButton';
import { TransactionFilterBar } from '@/components/finance/transactions/TransactionFilterBar';
import { TransactionList } from '@/components/finance/transactions/TransactionList';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { parseMonth } from '@/domain/monthOverview';
import { EMPTY_FILTER, isFilterActive, type TransactionFilter } from '@/domain/transactionSearch';

export default function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const [filter, setFilter] = useState<TransactionFilter>({
    month: parseMonth(parameters.month),
    categoryId: typeof parameters.categoryId === 'string' ? parameters.categoryId : null,
    query: '',
  });
  // Typing stays responsive while the list renders the previous query.
  const deferredFilter = useDeferredValue(filter);

  const emptyState = isFilterActive(deferredFilter) ? (
    <EmptyState
      size="screen"
      icon="search"
      color="muted"
      title={t('finance.transactions.noResultsTitle')}
      message={t('finance.transactions.noResultsMessage')}
    >
      <PillButton
        label={t('finance.transactions.clearFilter')}
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      size="screen"
      icon="wallet"
      title={t('finance.transactions.emptyTitle')}
      message={t('finance.transactions.emptyMessage')}
    >
      <AddTransactionButton month={null} variant="pill" />
    </EmptyState>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('finance.transactions.title')}>
          <AddTransactionButton month={filter.month} variant="circle" />
        </ScreenHeader>
      }
    >
      <TransactionFilterBar filter={filter} onChange={setFilter} />
      <TransactionList filter={deferredFilter} emptyState={emptyState} />
    </Screen>
  );
}
