import type { Interval } from '@/domain/dates';
import type { BodyValueType, DailyTotalType, HealthType } from '@/domain/health/samples';
import type { HealthAvailability } from '@/domain/health/status';
import type { Workout } from '@/domain/health/workouts';

export type HealthPlatform = 'appleHealth' | 'healthConnect';

export interface DailyTotal {
  date: string;
  value: number;
}

export interface BodyReading {
  id: string;
  time: number;
  /** Kilograms, or percent from 0 to 100. */
  value: number;
}

/** Read-only access to the phone's health platform. Intervals start and end at local midnight. */
export interface HealthSource {
  getPlatform: () => HealthPlatform;
  getAvailability: () => Promise<HealthAvailability>;
  /** Shows the system's permission dialog, unless the system considers it answered. */
  requestAccess: () => Promise<void>;
  /** Apple Health hides denials: after its dialog it lists every type, and denied ones read as empty. */
  listGrantedTypes: () => Promise<HealthType[]>;
  /** The platform's own statistics, in which overlapping sources count once. Omits days without data. */
  readDailyTotals: (type: DailyTotalType, interval: Interval) => Promise<DailyTotal[]>;
  /** The time asleep according to every source, so intervals may overlap. */
  readAsleepIntervals: (interval: Interval) => Promise<Interval[]>;
  readWorkouts: (interval: Interval) => Promise<Workout[]>;
  readBodyReadings: (type: BodyValueType, interval: Interval) => Promise<BodyReading[]>;
  /** Opens the platform's app, where the user changes what may be read. */
  openPlatformApp: () => Promise<void>;
}
