import { groupItems } from '@/domain/collections';
import type { Interval } from '@/domain/dates';

import { sumSamples, type SampleFields } from './samples';
import { WORKOUT_TYPES, type WorkoutType } from './workoutTypes';

const SUGGESTION_COUNT = 5;

export interface Workout extends Interval {
  id: string;
  workoutType: WorkoutType;
  /** Excludes pauses where the platform reports them. */
  minutes: number;
  kcal: number | null;
}

function isSameWorkout(a: Interval, b: Interval): boolean {
  const overlapMs = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return overlapMs > Math.max(a.end - a.start, b.end - b.start) / 2;
}

/**
 * A watch and a sports app often both record a workout. Of two that overlap by more than half of
 * the longer one, the longer one stays.
 */
export function removeDuplicateWorkouts(workouts: readonly Workout[]): Workout[] {
  const uniqueWorkouts: Workout[] = [];
  for (const workout of [...workouts].sort((a, b) => b.minutes - a.minutes)) {
    const longerWorkout = uniqueWorkouts.find((other) => isSameWorkout(workout, other));
    if (longerWorkout) longerWorkout.kcal ??= workout.kcal;
    else uniqueWorkouts.push({ ...workout });
  }
  return uniqueWorkouts;
}

export interface WorkoutTotal {
  workoutType: WorkoutType;
  workoutCount: number;
  minutes: number;
}

/** Longest total first. */
export function listWorkoutTotals(workouts: readonly SampleFields[]): WorkoutTotal[] {
  return [...groupItems(workouts, (workout) => workout.workoutType ?? 'other')]
    .map(([workoutType, group]) => ({
      workoutType,
      workoutCount: group.length,
      minutes: sumSamples(group),
    }))
    .sort((a, b) => b.minutes - a.minutes);
}

/** The types with the most time in `workouts`, filled up with common ones. */
export function listSuggestedWorkoutTypes(workouts: readonly SampleFields[]): WorkoutType[] {
  const usedTypes = listWorkoutTotals(workouts).map((total) => total.workoutType);
  return [...new Set([...usedTypes, ...WORKOUT_TYPES])].slice(0, SUGGESTION_COUNT);
}
