import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For a title that does not scroll away, and so takes its height from the content. */
export const MAX_HEADER_FONT_SCALE = 1.2;
