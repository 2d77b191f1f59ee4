import type { WorkoutType } from '@/domain/health/workoutTypes';

import type { IconName } from './icons';

export const WORKOUT_ICONS: Record<WorkoutType, IconName> = {
  running: 'walk',
  walking: 'footsteps',
  cycling: 'bicycle',
  strength: 'barbell',
  yoga: 'body',
  swimming: 'water',
  hiking: 'trail-sign',
  intervalTraining: 'stopwatch',
  cardio: 'pulse',
  elliptical: 'infinite',
  rowing: 'boat',
  stairs: 'trending-up',
  pilates: 'accessibility',
  stretching: 'accessibility',
  dance: 'musical-notes',
  martialArts: 'hand-left',
  climbing: 'triangle',
  soccer: 'football',
  basketball: 'basketball',
  teamSport: 'people',
  tennis: 'tennisball',
  racketSport: 'tennisball',
  golf: 'golf',
  winterSport: 'snow',
  waterSport: 'boat',
  wheelchair: 'speedometer',
  other: 'fitness',
};
