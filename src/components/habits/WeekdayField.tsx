import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  ALL_WEEKDAYS,
  areWeekdaysEqual,
  getReferenceDate,
  WEEKDAY_PRESETS,
} from '@/domain/habitSchedules';
import { useFormatter } from '@/hooks/useFormatter';
import type { FieldProps } from '@/hooks/useValidatedForm';

import { DayCircle } from './DayCircle';

export function WeekdayField({ value, onChange, error }: FieldProps<number[]>): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();

  function toggleWeekday(weekday: number): void {
    if (value.includes(weekday)) onChange(value.filter((other) => other !== weekday));
    else onChange([...value, weekday].sort((a, b) => a - b));
  }

  return (
    <View className="gap-1.5">
      <Text variant="detail" weight="medium" color="muted">
        {t('habits.weekdaysLabel')}
      </Text>
      {/* The negative margin makes room for seven 44 pt targets at 320 pt. */}
      <View className="-mx-2.5 flex-row">
        {ALL_WEEKDAYS.map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={value.includes(weekday)}
            accessibilityLabel={formatDatePart(getReferenceDate(weekday), 'weekday')}
            onPress={() => toggleWeekday(weekday)}
            className="flex-1 items-center justify-center"
          >
            <DayCircle
              text={formatDatePart(getReferenceDate(weekday), 'narrowWeekday')}
              state={value.includes(weekday) ? 'done' : 'due'}
            />
          </Touchable>
        ))}
      </View>
      <FieldError error={error} />
      <ChipGroup>
        {WEEKDAY_PRESETS.map(({ name, weekdays }) => (
          <Chip
            key={name}
            label={t(`habits.presets.${name}`)}
            isSelected={areWeekdaysEqual(value, weekdays)}
            onPress={() => onChange([...weekdays])}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
