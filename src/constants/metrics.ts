import type { ColorName } from './colors';
import type { IconName } from './icons';

/** A metric has one colour and one icon everywhere. */
export const METRIC_STYLES = {
  calories: { color: 'calories', icon: 'flame' },
  protein: { color: 'protein', icon: 'fish' },
  water: { color: 'water', icon: 'water' },
  steps: { color: 'steps', icon: 'footsteps' },
  activeEnergy: { color: 'training', icon: 'flash' },
  training: { color: 'training', icon: 'barbell' },
  sleep: { color: 'sleep', icon: 'moon' },
  weight: { color: 'body', icon: 'scale' },
  bodyFat: { color: 'body', icon: 'body' },
} as const satisfies Record<string, { color: ColorName; icon: IconName }>;

export type Metric = keyof typeof METRIC_STYLES;
