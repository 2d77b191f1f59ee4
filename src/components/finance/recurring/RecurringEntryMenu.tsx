import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/ui/sheets/MenuSheet';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import {
  findUpcomingDueDate,
  getRecurringStatus,
  type RecurringEntry,
  type RecurringStatus,
} from '@/domain/recurrence';
import { useCategory } from '@/hooks/finance/useCategories';
import { useRecurringEntryActions } from '@/hooks/finance/useRecurringEntries';
import { useFormatter } from '@/hooks/useFormatter';

import { RecurringEntrySheet } from './RecurringEntrySheet';

export function RecurringEntryMenu({ entry }: { entry: RecurringEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { openSheet } = useSheets();
  const { pauseEntry, resumeEntry, deleteEntry } = useRecurringEntryActions();
  const today = useToday();
  const categoryName = useCategory(entry.categoryId).name;

  const editItem: MenuItem = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => openSheet(<RecurringEntrySheet entry={entry} />),
  };
  const pauseItem: MenuItem = {
    label: t('finance.recurring.pause'),
    description: t('finance.recurring.pauseHint'),
    icon: 'pause-outline',
    onPress: () => pauseEntry(entry.id),
  };
  const resumeItem: MenuItem = {
    label: t('finance.recurring.resume'),
    description: t('finance.recurring.nextDueOn', {
      date: formatRelativeDate(findUpcomingDueDate(entry, today), 'short'),
    }),
    icon: 'play-outline',
    onPress: () => resumeEntry(entry.id),
  };
  const deleteItem: MenuItem = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      openSheet(
        <ConfirmSheet
          title={t('finance.recurring.deleteTitle')}
          message={t('finance.recurring.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteEntry(entry.id)}
        />,
      ),
  };
  const itemsByStatus: Record<RecurringStatus, MenuItem[]> = {
    active: [editItem, pauseItem, deleteItem],
    paused: [editItem, resumeItem, deleteItem],
    ended: [editItem, deleteItem],
  };

  return (
    <MenuSheet
      title={entry.note || categoryName}
      items={itemsByStatus[getRecurringStatus(entry, today)]}
    />
  );
}
