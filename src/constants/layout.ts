export const SCREEN_PADDING = 16;
export const TAB_BAR_HEIGHT = 60;

/** Below this width, measured in points divided by the font scale, layouts turn compact. */
export const COMPACT_WIDTH = 360;

export const SHADOWS = {
  card: { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.06)' },
  control: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.14)' },
} as const;

export const VALUE_ANIMATION_MS = 500;
export const SHEET_ANIMATION_MS = 250;
