import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { sumSamples, type HealthSample } from '@/domain/health/samples';
import { listWorkoutTotals } from '@/domain/health/workouts';
import { useFormatter } from '@/hooks/useFormatter';

/** Each workout type's time, with its share of the total as a bar. */
export function WorkoutTotalsCard({
  workouts,
}: {
  workouts: readonly HealthSample[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const totalMinutes = sumSamples(workouts);
  return (
    <Card padding="rows">
      <CardHeader
        title={t('health.workout.byType')}
        subtitle={`${formatDuration(totalMinutes)} · ${t('health.workout.count', { count: workouts.length })}`}
      />
      {listWorkoutTotals(workouts).map(({ workoutType, workoutCount, minutes }) => (
        <View key={workoutType} accessible className="py-2">
          <View className="flex-row items-baseline gap-2">
            <Text className="flex-1">
              {t(`health.workoutTypes.${workoutType}`)}
              <Text variant="detail" color="muted">{`  ${workoutCount}×`}</Text>
            </Text>
            <Text isTabular>{formatDuration(minutes)}</Text>
          </View>
          <ProgressBar color="training" progress={minutes / Math.max(totalMinutes, 1)} />
        </View>
      ))}
    </Card>
  );
}
