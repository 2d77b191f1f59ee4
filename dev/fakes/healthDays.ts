import {
  countDaysBetween,
  getWeekday,
  MINUTE_MS,
  shiftDate,
  toInstant,
  type Interval,
} from '@/domain/dates';
import type { Workout } from '@/domain/health/workouts';
import type { WorkoutType } from '@/domain/health/workoutTypes';
import { roundDecimal } from '@/domain/numbers';

import { createRandom, type Random } from '../random';

/** What the fake platform holds for one date. */
export interface HealthDay {
  steps?: number;
  activeEnergy?: number;
  weight?: number;
  bodyFat?: number;
  asleepIntervals?: Interval[];
  workouts?: Workout[];
}

// The last week is fixed, so that screenshots do not vary. The index is the age in days.
const LAST_WEEK_STEPS = [8000, 12_040, 7720, 10_410, 9180, 6450, 11_240];
const LAST_WEEK_WEIGHTS = [78.3, 78.5, 78.3, undefined, 78.7, 78.5, 78.8];
const UNTRACKED_NIGHT_AGE = 2;

const KCAL_PER_MINUTE = { running: 9.77, cycling: 7.4, swimming: 8.1, yoga: 3.2 };
const SUNDAY_WORKOUT_TYPES = ['cycling', 'cycling', 'swimming', 'yoga'] as const;

function createWorkout(
  date: string,
  workoutType: WorkoutType & keyof typeof KCAL_PER_MINUTE,
  startTime: string,
  minutes: number,
): Workout {
  const start = toInstant(date, startTime);
  const kcal = Math.round(minutes * KCAL_PER_MINUTE[workoutType]);
  const end = start + minutes * MINUTE_MS;
  return { id: `workout/${date}`, workoutType, start, end, minutes, kcal };
}

function createWorkouts(date: string, age: number, random: Random): Workout[] {
  if (age === 0) return [createWorkout(date, 'running', '07:00', 35)];
  if (random.getBoolean(0.15)) return [];
  if (age % 7 === 0) return [createWorkout(date, 'running', '07:00', random.getInteger(28, 48))];
  if (getWeekday(date) !== 7) return [];
  const workoutType = random.pickItem(SUNDAY_WORKOUT_TYPES);
  return [createWorkout(date, workoutType, '10:30', random.getInteger(40, 85))];
}

/** A night with nine minutes awake. */
function createNight(date: string, age: number, random: Random): Interval[] {
  if (age === UNTRACKED_NIGHT_AGE || (age > 6 && random.getBoolean(0.05))) return [];
  const getOffsetMs = (): number => (age === 0 ? 0 : random.getInteger(-50, 50) * MINUTE_MS);
  const wakeTime = age > 0 && getWeekday(date) > 5 ? '07:10' : '06:41';
  return [
    {
      start: toInstant(shiftDate(date, -1), '23:08') + getOffsetMs(),
      end: toInstant(date, '03:20'),
    },
    { start: toInstant(date, '03:29'), end: toInstant(date, wakeTime) + getOffsetMs() },
  ];
}

/** Around 82 kg until 90 days ago, then falling. */
function getBaseWeight(age: number): number {
  return age < 90 ? 78.3 + 3.7 * (age / 90) ** 1.3 : 82 + Math.sin((age - 90) / 45);
}

/** A believable day, the same for equal arguments. `anchorDate` ends the fixed last week. */
export function createHealthDay(date: string, anchorDate: string): HealthDay {
  const age = countDaysBetween(date, anchorDate);
  // Consecutive seeds give correlated first values, which the square avoids.
  const random = createRandom((age + 1000) ** 2);
  const isInLastWeek = age >= 0 && age < 7;
  const steps = LAST_WEEK_STEPS[age] ?? random.getInteger(4800, 13_400);
  const workouts = createWorkouts(date, age, random);
  const weight = roundDecimal(getBaseWeight(Math.max(age, 0)) + random.getInteger(-3, 3) / 10, 1);
  const olderWeight = random.getBoolean(0.75) ? weight : undefined;
  return {
    steps,
    workouts,
    activeEnergy: Math.round(steps * 0.02125) + (workouts[0]?.kcal ?? random.getInteger(120, 260)),
    asleepIntervals: createNight(date, age, random),
    weight: isInLastWeek ? LAST_WEEK_WEIGHTS[age] : olderWeight,
    bodyFat: age % 3 === 0 ? roundDecimal(19.4 + (weight - 78.3) * 0.6, 1) : undefined,
  };
}
