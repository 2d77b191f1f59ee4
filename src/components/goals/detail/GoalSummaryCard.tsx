import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { StatisticRow, type Statistic } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { countDaysBetween } from '@/domain/dates';
import { findAchievementDate, type AppliedGoalEntry } from '@/domain/goalEntries';
import {
  calculateGoalProgress,
  calculateRemainingAmount,
  isGoalAchieved,
  type Goal,
} from '@/domain/goals';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';
import { useFormatter } from '@/hooks/useFormatter';

const RING_SIZE = 84;
const MAX_RING_FONT_SCALE = 1.2;
const MAX_LARGE_FIGURE_LENGTH = 9;

function GoalStatistics({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatValue, formatChange } = useGoalFormatter();
  const today = useToday();
  const { startValue, currentValue, targetValue, unit, startDate, deadline } = goal;
  const hasTimeLeft = deadline !== null && deadline > today && !isGoalAchieved(goal);
  const statistics: Statistic[] = [
    {
      label: t('goals.start'),
      value: formatValue(startValue, unit),
      detail: formatDate(startDate, 'short'),
    },
    {
      label: t('goals.target'),
      value: formatValue(targetValue, unit),
      detail: deadline === null ? undefined : formatDate(deadline, 'short'),
    },
    hasTimeLeft
      ? {
          label: t('goals.detail.timeLeft'),
          value: t('goals.detail.dayCount', { count: countDaysBetween(today, deadline) }),
        }
      : { label: t('goals.detail.change'), value: formatChange(currentValue - startValue, unit) },
  ];
  return <StatisticRow statistics={statistics} />;
}

interface Props {
  goal: Goal;
  entries: readonly AppliedGoalEntry[];
}

export function GoalSummaryCard({ goal, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatValue, formatProgress, describeStatus } = useGoalFormatter();
  const remainingText = formatValue(calculateRemainingAmount(goal), goal.unit);
  const achievementDate = findAchievementDate(goal, entries);
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <ProgressRing color="calories" size={RING_SIZE} progress={calculateGoalProgress(goal)}>
          {achievementDate ? (
            <Icon name="trophy" color="warning" size={36} />
          ) : (
            <Text variant="cardTitle" weight="bold" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
              {formatProgress(goal)}
            </Text>
          )}
        </ProgressRing>
        <View className="flex-1 gap-0.5">
          {achievementDate ? (
            <Figure variant="title" value={t('goals.status.achieved')} />
          ) : (
            <Figure
              variant={remainingText.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'title'}
              value={remainingText}
              description={t('goals.detail.remaining')}
            />
          )}
          <Text variant="detail" color="muted">
            {achievementDate ? formatRelativeDate(achievementDate) : describeStatus(goal)}
          </Text>
        </View>
      </View>
      <GoalStatistics goal={goal} />
    </Card>
  );
}
