import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconBadge } from '@/components/ui/IconBadge';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { MISSING_VALUE } from '@/domain/format/numbers';
import type { Habit } from '@/domain/habits';
import type { HabitStatistics } from '@/domain/habitStatistics';
import { useScheduleLabel } from '@/hooks/habits/useScheduleLabel';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  habit: Habit;
  statistics: HabitStatistics;
}

export function HabitSummaryCard({ habit, statistics }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const scheduleLabel = useScheduleLabel(habit);
  const { streak, bestStreak, doneCount, scheduledCount } = statistics;
  const hasHistory = scheduledCount > 0;
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <IconBadge icon="flame" color={streak > 0 ? 'steps' : 'muted'} size={56} />
        <View className="flex-1">
          <Figure
            variant="title"
            value={t('habits.dayCount', { count: streak })}
            description={t('habits.inARow')}
          />
          <Text variant="detail" color="muted">
            {scheduleLabel}
          </Text>
        </View>
      </View>
      <StatisticRow
        statistics={[
          { label: t('habits.bestStreak'), value: t('habits.dayCount', { count: bestStreak }) },
          { label: t('habits.completionRate'), value: formatPercent(doneCount / scheduledCount) },
          {
            label: t('habits.doneDays'),
            value: t('habits.doneOfScheduled', { doneCount, scheduledCount }),
          },
        ].map(({ label, value }) => ({ label, value: hasHistory ? value : MISSING_VALUE }))}
      />
    </Card>
  );
}
