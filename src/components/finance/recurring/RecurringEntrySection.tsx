import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/finance/transactions/PaymentRow';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Section } from '@/components/ui/Section';
import { useSheets } from '@/context/sheets';
import type { RecurringEntry, RecurringStatus } from '@/domain/recurrence';
import { useFormatter } from '@/hooks/useFormatter';

import { RecurringEntryMenu } from './RecurringEntryMenu';

interface Props {
  status: RecurringStatus;
  entries: readonly RecurringEntry[];
}

export function RecurringEntrySection({ status, entries }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const { openSheet } = useSheets();
  if (entries.length === 0) return null;

  function listDetails({ interval, nextDue, endDate }: RecurringEntry): (string | null)[] {
    return [
      t(`finance.intervals.${interval}`),
      status === 'active'
        ? t('finance.recurring.nextDueOn', { date: formatRelativeDate(nextDue, 'short') })
        : null,
      endDate && t('finance.recurring.until', { date: formatDate(endDate, 'short') }),
    ];
  }

  return (
    <Section title={t(`finance.recurring.statuses.${status}`)}>
      <Card padding="rows">
        <DividedList>
          {entries.map((entry) => (
            <PaymentRow
              key={entry.id}
              payment={entry}
              details={listDetails(entry)}
              onPress={() => openSheet(<RecurringEntryMenu entry={entry} />)}
            />
          ))}
        </DividedList>
      </Card>
    </Section>
  );
}
