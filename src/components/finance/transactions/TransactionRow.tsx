import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AmountRowProps } from '@/components/finance/AmountRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useSheets } from '@/context/sheets';
import type { Transaction } from '@/domain/transactions';
import { useCategory } from '@/hooks/finance/useCategories';
import { useTransactionActions } from '@/hooks/finance/useTransactions';
import { useFormatter } from '@/hooks/useFormatter';

import { PaymentRow } from './PaymentRow';
import { TransactionSheet } from './TransactionSheet';

interface Props {
  transaction: Transaction;
  showsDate?: boolean;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  showsDate = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { openSheet } = useSheets();
  const { deleteTransaction } = useTransactionActions();
  const { date, note, categoryId, recurringId, origin } = transaction;
  const categoryName = useCategory(categoryId).name;

  function getMarker(): AmountRowProps['marker'] {
    if (recurringId !== null) return { icon: 'repeat', label: t('finance.transactions.recurring') };
    if (origin === 'watch')
      return { icon: 'watch-outline', label: t('finance.transactions.fromWatch') };
    return undefined;
  }

  return (
    <SwipeableRow onDelete={() => deleteTransaction(transaction)}>
      <PaymentRow
        payment={transaction}
        details={[
          note && note !== categoryName ? categoryName : null,
          showsDate ? formatRelativeDate(date, 'short') : null,
        ]}
        marker={getMarker()}
        onPress={() => openSheet(<TransactionSheet date={date} transaction={transaction} />)}
      />
    </SwipeableRow>
  );
});
