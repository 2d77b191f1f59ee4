import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import { shiftDate } from '@/domain/dates';
import { listDueDates, RECURRENCE_INTERVALS, type RecurrenceInterval } from '@/domain/recurrence';
import type { Transaction } from '@/domain/transactions';
import { usePaymentForm } from '@/hooks/finance/usePaymentForm';
import { useRecurringEntryActions } from '@/hooks/finance/useRecurringEntries';
import { useTransactionActions } from '@/hooks/finance/useTransactions';

import { PaymentFields } from './PaymentFields';
import { ScheduleFields } from './ScheduleFields';

interface Props {
  date: string;
  /** Preselects a repetition. */
  defaultInterval?: RecurrenceInterval;
  transaction?: Transaction;
}

/** Adds a transaction on `date`, or edits `transaction`. Either can be made recurring. */
export function TransactionSheet({ date, defaultInterval, transaction }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { logTransaction, updateTransaction, deleteTransaction } = useTransactionActions();
  const { addEntry, repeatTransaction } = useRecurringEntryActions();

  const form = usePaymentForm({
    payment: transaction,
    date,
    interval: defaultInterval ?? null,
    endDate: null,
    onSubmit: (input, { interval, endDate }) => {
      if (interval === null) {
        return transaction ? updateTransaction(transaction.id, input) : logTransaction(input);
      }
      const entry = { ...input, interval, endDate };
      return transaction ? repeatTransaction(transaction.id, entry) : addEntry(entry);
    },
  });

  const { date: startDate, interval, endDate } = form.values;
  const backfillCount = useMemo(() => {
    if (interval === null || startDate >= today) return 0;
    // A stored transaction is itself the first occurrence.
    const nextDue = transaction ? shiftDate(startDate, 1) : startDate;
    return listDueDates({ interval, startDate, endDate, nextDue }, today).length;
  }, [interval, startDate, endDate, transaction, today]);

  const isOccurrence = Boolean(transaction?.recurringId);
  const addTitle = t(interval ? 'finance.recurring.addTitle' : 'finance.transactions.addTitle');
  return (
    <FormSheet
      title={transaction ? t('finance.transactions.editTitle') : addTitle}
      form={form}
      submitLabel={
        backfillCount > 1
          ? t('finance.recurring.backfillAction', { count: backfillCount })
          : undefined
      }
      onDelete={transaction && (() => deleteTransaction(transaction))}
    >
      <PaymentFields form={form} />
      <ScheduleFields
        form={form}
        dateLabel={t(interval ? 'finance.recurring.start' : 'common.date')}
        minEndDate={startDate}
        intervals={isOccurrence ? [] : [null, ...RECURRENCE_INTERVALS]}
      />
      {isOccurrence && <Notice icon="repeat" message={t('finance.transactions.occurrenceHint')} />}
      {backfillCount > 0 && (
        <Notice message={t('finance.recurring.backfill', { count: backfillCount })} />
      )}
    </FormSheet>
  );
}
