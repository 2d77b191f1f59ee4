import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HealthCard } from '@/components/health/HealthCard';
import { MetricBarChart } from '@/components/metrics/MetricBarChart';
import { AddButton } from '@/components/ui/AddButton';
import { DividedList } from '@/components/ui/DividedList';
import { useSheets } from '@/context/sheets';
import { sumSamples } from '@/domain/health/samples';
import type { Period } from '@/domain/periods';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useTrainingSeries } from '@/hooks/health/useHealthSeries';
import { formatWithUnit } from '@/hooks/metrics/metricSeries';

import { WorkoutRow } from './WorkoutRow';
import { WorkoutSheet } from './WorkoutSheet';

const MAX_ROW_COUNT = 3;

export function TrainingCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const series = useTrainingSeries(period);
  const workouts = useHealthSamples('workout', period);
  const latestWorkouts = workouts.slice(-MAX_ROW_COUNT).reverse();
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
    >
      {hasWorkouts && (
        <>
          <MetricBarChart series={series} period={period} height={120} />
          <View className="-mb-3 border-t border-border">
            <DividedList>
              {latestWorkouts.map((workout) => (
                <WorkoutRow key={workout.id} workout={workout} />
              ))}
            </DividedList>
          </View>
        </>
      )}
    </HealthCard>
  );
}
