import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { SCREEN_PADDING } from '@/constants/layout';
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
    <SectionList<Goal | Habit, { title: string }>
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 }}
      renderSectionHeader={({ section }) => (
        <View className="py-2">
          <Section title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          {'schedules' in item ? (
            <ArchivedHabitRow habit={item} />
          ) : (
            <ArchivedGoalRow goal={item} />
          )}
        </CardSegment>
      )}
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
