import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  clampDate,
  getMonth,
  shiftMonth,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, '0'));

interface OptionProps {
  text: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Option({
  text,
  accessibilityLabel = text,
  isSelected,
  isDisabled,
  onPress,
}: OptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center rounded-full ${isSelected ? 'bg-accent' : ''}`}
    >
      <Text color={isSelected ? 'onAccent' : 'text'}>{text}</Text>
    </Touchable>
  );
}

/** Each day's accessibility label is its `YYYY-MM-DD` date. */
function FakeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const [month, setMonth] = useState(getMonth(toLocalDate(value)));
  const [minDate, maxDate] = [minimumDate, maximumDate].map((limit) => limit && toLocalDate(limit));
  return (
    <View className="h-[332px]">
      <View className="flex-row items-center">
        <Text variant="cardTitle" className="flex-1">
          {formatDatePart(month, 'monthAndYear')}
        </Text>
        <IconButton
          icon="chevron-back"
          color="accent"
          accessibilityLabel={t('common.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          color="accent"
          accessibilityLabel={t('common.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <MonthCalendar
        month={month}
        renderDay={(date) => (
          <Option
            text={String(Number(date.slice(8)))}
            accessibilityLabel={date}
            isSelected={date === toLocalDate(value)}
            isDisabled={clampDate(date, minDate, maxDate) !== date}
            onPress={() => onChange(new Date(toInstant(date, '12:00')))}
          />
        )}
      />
    </View>
  );
}

/** Hours are labelled "14" and minutes ":30". */
function FakeTimePicker({ value, onChange }: DateTimePickerProps): ReactElement {
  const { formatTime } = useFormatter();
  const [selectedHour, selectedMinute] = toLocalTime(value).split(':');
  const selectTime = (time: string): void =>
    onChange(new Date(toInstant(toLocalDate(value), time)));
  return (
    <View className="gap-2">
      <Text variant="title" className="text-center">
        {formatTime(value.getTime())}
      </Text>
      <View className="flex-row flex-wrap">
        {HOURS.map((hour) => (
          <View key={hour} className="w-1/6">
            <Option
              text={hour}
              isSelected={hour === selectedHour}
              onPress={() => selectTime(`${hour}:${selectedMinute}`)}
            />
          </View>
        ))}
      </View>
      <Divider />
      <View className="flex-row flex-wrap">
        {MINUTES.map((minute) => (
          <View key={minute} className="w-1/6">
            <Option
              text={`:${minute}`}
              isSelected={minute === selectedMinute}
              onPress={() => selectTime(`${selectedHour}:${minute}`)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function FakePicker(props: DateTimePickerProps): ReactElement {
  return props.mode === 'date' ? <FakeDatePicker {...props} /> : <FakeTimePicker {...props} />;
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', Picker: FakePicker };
}
