import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import {
  calculateElapsedShare,
  calculateGoalProgress,
  isGoalAchieved,
  type Goal,
} from '@/domain/goals';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';

import { GoalEntrySheet } from './entry/GoalEntrySheet';

function GoalProgress({ goal }: { goal: Goal }): ReactElement {
  const { describeValues, formatProgress } = useGoalFormatter();
  const today = useToday();
  const { id, title, startDate, deadline } = goal;
  const hasMarker = deadline !== null && !isGoalAchieved(goal);
  return (
    <Touchable
      accessibilityLabel={[title, describeValues(goal), formatProgress(goal)].join(', ')}
      onPress={() => router.navigate(`/goals/${id}`)}
      className="gap-1.5 px-4 pt-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {describeValues(goal)}
          </Text>
        </View>
        <Text variant="heading" color={isGoalAchieved(goal) ? 'accent' : 'text'}>
          {formatProgress(goal)}
        </Text>
      </View>
      <ProgressBar
        color="calories"
        progress={calculateGoalProgress(goal)}
        marker={hasMarker ? calculateElapsedShare(startDate, deadline, today) : undefined}
      />
    </Touchable>
  );
}

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { describeStatus } = useGoalFormatter();
  const { openSheet } = useSheets();
  return (
    <Card padding="none">
      <GoalProgress goal={goal} />
      <View className="flex-row items-center gap-1.5 px-4 pb-2.5 pt-0.5">
        {isGoalAchieved(goal) && <Icon name="trophy" color="warning" size={16} />}
        <Text variant="detail" color="muted" className="flex-1">
          {describeStatus(goal)}
        </Text>
        <PillButton
          label={t('goals.update')}
          accessibilityLabel={t('goals.updateLabel', { title: goal.title })}
          onPress={() => openSheet(<GoalEntrySheet goal={goal} />)}
        />
      </View>
    </Card>
  );
}
