import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { DividedList } from '@/components/ui/DividedList';
import { PickerField } from '@/components/ui/PickerField';
import { MenuSheet } from '@/components/ui/sheets/MenuSheet';
import { useSheets } from '@/context/sheets';
import type { RecurrenceInterval } from '@/domain/recurrence';
import type { PaymentForm } from '@/hooks/finance/usePaymentForm';

interface Props {
  form: PaymentForm;
  dateLabel: string;
  minDate?: string;
  minEndDate: string;
  /** The choices of the Repeat field, where null is "Never". Empty hides the field. */
  intervals: readonly (RecurrenceInterval | null)[];
}

/** Date, interval and end date. */
export function ScheduleFields({
  form,
  dateLabel,
  minDate,
  minEndDate,
  intervals,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const getIntervalLabel = (interval: RecurrenceInterval | null): string =>
    t(`finance.intervals.${interval ?? 'never'}`);

  function openIntervalMenu(): void {
    openSheet(
      <MenuSheet
        title={t('finance.recurring.repeat')}
        items={intervals.map((interval) => ({
          label: getIntervalLabel(interval),
          isSelected: interval === form.values.interval,
          onPress: () => form.setValue('interval', interval),
        }))}
      />,
    );
  }

  return (
    <DividedList>
      <DateField label={dateLabel} minDate={minDate} {...form.getFieldProps('date')} />
      {intervals.length > 0 && (
        <PickerField
          icon="repeat"
          label={t('finance.recurring.repeat')}
          valueText={getIntervalLabel(form.values.interval)}
          onPress={openIntervalMenu}
        />
      )}
      {form.values.interval !== null && (
        <DateField
          label={t('finance.recurring.end')}
          placeholder={t('finance.recurring.noEnd')}
          minDate={minEndDate}
          onClear={() => form.setValue('endDate', null)}
          {...form.getFieldProps('endDate')}
        />
      )}
    </DividedList>
  );
}
