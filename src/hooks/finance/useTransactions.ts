import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';
import type { Transaction, TransactionInput } from '@/domain/transactions';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormatter } from '@/hooks/useFormatter';
import { useLogConfirmation } from '@/hooks/useLogConfirmation';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addTransaction,
  listTransactions,
  updateTransaction,
} from '@/storage/finance/transactions';
import { deleteRow } from '@/storage/rows';
import { transactions } from '@/storage/schema';

/** Newest first. */
export function useTransactions(range: DateRange, maxCount?: number): Transaction[] {
  return useStoreQuery(['transactions', range, maxCount], [transactions], (store) =>
    listTransactions(store, range, maxCount),
  );
}

interface TransactionActions {
  logTransaction: (input: TransactionInput) => boolean;
  updateTransaction: (id: string, input: TransactionInput) => boolean;
  deleteTransaction: (transaction: Transaction) => boolean;
}

export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const writeStore = useStoreWrite();
  const confirmLogged = useLogConfirmation((store, id) => deleteRow(store, transactions, id));
  const deleteWithUndo = useDeleteWithUndo(transactions);

  function confirmTransaction(transaction: Transaction): void {
    const amount = formatMoney(transaction.amountCents);
    confirmLogged([transaction], t(`finance.transactions.logged.${transaction.kind}`, { amount }));
  }

  return {
    logTransaction: (input) =>
      writeStore((store) => addTransaction(store, input), confirmTransaction),
    updateTransaction: (id, input) => writeStore((store) => updateTransaction(store, id, input)),
    deleteTransaction: (transaction) =>
      deleteWithUndo(
        transaction,
        t('finance.transactions.deleted', { amount: formatMoney(transaction.amountCents) }),
      ),
  };
}
