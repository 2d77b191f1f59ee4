import { shiftDate, toInstant, toLocalDate, type Interval } from '@/domain/dates';
import { extendInterval } from '@/domain/health/readIntervals';
import type {
  BodyValueType,
  DailyTotalType,
  HealthType,
  SampleFields,
} from '@/domain/health/samples';
import { removeDuplicateWorkouts, type Workout } from '@/domain/health/workouts';
import { calculateSleepMinutesByDate, listSleepPeriods, type SleepPeriod } from '@/domain/sleep';
import type { BodyReading, DailyTotal, HealthSource } from '@/services/healthSource';

const NO_WORKOUT = { workoutType: null, kcal: null };

// Values that screens add up are rounded here, so that a total equals the sum of its rows.

function convertDailyTotal(type: DailyTotalType, { date, value }: DailyTotal): SampleFields {
  const day = { start: toInstant(date), end: toInstant(shiftDate(date, 1)) };
  return { ...NO_WORKOUT, ...day, id: `${type}/${date}`, type, date, value: Math.round(value) };
}

/** Gives one sample, because a period counts on one date. */
function convertSleepPeriod({ asleepIntervals, ...period }: SleepPeriod): SampleFields[] {
  const fields = { ...NO_WORKOUT, ...period, id: `sleep/${period.start}`, type: 'sleep' } as const;
  const minutesByDate = calculateSleepMinutesByDate(asleepIntervals);
  return [...minutesByDate].map(([date, value]) => ({ ...fields, date, value }));
}

function convertWorkout({ minutes, ...workout }: Workout): SampleFields {
  const date = toLocalDate(workout.start);
  return { ...workout, type: 'workout', date, value: Math.round(minutes) };
}

function convertBodyReading(type: BodyValueType, { id, time, value }: BodyReading): SampleFields {
  return { ...NO_WORKOUT, id, type, date: toLocalDate(time), start: time, end: time, value };
}

async function readAndConvert(
  source: HealthSource,
  type: HealthType,
  interval: Interval,
): Promise<SampleFields[]> {
  switch (type) {
    case 'steps':
    case 'activeEnergy': {
      const totals = await source.readDailyTotals(type, interval);
      return totals.map((total) => convertDailyTotal(type, total));
    }
    case 'sleep':
      return listSleepPeriods(await source.readAsleepIntervals(interval)).flatMap(
        convertSleepPeriod,
      );
    case 'workout':
      return removeDuplicateWorkouts(await source.readWorkouts(interval)).map(convertWorkout);
    case 'weight':
    case 'bodyFat': {
      const readings = await source.readBodyReadings(type, interval);
      return readings.map((reading) => convertBodyReading(type, reading));
    }
  }
}

/** The platform's samples of `type` that start within `interval`. */
export async function readPlatformSamples(
  source: HealthSource,
  type: HealthType,
  interval: Interval,
): Promise<SampleFields[]> {
  const samples = await readAndConvert(source, type, extendInterval(interval));
  return samples.filter(({ start }) => start >= interval.start && start < interval.end);
}
