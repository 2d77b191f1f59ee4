const light = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  cardTop: '#FFFFFF',
  cardBottom: '#F9F9FC',
  field: '#EFF1F4',
  selectedSegment: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1A1A2E',
  muted: '#5F6673',
  accent: '#2B7530',
  onAccent: '#FFFFFF',
  accentTint: '#E8F5E9',
  calories: '#43A047',
  protein: '#8B5CF6',
  water: '#1E88E5',
  waterText: '#1565C0',
  waterTint: '#DBECFB',
  steps: '#EA6A12',
  sleep: '#5C6BC0',
  body: '#009688',
  training: '#E5487F',
  warning: '#C77F00',
  warningText: '#935D00',
  danger: '#CC2B2B',
  dangerTint: '#FDEFEF',
  toast: '#26263A',
  onToast: '#F2F2F7',
  toastAction: '#8FE094',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#1C1C1E',
  surface: '#2C2C2E',
  cardTop: '#343436',
  cardBottom: '#2C2C2E',
  field: '#3A3A3C',
  selectedSegment: '#5A5A5E',
  border: '#3F3F42',
  text: '#F2F2F7',
  muted: '#AEAEB4',
  accent: '#6FCF74',
  onAccent: '#0E2410',
  accentTint: '#1A3D20',
  calories: '#66BB6A',
  protein: '#B197FC',
  water: '#4DABF7',
  waterText: '#8CC8FA',
  waterTint: '#293C4E',
  steps: '#FF9F4A',
  sleep: '#8C9EFF',
  body: '#3CC8B8',
  training: '#FF7AA8',
  warning: '#FFC14D',
  warningText: '#FFC14D',
  danger: '#FF8A82',
  dangerTint: '#452726',
  toast: '#4A4A4E',
  onToast: '#F2F2F7',
  toastAction: '#8FE094',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** Opacity of a ring's or bar's track, and of an icon badge's background. */
export const TRACK_OPACITY = 0.16;

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
