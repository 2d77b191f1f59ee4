import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { CardHeader } from '@/components/ui/CardHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import type { PlanItem } from '@/domain/plan';

import { PlanItemSheet } from './PlanItemSheet';

interface Props {
  date: string;
  items: readonly PlanItem[];
  isReordering: boolean;
  onToggleReordering: () => void;
}

/** The plan's title and actions, or its empty state. */
export function PlanHeader({ date, items, isReordering, onToggleReordering }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const today = useToday();
  const addAction = {
    accessibilityLabel: t('plan.add'),
    onPress: () => openSheet(<PlanItemSheet date={date} />),
  };

  if (items.length === 0) {
    return (
      <View className="py-2">
        <EmptyState
          icon="calendar-clear"
          title={t('plan.emptyTitle')}
          message={t(date === today ? 'plan.emptyToday' : 'plan.emptyOtherDay')}
        >
          <PillButton icon="add" label={t('common.add')} {...addAction} />
        </EmptyState>
      </View>
    );
  }

  if (isReordering) {
    return (
      <CardHeader title={t('plan.title')} subtitle={t('plan.reorderHint')}>
        <PillButton label={t('common.done')} onPress={onToggleReordering} />
      </CardHeader>
    );
  }

  const doneCount = items.filter((item) => item.done).length;
  return (
    <CardHeader
      title={t('plan.title')}
      status={t('plan.doneCount', { doneCount, totalCount: items.length })}
    >
      {items.length > 1 && (
        <IconButton
          icon="swap-vertical"
          color="muted"
          accessibilityLabel={t('plan.reorder')}
          onPress={onToggleReordering}
        />
      )}
      <AddButton {...addAction} />
    </CardHeader>
  );
}
