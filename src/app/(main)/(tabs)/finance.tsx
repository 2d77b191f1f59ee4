import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetsCard } from '@/components/finance/budgets/BudgetsCard';
import { BalanceCard } from '@/components/finance/overview/BalanceCard';
import { CategorySharesCard } from '@/components/finance/overview/CategorySharesCard';
import { EmptyMonthCard } from '@/components/finance/overview/EmptyMonthCard';
import { FinanceLinksCard } from '@/components/finance/overview/FinanceLinksCard';
import { RecentTransactionsCard } from '@/components/finance/overview/RecentTransactionsCard';
import { TrendCard } from '@/components/finance/overview/TrendCard';
import { AddTransactionButton } from '@/components/finance/transactions/AddTransactionButton';
import { MonthBar } from '@/components/navigation/MonthBar';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/context/selectedDate';
import { getMonth } from '@/domain/dates';
import { parseMonth, toMonthParameter } from '@/domain/monthOverview';
import { useMonthOverview } from '@/hooks/finance/useMonthOverview';

export default function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const month = parseMonth(useLocalSearchParams().month) ?? getMonth(today);
  const overview = useMonthOverview(month);
  const hasTransactions = overview.transactionCount > 0;
  return (
    <TabScreen
      title={t('tabs.finance')}
      actions={
        <>
          <IconButton
            icon="repeat"
            variant="circle"
            accessibilityLabel={t('finance.recurring.title')}
            onPress={() => router.navigate('/finance/recurring')}
          />
          <AddTransactionButton month={month} variant="circle" />
        </>
      }
    >
      <MonthBar
        month={month}
        onChange={(newMonth) => router.setParams({ month: toMonthParameter(newMonth, today) })}
      />
      {hasTransactions ? (
        <BalanceCard overview={overview} />
      ) : (
        <EmptyMonthCard overview={overview} />
      )}
      <BudgetsCard month={month} />
      {hasTransactions && <RecentTransactionsCard month={month} />}
      {overview.expenseCents > 0 && <CategorySharesCard overview={overview} />}
      <TrendCard key={month} trend={overview.trend} />
      <FinanceLinksCard />
    </TabScreen>
  );
}
