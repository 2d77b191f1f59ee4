import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldProps } from '@/hooks/useValidatedForm';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_DISPLAY_LENGTH = 6;
const MAX_FONT_SCALE = 1.2;

interface Props extends FieldProps<string>, Pick<TextInputProps, 'ref'> {
  accessibilityLabel: string;
  /** Before the number: a currency symbol. */
  prefix?: string;
  unit?: string;
  /** Adds minus and plus buttons. */
  onStep?: (direction: -1 | 1) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

/** The large main number of a sheet. */
export function AmountField(props: Props): ReactElement {
  const {
    accessibilityLabel,
    value,
    onChange,
    error,
    prefix,
    unit,
    onStep,
    onSubmit,
    autoFocus = true,
    ref,
  } = props;
  const { t } = useTranslation();
  const textProps = {
    variant: value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-center rounded-control border-2 bg-field p-2.5 ${error ? 'border-danger' : 'border-transparent'}`}
      >
        {onStep && (
          <IconButton
            icon="remove"
            variant="circle"
            accessibilityLabel={t('common.decrease')}
            onPress={() => onStep(-1)}
          />
        )}
        <View className="flex-1 flex-row items-center justify-center">
          {prefix !== undefined && <Text {...textProps}>{prefix}</Text>}
          <View className="min-h-[52px] min-w-11 shrink justify-center">
            {/* The invisible copy gives the input the width of its text. */}
            <Text
              {...textProps}
              numberOfLines={1}
              aria-hidden
              className="px-2 opacity-0"
              style={{ letterSpacing: 0 }}
            >
              {value || '0'}
            </Text>
            <TextInput
              {...textProps}
              ref={ref}
              accessibilityLabel={accessibilityLabel}
              value={value}
              onChangeText={onChange}
              onSubmitEditing={onSubmit}
              placeholder="0"
              inputMode="decimal"
              autoFocus={autoFocus}
              selectTextOnFocus
              className="absolute h-full w-full p-0"
              style={{ textAlign: 'center' }}
            />
          </View>
          {unit !== undefined && (
            <Text
              variant="cardTitle"
              weight="regular"
              color="muted"
              numberOfLines={1}
              className="max-w-[40%] pt-3"
            >
              {unit}
            </Text>
          )}
        </View>
        {onStep && (
          <IconButton
            icon="add"
            variant="circle"
            accessibilityLabel={t('common.increase')}
            onPress={() => onStep(1)}
          />
        )}
      </View>
      <FieldError error={error} />
    </View>
  );
}
