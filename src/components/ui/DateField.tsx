import type { ReactElement } from 'react';

import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { clampDate } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { useFormatter } from '@/hooks/useFormatter';

import { PickerField } from './PickerField';
import { DateSheet, type DateLimits } from './sheets/DateTimeSheet';

interface Props extends DateLimits {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  error?: string;
  /** Shown while an optional date is null. */
  placeholder?: string;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  label,
  value,
  onChange,
  error,
  placeholder = MISSING_VALUE,
  onClear,
  ...limits
}: Props): ReactElement {
  const { openSheet } = useSheets();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const initialDate = clampDate(value ?? today, limits.minDate, limits.maxDate);
  return (
    <PickerField
      icon="calendar-outline"
      label={label}
      valueText={value ? formatRelativeDate(value, 'medium') : placeholder}
      error={error}
      onClear={value ? onClear : undefined}
      onPress={() =>
        openSheet(<DateSheet title={label} value={initialDate} onChange={onChange} {...limits} />)
      }
    />
  );
}
