import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  localeTag: string;
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when the user cancels a dialog. */
  onDismiss?: () => void;
}

export interface DateTimePicker {
  /** A dialog presents itself and reports one value; an inline picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
