import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldProps } from '@/hooks/useValidatedForm';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur' | 'accessibilityLabel'> {
  label: string;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  unit,
  leading,
  trailing,
  onChange,
  error,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-accent' : 'border-transparent';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="detail" weight="medium" color="muted" aria-hidden>
        {label}
      </Text>
      <View
        className={`flex-row items-center gap-2 rounded-xl border-2 bg-field px-3 ${error ? 'border-danger' : focusClass}`}
      >
        {leading}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={unit}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="flex-1 py-3"
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="muted" aria-hidden>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError error={error} />
    </View>
  );
}
