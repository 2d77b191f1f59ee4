import {
  ExerciseSegmentType,
  SleepStageType,
  type AggregateResult,
  type RecordResult,
} from 'react-native-health-connect';

import { MINUTE_MS, type Interval } from '@/domain/dates';
import type { Workout } from '@/domain/health/workouts';
import { findWorkoutType } from '@/domain/health/workoutTypes';
import { sumValues } from '@/domain/numbers';
import type { BodyReading } from '@/services/healthSource';

import { HEALTH_CONNECT_ACTIVITIES } from './healthConnectActivities';

/** The library's constants lack this stage. */
const AWAKE_IN_BED = 7;

const { SLEEPING, LIGHT, DEEP, REM, AWAKE, OUT_OF_BED } = SleepStageType;
const ASLEEP_STAGES: number[] = [SLEEPING, LIGHT, DEEP, REM];
const AWAKE_STAGES: number[] = [AWAKE, OUT_OF_BED, AWAKE_IN_BED];

export function convertInterval(record: { startTime: string; endTime: string }): Interval {
  return { start: Date.parse(record.startTime), end: Date.parse(record.endTime) };
}

/** The library reports missing data as 0, which only the empty `dataOrigins` tells from a real 0. */
export function convertAggregate(
  result: AggregateResult<'Steps'> | AggregateResult<'ActiveCaloriesBurned'>,
): number | null {
  const total =
    'COUNT_TOTAL' in result ? result.COUNT_TOTAL : result.ACTIVE_CALORIES_TOTAL.inKilocalories;
  return total === 0 && result.dataOrigins.length === 0 ? null : total;
}

/** The asleep stages or, for a source that records none, the session without its awake stages. */
export function convertSleepSession(session: RecordResult<'SleepSession'>): Interval[] {
  const listStages = (stageTypes: number[]): Interval[] =>
    (session.stages ?? []).filter(({ stage }) => stageTypes.includes(stage)).map(convertInterval);

  const asleepStages = listStages(ASLEEP_STAGES);
  if (asleepStages.length > 0) return asleepStages;

  const intervals: Interval[] = [];
  let remainder = convertInterval(session);
  for (const awakeStage of listStages(AWAKE_STAGES).sort((a, b) => a.start - b.start)) {
    intervals.push({ start: remainder.start, end: awakeStage.start });
    remainder = { start: awakeStage.end, end: remainder.end };
  }
  return [...intervals, remainder];
}

export function convertExerciseSession(
  session: RecordResult<'ExerciseSession'>,
  kcal: number | null,
): Workout {
  const interval = convertInterval(session);
  const pauses = (session.segments ?? [])
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(convertInterval);
  const pausedMs = sumValues(pauses.map(({ start, end }) => end - start));
  return {
    ...interval,
    id: session.metadata?.id ?? `workout/${session.startTime}`,
    workoutType: findWorkoutType(HEALTH_CONNECT_ACTIVITIES, session.exerciseType),
    minutes: (interval.end - interval.start - pausedMs) / MINUTE_MS,
    kcal,
  };
}

export function convertBodyRecord(
  record: RecordResult<'Weight'> | RecordResult<'BodyFat'>,
): BodyReading {
  const value = 'weight' in record ? record.weight.inKilograms : record.percentage;
  return {
    id: record.metadata?.id ?? `${record.time}/${value}`,
    time: Date.parse(record.time),
    value,
  };
}
