import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionRow } from '@/components/finance/transactions/TransactionRow';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { PillButton } from '@/components/ui/PillButton';
import { useToday } from '@/context/selectedDate';
import { getMonthRange } from '@/domain/dates';
import { toMonthParameter } from '@/domain/monthOverview';
import { useTransactions } from '@/hooks/finance/useTransactions';

const ROW_COUNT = 5;

export function RecentTransactionsCard({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const transactions = useTransactions(getMonthRange(month), ROW_COUNT);

  function openList(): void {
    const params = { month: toMonthParameter(month, today) };
    router.navigate({ pathname: '/finance/transactions', params });
  }

  return (
    <Card padding="rows">
      <DividedList>
        <CardHeader title={t('finance.transactions.title')}>
          <PillButton
            variant="plain"
            label={t('finance.transactions.seeAll')}
            accessibilityLabel={t('finance.transactions.seeAllLabel')}
            onPress={openList}
          />
        </CardHeader>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} showsDate />
        ))}
      </DividedList>
    </Card>
  );
}
