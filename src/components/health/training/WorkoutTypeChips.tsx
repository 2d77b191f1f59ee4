import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { MenuSheet } from '@/components/ui/sheets/MenuSheet';
import { WORKOUT_ICONS } from '@/constants/workouts';
import { useSheets } from '@/context/sheets';
import { WORKOUT_TYPES, type WorkoutType } from '@/domain/health/workoutTypes';
import type { FieldProps } from '@/hooks/useValidatedForm';

interface Props extends FieldProps<WorkoutType> {
  /** Shown as chips. "More" lists all types. */
  suggestedTypes: readonly WorkoutType[];
}

export function WorkoutTypeChips({ value, onChange, suggestedTypes }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const chipTypes = new Set([...suggestedTypes, value]);
  const options = WORKOUT_TYPES.map((type) => ({
    type,
    label: t(`health.workoutTypes.${type}`),
    icon: WORKOUT_ICONS[type],
    isSelected: type === value,
    onPress: () => onChange(type),
  }));
  return (
    <ChipGroup
      accessibilityLabel={t('health.workout.type')}
      onPressMore={() => openSheet(<MenuSheet title={t('health.workout.type')} items={options} />)}
    >
      {options
        .filter(({ type }) => chipTypes.has(type))
        .map(({ type, ...chipProps }) => (
          <Chip key={type} {...chipProps} />
        ))}
    </ChipGroup>
  );
}
