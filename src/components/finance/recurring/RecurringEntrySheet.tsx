import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentFields } from '@/components/finance/transactions/PaymentFields';
import { ScheduleFields } from '@/components/finance/transactions/ScheduleFields';
import { Notice } from '@/components/ui/Notice';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import {
  findUpcomingDueDate,
  RECURRENCE_INTERVALS,
  type RecurringEntry,
} from '@/domain/recurrence';
import { usePaymentForm } from '@/hooks/finance/usePaymentForm';
import { useRecurringEntryActions } from '@/hooks/finance/useRecurringEntries';

/** Edits the future occurrences of `entry`. */
export function RecurringEntrySheet({ entry }: { entry: RecurringEntry }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { updateEntry } = useRecurringEntryActions();
  const form = usePaymentForm({
    payment: entry,
    date: findUpcomingDueDate(entry, today),
    interval: entry.interval,
    endDate: entry.endDate,
    allowsEarlierEnd: true,
    onSubmit: (input, { interval, endDate }) =>
      updateEntry(entry.id, { ...input, interval: interval ?? entry.interval, endDate }),
  });
  const { date, endDate } = form.values;

  return (
    <FormSheet
      title={t('finance.recurring.editTitle')}
      subtitle={t('finance.recurring.editHint')}
      form={form}
    >
      <PaymentFields form={form} />
      <ScheduleFields
        form={form}
        dateLabel={t('finance.recurring.nextDue')}
        minDate={today}
        minEndDate={entry.startDate}
        intervals={RECURRENCE_INTERVALS}
      />
      {endDate !== null && endDate < date && <Notice message={t('finance.recurring.endedHint')} />}
    </FormSheet>
  );
}
