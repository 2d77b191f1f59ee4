import { groupItems } from '@/domain/collections';
import type { Interval } from '@/domain/dates';
import { sumValues } from '@/domain/numbers';

import type { WorkoutType } from './workoutTypes';

export const HEALTH_TYPES = [
  'steps',
  'activeEnergy',
  'workout',
  'sleep',
  'weight',
  'bodyFat',
] as const;

export type HealthType = (typeof HEALTH_TYPES)[number];
export type DailyTotalType = 'steps' | 'activeEnergy';
export type BodyValueType = 'weight' | 'bodyFat';

/** The unit of a sample's `value`. */
export const HEALTH_UNITS: Record<HealthType, string> = {
  steps: 'count',
  activeEnergy: 'kcal',
  workout: 'min',
  sleep: 'min',
  weight: 'kg',
  bodyFat: '%',
};

/** A day's steps or active energy, a workout, a sleep period or a body reading. */
export interface SampleFields extends Interval {
  id: string;
  type: HealthType;
  /** The day on which the sample counts. */
  date: string;
  value: number;
  workoutType: WorkoutType | null;
  /** A workout's energy. It is never added to the day's active energy. */
  kcal: number | null;
}

interface PlatformSample extends SampleFields {
  isManual: false;
}

export interface ManualSample extends SampleFields {
  type: 'weight' | 'workout';
  isManual: true;
}

export type HealthSample = PlatformSample | ManualSample;

export type ManualSampleInput = Pick<
  ManualSample,
  'type' | 'date' | 'value' | 'workoutType' | 'kcal'
>;

/** Oldest first. */
export function compareSamples(a: SampleFields, b: SampleFields): number {
  if (a.date === b.date) return a.end - b.end;
  return a.date < b.date ? -1 : 1;
}

export function sumSamples(samples: readonly SampleFields[]): number {
  return sumValues(samples.map((sample) => sample.value));
}

export function sumSamplesByDate(samples: readonly SampleFields[]): Map<string, number> {
  const groups = groupItems(samples, (sample) => sample.date);
  return new Map([...groups].map(([date, daySamples]) => [date, sumSamples(daySamples)]));
}
