import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleRow } from '@/components/health/SampleRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { WORKOUT_ICONS } from '@/constants/workouts';
import type { HealthSample } from '@/domain/health/samples';
import { useFormatter } from '@/hooks/useFormatter';

export function WorkoutRow({ workout }: { workout: HealthSample }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatDuration, formatNumber } = useFormatter();
  const workoutType = workout.workoutType ?? 'other';
  return (
    <SampleRow
      sample={workout}
      leading={<IconBadge icon={WORKOUT_ICONS[workoutType]} color="training" />}
      title={t(`health.workoutTypes.${workoutType}`)}
      details={[formatRelativeDate(workout.date, 'short'), formatDuration(workout.value)]}
      value={formatNumber(workout.kcal)}
      unit="kcal"
    />
  );
}
