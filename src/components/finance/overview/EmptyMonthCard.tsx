import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddTransactionButton } from '@/components/finance/transactions/AddTransactionButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MonthOverview } from '@/domain/monthOverview';
import { useFormatter } from '@/hooks/useFormatter';

export function EmptyMonthCard({ overview }: { overview: MonthOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart, formatMoney } = useFormatter();
  const { month, stillDueCents } = overview;
  return (
    <Card>
      <EmptyState
        icon="wallet"
        title={t('finance.overview.emptyTitle', { month: formatDatePart(month, 'month') })}
        message={
          stillDueCents > 0
            ? t('finance.overview.emptyStillDue', { amount: formatMoney(stillDueCents) })
            : t('finance.overview.emptyMessage')
        }
      >
        <AddTransactionButton month={month} variant="pill" />
      </EmptyState>
    </Card>
  );
}
