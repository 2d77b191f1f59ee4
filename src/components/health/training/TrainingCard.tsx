import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HealthCard } from '@/components/health/HealthCard';
import { MetricBarChart } from '@/components/metrics/MetricBarChart';
import { AddButton } from '@/components/ui/AddButton';
import { DividedList } from '@/components/ui/DividedList';
import { Divider } from '@/components/ui/Divider';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useSheets } from '@/context/sheets';
import { sumSamples, type HealthSample } from '@/domain/health/samples';
import { listWorkoutTotals } from '@/domain/health/workouts';
import type { Period } from '@/domain/periods';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useTrainingSeries } from '@/hooks/health/useHealthSeries';
import { formatWithUnit } from '@/hooks/metrics/metricSeries';
import { useFormatter } from '@/hooks/useFormatter';

import { WorkoutRow } from './WorkoutRow';
import { WorkoutSheet } from './WorkoutSheet';

const MAX_ROW_COUNT = 3;
const MAX_TOTAL_COUNT = 3;

/** The latest workouts and, when those are not all, the largest totals by type. */
function WorkoutSummary({ workouts }: { workouts: readonly HealthSample[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const latestWorkouts = workouts.slice(-MAX_ROW_COUNT).reverse();
  const totals = listWorkoutTotals(workouts).map(({ workoutType, minutes }) => ({
    label: t(`health.workoutTypes.${workoutType}`),
    value: formatDuration(minutes),
  }));
  return (
    <View className="-mt-2 px-4 pb-1">
      {workouts.length > MAX_ROW_COUNT && (
        <View className="pb-3">
          <StatisticRow statistics={totals.slice(0, MAX_TOTAL_COUNT)} />
        </View>
      )}
      <Divider />
      <DividedList>
        {latestWorkouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </DividedList>
    </View>
  );
}

export function TrainingCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const series = useTrainingSeries(period);
  const workouts = useHealthSamples('workout', period);
  const hasWorkouts = workouts.length > 0;
  return (
    <HealthCard
      metric="training"
      period={period}
      value={formatWithUnit(series, hasWorkouts ? sumSamples(workouts) : null)}
      description={
        hasWorkouts
          ? t('health.workout.count', { count: workouts.length })
          : t('health.workout.none')
      }
      action={
        <AddButton
          accessibilityLabel={t('health.workout.add')}
          onPress={() => openSheet(<WorkoutSheet />)}
        />
      }
      footer={hasWorkouts && <WorkoutSummary workouts={workouts} />}
    >
      {hasWorkouts && <MetricBarChart series={series} period={period} height={120} />}
    </HealthCard>
  );
}
