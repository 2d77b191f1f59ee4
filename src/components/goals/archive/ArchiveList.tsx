import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import type { Goal } from '@/domain/goals';
import type { Habit } from '@/domain/habits';
import { useGoals } from '@/hooks/goals/useGoals';
import { useHabits } from '@/hooks/habits/useHabits';

import { ArchivedGoalRow, ArchivedHabitRow } from './ArchiveRows';

export function ArchiveList(): ReactElement {
  const { t } = useTranslation();
  const sections = [
    { key: 'goals', title: t('tabs.goals'), data: useGoals('archived').toReversed() },
    { key: 'habits', title: t('habits.title'), data: useHabits('archived').toReversed() },
  ];
  return (
    <CardSectionList<Goal | Habit, { title: string }>
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => <ListHeading title={section.title} />}
      renderRow={(item) =>
        'schedules' in item ? <ArchivedHabitRow habit={item} /> : <ArchivedGoalRow goal={item} />
      }
      ListEmptyComponent={
        <EmptyState
          size="screen"
          icon="archive"
          title={t('goals.archive.emptyTitle')}
          message={t('goals.archive.emptyMessage')}
        />
      }
    />
  );
}
