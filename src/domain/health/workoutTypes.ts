/** The most common ones come first. Manual workouts store these names, so never rename one. */
export const WORKOUT_TYPES = [
  'running',
  'walking',
  'cycling',
  'strength',
  'yoga',
  'swimming',
  'hiking',
  'intervalTraining',
  'cardio',
  'elliptical',
  'rowing',
  'stairs',
  'pilates',
  'stretching',
  'dance',
  'martialArts',
  'climbing',
  'soccer',
  'basketball',
  'teamSport',
  'tennis',
  'racketSport',
  'golf',
  'winterSport',
  'waterSport',
  'wheelchair',
  'other',
] as const;

export type WorkoutType = (typeof WORKOUT_TYPES)[number];

/** A platform's activity codes for each workout type. */
export type ActivityCodes = Record<Exclude<WorkoutType, 'other'>, readonly number[]>;

export function findWorkoutType(activityCodes: ActivityCodes, code: number): WorkoutType {
  return (
    WORKOUT_TYPES.find((type) => type !== 'other' && activityCodes[type].includes(code)) ?? 'other'
  );
}
