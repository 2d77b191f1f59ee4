import type { ColorName } from '@/constants/colors';

export const BUTTON_VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
  tinted: { backgroundClass: 'bg-accentTint', color: 'accent' },
  neutral: { backgroundClass: 'bg-field', color: 'text' },
  water: { backgroundClass: 'bg-waterTint', color: 'waterText' },
  danger: { backgroundClass: 'bg-dangerTint', color: 'danger' },
  plain: { backgroundClass: 'bg-transparent', color: 'accent' },
} as const satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
