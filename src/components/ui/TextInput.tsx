import type { ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type FocusEvent,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/context/appearance';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A frameless input in the app's type and colours. The field around it shows the focus. */
export function TextInput({
  variant = 'body',
  style,
  className = '',
  selectTextOnFocus,
  onFocus,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const isAndroid = Platform.OS === 'android';

  // iOS applies `selectTextOnFocus` only in `focus()`, and so not with `autoFocus`.
  function handleFocus(event: FocusEvent): void {
    const input: Partial<NativeTextInput> = event.target;
    if (selectTextOnFocus) input.setSelection?.(0, inputProps.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      // Android takes the accent from its theme, and would draw this colour opaque.
      selectionColor={isAndroid ? undefined : colors.accent}
      // Android would select again on the next layout, so a second digit would replace the first.
      selectTextOnFocus={selectTextOnFocus && !isAndroid}
      onFocus={handleFocus}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-h-11 min-w-11 ${className}`}
      style={[
        { fontFamily, fontSize, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...inputProps}
    />
  );
}
