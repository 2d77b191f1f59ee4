import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';

function InlinePicker({ localeTag, onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={localeTag}
      onValueChange={(_event, value) => onChange(value)}
      style={{ alignSelf: 'center' }}
    />
  );
}

function DialogPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={(_event, value) => props.onChange(value)}
      onDismiss={props.onDismiss}
    />
  );
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: InlinePicker }
    : { presentation: 'dialog', Picker: DialogPicker };
}
