import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { DividedList } from '@/components/ui/DividedList';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { useClockValue } from '@/context/useClockValue';
import { shiftDate, toLocalTime } from '@/domain/dates';
import { getNextFullHour, planItemSchema, type PlanItem } from '@/domain/plan';
import { usePlanActions, useSavePlanItem } from '@/hooks/plan/usePlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm, type FieldProps } from '@/hooks/useValidatedForm';

import { DurationField } from './DurationField';

/** The time picker's initial value on a date other than today. */
const DEFAULT_START_TIME = '09:00';

function PlanDateField({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <View>
      <DateField label={t('common.date')} value={value} onChange={onChange} />
      <ChipGroup>
        {[today, shiftDate(today, 1)].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** Adds an item on `date`, or edits `item`. */
export function PlanItemSheet({ date, item }: { date: string; item?: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { deleteItem } = usePlanActions();
  const today = useToday();
  const nextFullHour = getNextFullHour(useClockValue(toLocalTime));
  const form = useValidatedForm({
    defaultValues: {
      date,
      title: item?.title ?? '',
      startTime: item?.startTime ?? null,
      durationMin: item?.durationMin ?? null,
    },
    schema: planItemSchema,
    onSubmit: useSavePlanItem(item?.id, date),
    onSaved: closeSheet,
  });
  const { startTime } = form.values;

  function clearTimes(): void {
    form.setValue('startTime', null);
    form.setValue('durationMin', null);
  }

  return (
    <FormSheet
      title={t(item ? 'plan.editTitle' : 'plan.addTitle')}
      form={form}
      onDelete={item && (() => deleteItem(item))}
    >
      <TextField
        label={t('plan.titleLabel')}
        placeholder={t('plan.titlePlaceholder')}
        autoFocus={!item}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('title')}
      />
      <DividedList>
        <TimeField
          label={t('plan.startTime')}
          placeholder={t('plan.anyTime')}
          defaultTime={form.values.date === today ? nextFullHour : DEFAULT_START_TIME}
          onClear={clearTimes}
          {...form.getFieldProps('startTime')}
        />
        {startTime !== null && (
          <DurationField startTime={startTime} {...form.getFieldProps('durationMin')} />
        )}
        <PlanDateField {...form.getFieldProps('date')} />
      </DividedList>
    </FormSheet>
  );
}
