import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/context/appearance';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  /** Equal-width digits, for figures in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        // With a line height, iOS can shrink text that fits to its minimum size.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
