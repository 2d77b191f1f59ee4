import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { useHabitStatuses } from '@/hooks/habits/useHabitChecks';

import { HabitCard } from './HabitCard';
import { HabitSheet } from './HabitSheet';

export function HabitList(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const statuses = useHabitStatuses(useToday());
  const addAction = {
    accessibilityLabel: t('habits.add'),
    onPress: () => openSheet(<HabitSheet />),
  };
  return (
    <>
      <View className="-mb-1 min-h-11 flex-row items-center gap-2 pt-1">
        <Text variant="heading" role="heading" className="flex-1">
          {t('habits.title')}
        </Text>
        {statuses.length > 0 && <AddButton {...addAction} />}
      </View>
      {statuses.map((status) => (
        <HabitCard key={status.habit.id} status={status} />
      ))}
      {statuses.length === 0 && (
        <Card>
          <EmptyState
            icon="repeat"
            color="steps"
            title={t('habits.emptyTitle')}
            message={t('habits.emptyMessage')}
          >
            <PillButton icon="add" label={t('habits.add')} {...addAction} />
          </EmptyState>
        </Card>
      )}
    </>
  );
}
