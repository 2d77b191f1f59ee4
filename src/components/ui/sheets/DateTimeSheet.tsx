import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppearance, useColors } from '@/context/appearance';
import { useServices } from '@/context/services';
import { useCurrentSheet } from '@/context/sheets';
import { toInstant, toLocalDate, toLocalTime } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { Sheet } from './Sheet';

/** Carries a time of day through the picker. No zone changes its offset on this date. */
const REFERENCE_DATE = '2001-01-15';

type PickerSheetProps = Omit<DateTimePickerProps, 'localeTag' | 'accentColor'> & { title: string };

function PickerSheet({
  title,
  value,
  onChange,
  ...pickerProps
}: PickerSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { Picker, presentation } = useServices().dateTimePicker;
  const { isClosing, closeSheet } = useCurrentSheet();
  const { localeTag } = useAppearance();
  const accentColor = useColors().accent;
  const [draftValue, setDraftValue] = useState(value);
  const sharedProps = { ...pickerProps, localeTag, accentColor, value: draftValue };

  function confirmValue(confirmedValue: Date): void {
    closeSheet();
    onChange(confirmedValue);
  }

  if (presentation === 'dialog') {
    return isClosing ? null : (
      <Picker {...sharedProps} onChange={confirmValue} onDismiss={closeSheet} />
    );
  }
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />}
    >
      <Picker {...sharedProps} onChange={setDraftValue} />
    </Sheet>
  );
}

interface Props {
  title: string;
  value: string;
  onChange: (value: string) => void;
}

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

/** The platform's date picker, for a `YYYY-MM-DD` value. */
export function DateSheet({
  title,
  value,
  onChange,
  minDate,
  maxDate,
}: Props & DateLimits): ReactElement {
  return (
    <PickerSheet
      mode="date"
      title={title}
      value={new Date(toInstant(value, '12:00'))}
      minimumDate={minDate ? new Date(toInstant(minDate)) : undefined}
      maximumDate={maxDate ? new Date(toInstant(maxDate, '23:59')) : undefined}
      onChange={(date) => onChange(toLocalDate(date))}
    />
  );
}

/** The platform's time picker, for an `HH:mm` value. */
export function TimeSheet({ title, value, onChange }: Props): ReactElement {
  return (
    <PickerSheet
      mode="time"
      title={title}
      value={new Date(toInstant(REFERENCE_DATE, value))}
      onChange={(time) => onChange(toLocalTime(time))}
    />
  );
}
