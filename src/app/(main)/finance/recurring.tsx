import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecurringEntrySection } from '@/components/finance/recurring/RecurringEntrySection';
import { RecurringSummaryCard } from '@/components/finance/recurring/RecurringSummaryCard';
import { TransactionSheet } from '@/components/finance/transactions/TransactionSheet';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { groupItems } from '@/domain/collections';
import { getRecurringStatus, RECURRING_STATUSES } from '@/domain/recurrence';
import { useRecurringEntries } from '@/hooks/finance/useRecurringEntries';

export default function RecurringEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const today = useToday();
  const entries = useRecurringEntries();
  const entriesByStatus = groupItems(entries, (entry) => getRecurringStatus(entry, today));
  const activeEntries = entriesByStatus.get('active');

  function openEntrySheet(): void {
    openSheet(<TransactionSheet date={today} defaultInterval="monthly" />);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('finance.recurring.title')}>
          <IconButton
            icon="add"
            variant="circle"
            accessibilityLabel={t('finance.recurring.add')}
            onPress={openEntrySheet}
          />
        </ScreenHeader>
      }
    >
      {entries.length === 0 && (
        <EmptyState
          size="screen"
          icon="repeat"
          title={t('finance.recurring.emptyTitle')}
          message={t('finance.recurring.emptyMessage')}
        >
          <PillButton icon="add" label={t('finance.recurring.addTitle')} onPress={openEntrySheet} />
        </EmptyState>
      )}
      {activeEntries && <RecurringSummaryCard entries={activeEntries} />}
      {RECURRING_STATUSES.map((status) => (
        <RecurringEntrySection
          key={status}
          status={status}
          entries={entriesByStatus.get(status) ?? []}
        />
      ))}
    </Screen>
  );
}
