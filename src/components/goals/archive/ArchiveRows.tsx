import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { isGoalAchieved, type Goal } from '@/domain/goals';
import type { Habit } from '@/domain/habits';
import type { ArchivableItem, ArchiveActions } from '@/hooks/goals/useArchiveActions';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';
import { useGoalArchiveActions } from '@/hooks/goals/useGoals';
import { useHabitArchiveActions } from '@/hooks/habits/useHabits';
import { useScheduleLabel } from '@/hooks/habits/useScheduleLabel';

interface Props {
  item: ArchivableItem;
  subtitle: string;
  badge: ReactElement;
  href: Href;
  actions: ArchiveActions;
}

function ArchiveRow({ item, subtitle, badge, href, actions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow
          leading={badge}
          title={item.title}
          subtitle={subtitle}
          onPress={() => router.navigate(href)}
        />
      </View>
      <PillButton
        icon="arrow-undo"
        accessibilityLabel={t('goals.archive.restoreLabel', { title: item.title })}
        onPress={() => actions.setArchived(item, false)}
      />
    </View>
  );
}

export function ArchivedGoalRow({ goal }: { goal: Goal }): ReactElement {
  const { describeValues } = useGoalFormatter();
  const actions = useGoalArchiveActions();
  const badge = isGoalAchieved(goal) ? (
    <IconBadge icon="trophy" color="warning" />
  ) : (
    <IconBadge icon="flag" color="calories" />
  );
  return (
    <ArchiveRow
      item={goal}
      subtitle={describeValues(goal)}
      badge={badge}
      href={`/goals/${goal.id}`}
      actions={actions}
    />
  );
}

export function ArchivedHabitRow({ habit }: { habit: Habit }): ReactElement {
  const scheduleLabel = useScheduleLabel(habit);
  const actions = useHabitArchiveActions();
  return (
    <ArchiveRow
      item={habit}
      subtitle={scheduleLabel}
      badge={<IconBadge icon="repeat" color="steps" />}
      href={`/habits/${habit.id}`}
      actions={actions}
    />
  );
}
