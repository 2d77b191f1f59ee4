import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TimeField } from '@/components/ui/TimeField';
import { calculateDurationMin, calculateEndTime } from '@/domain/plan';
import { useFormatter } from '@/hooks/useFormatter';
import type { FieldProps } from '@/hooks/useValidatedForm';

const DURATIONS_MIN = [15, 30, 60, 120];
const DEFAULT_DURATION_MIN = 60;

interface Props extends FieldProps<number | null> {
  startTime: string;
}

/** Edits a duration in minutes, as an end time or with one of the usual durations. */
export function DurationField({ startTime, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <View className="pb-3">
      <TimeField
        icon="hourglass-outline"
        label={t('plan.endTime')}
        placeholder={t('plan.openEnd')}
        value={value === null ? null : calculateEndTime(startTime, value)}
        defaultTime={calculateEndTime(startTime, DEFAULT_DURATION_MIN)}
        onChange={(endTime) => onChange(calculateDurationMin(startTime, endTime))}
        onClear={() => onChange(null)}
      />
      <ChipGroup>
        {DURATIONS_MIN.map((durationMin) => (
          <Chip
            key={durationMin}
            label={formatDuration(durationMin)}
            isSelected={durationMin === value}
            onPress={() => onChange(durationMin)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
