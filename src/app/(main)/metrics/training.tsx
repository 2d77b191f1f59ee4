import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkoutRow } from '@/components/health/training/WorkoutRow';
import { WorkoutSheet } from '@/components/health/training/WorkoutSheet';
import { WorkoutTotalsCard } from '@/components/health/training/WorkoutTotalsCard';
import { MetricChartCard } from '@/components/metrics/MetricChartCard';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useSheets } from '@/context/sheets';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useTrainingSeries } from '@/hooks/health/useHealthSeries';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';

export default function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const selection = usePeriodSelection();
  const series = useTrainingSeries(selection.period);
  const workouts = useHealthSamples('workout', selection.period);
  return (
    <MetricDetailScreen
      metric="training"
      selection={selection}
      actions={
        <IconButton
          icon="add"
          variant="circle"
          accessibilityLabel={t('health.workout.add')}
          onPress={() => openSheet(<WorkoutSheet />)}
        />
      }
      items={workouts.toReversed()}
      getKey={(workout) => workout.id}
      renderRow={(workout) => <WorkoutRow workout={workout} />}
    >
      {workouts.length > 0 && (
        <>
          <MetricChartCard series={series} period={selection.period} />
          <WorkoutTotalsCard workouts={workouts} />
        </>
      )}
    </MetricDetailScreen>
  );
}
