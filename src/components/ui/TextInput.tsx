import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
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
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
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
