import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSheets } from '@/context/sheets';

import { TransactionSheet } from './transactions/TransactionSheet';

export function QuickExpenseButton({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <Button
      label={t('finance.kinds.expense')}
      accessibilityLabel={t('finance.today.addExpense')}
      icon="card"
      variant="neutral"
      shape="capsule"
      className="grow"
      onPress={() => openSheet(<TransactionSheet date={date} />)}
    />
  );
}
