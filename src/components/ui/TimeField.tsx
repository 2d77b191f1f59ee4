import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { useSheets } from '@/context/sheets';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { useFormatter } from '@/hooks/useFormatter';

import { PickerField } from './PickerField';
import { TimeSheet } from './sheets/DateTimeSheet';

interface Props {
  label: string;
  /** `HH:mm`. */
  value: string | null;
  onChange: (time: string) => void;
  error?: string;
  icon?: IconName;
  /** Shown while an optional time is null. */
  placeholder?: string;
  /** The picker's initial time while `value` is null. */
  defaultTime?: string;
  /** Makes the time optional. */
  onClear?: () => void;
}

export function TimeField({
  label,
  value,
  onChange,
  error,
  icon = 'time-outline',
  placeholder = MISSING_VALUE,
  defaultTime = '12:00',
  onClear,
}: Props): ReactElement {
  const { openSheet } = useSheets();
  const { formatTime } = useFormatter();
  return (
    <PickerField
      icon={icon}
      label={label}
      valueText={value ? formatTime(value) : placeholder}
      error={error}
      onClear={value ? onClear : undefined}
      onPress={() =>
        openSheet(<TimeSheet title={label} value={value ?? defaultTime} onChange={onChange} />)
      }
    />
  );
}
