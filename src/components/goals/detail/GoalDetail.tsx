import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchivableItemHeader } from '@/components/goals/archive/ArchivableItemHeader';
import { ArchivedNotice } from '@/components/goals/archive/ArchivedNotice';
import { GoalEntrySheet } from '@/components/goals/entry/GoalEntrySheet';
import { GoalSheet } from '@/components/goals/GoalSheet';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import { useSheets } from '@/context/sheets';
import type { Goal } from '@/domain/goals';
import { useGoalEntries } from '@/hooks/goals/useGoalEntries';
import { useGoalArchiveActions } from '@/hooks/goals/useGoals';

import { GoalChartCard } from './GoalChartCard';
import { GoalEntryRow } from './GoalEntryRow';
import { GoalSummaryCard } from './GoalSummaryCard';

export function GoalDetail({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const entries = useGoalEntries(goal);
  const actions = useGoalArchiveActions();
  const isArchived = goal.status === 'archived';
  const updateButton = (
    <Button label={t('goals.update')} onPress={() => openSheet(<GoalEntrySheet goal={goal} />)} />
  );
  return (
    <Screen
      isScrollable={false}
      footer={isArchived ? undefined : updateButton}
      header={
        <ArchivableItemHeader
          area="goals"
          item={goal}
          isArchived={isArchived}
          actions={actions}
          onEdit={() => openSheet(<GoalSheet goal={goal} />)}
        />
      }
    >
      <CardList
        data={entries.toReversed()}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={
          <View className="gap-3">
            {isArchived && <ArchivedNotice onRestore={() => actions.setArchived(goal, false)} />}
            <GoalSummaryCard goal={goal} entries={entries} />
            <GoalChartCard goal={goal} entries={entries} />
            <ListHeading title={t('goals.detail.entries')} />
          </View>
        }
        ListEmptyComponent={
          <Card>
            <EmptyState
              icon="create"
              title={t('goals.detail.emptyTitle')}
              message={t('goals.detail.emptyMessage')}
            />
          </Card>
        }
        renderRow={(entry) => <GoalEntryRow goal={goal} entry={entry} />}
      />
    </Screen>
  );
}
