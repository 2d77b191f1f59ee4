import type * as HealthKit from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
} from '@kingstinct/react-native-healthkit/types';
import { Linking } from 'react-native';

import { toLocalDate, type Interval } from '@/domain/dates';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import type { Workout } from '@/domain/health/workouts';
import { findWorkoutType } from '@/domain/health/workoutTypes';
import type { HealthSource } from '@/services/healthSource';

import { HEALTH_KIT_ACTIVITIES } from './healthKitActivities';

export type HealthKitApi = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailableAsync'
  | 'requestAuthorization'
  | 'getRequestStatusForAuthorization'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryQuantitySamples'
  | 'queryCategorySamples'
  | 'queryWorkoutSamples'
>;

const IDENTIFIERS = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workout: 'HKWorkoutTypeIdentifier',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  weight: 'HKQuantityTypeIdentifierBodyMass',
  bodyFat: 'HKQuantityTypeIdentifierBodyFatPercentage',
} as const satisfies Record<HealthType, HealthKit.ObjectTypeIdentifier>;

/** Without a unit, HealthKit answers in the user's preferred one. */
const UNITS = { steps: 'count', activeEnergy: 'kcal', weight: 'kg', bodyFat: '%' } as const;
const AUTHORIZATION = { toRead: Object.values(IDENTIFIERS) };
const NO_LIMIT = 0;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

function createFilter({ start, end }: Interval): { date: HealthKit.DateFilter } {
  return { date: { startDate: new Date(start), endDate: new Date(end) } };
}

function convertInterval({ startDate, endDate }: { startDate: Date; endDate: Date }): Interval {
  return { start: startDate.getTime(), end: endDate.getTime() };
}

function convertWorkout(workout: HealthKit.WorkoutSampleTyped): Workout {
  return {
    ...convertInterval(workout),
    id: workout.uuid,
    workoutType: findWorkoutType(HEALTH_KIT_ACTIVITIES, workout.workoutActivityType),
    minutes: workout.duration.quantity / 60,
    kcal: workout.totalEnergyBurned?.quantity ?? null,
  };
}

export function createHealthKitSource(api: HealthKitApi): HealthSource {
  return {
    getPlatform: () => 'appleHealth',
    openPlatformApp: () => Linking.openURL('x-apple-health://'),

    getAvailability: async () =>
      (await api.isHealthDataAvailableAsync()) ? 'available' : 'unsupported',

    requestAccess: async () => {
      await api.requestAuthorization(AUTHORIZATION);
    },

    listGrantedTypes: async () => {
      const status = await api.getRequestStatusForAuthorization(AUTHORIZATION);
      return status === AuthorizationRequestStatus.shouldRequest ? [] : [...HEALTH_TYPES];
    },

    readDailyTotals: async (type, interval) => {
      const days = await api.queryStatisticsCollectionForQuantity(
        IDENTIFIERS[type],
        ['cumulativeSum'],
        new Date(interval.start),
        { day: 1 },
        { unit: UNITS[type], filter: createFilter(interval) },
      );
      return days.flatMap(({ startDate, sumQuantity }) =>
        startDate && sumQuantity
          ? { date: toLocalDate(startDate), value: sumQuantity.quantity }
          : [],
      );
    },

    readAsleepIntervals: async (interval) => {
      const options = { limit: NO_LIMIT, filter: createFilter(interval) };
      const samples = await api.queryCategorySamples(IDENTIFIERS.sleep, options);
      return samples.filter(({ value }) => ASLEEP_VALUES.includes(value)).map(convertInterval);
    },

    readWorkouts: async (interval) => {
      const options = { limit: NO_LIMIT, filter: createFilter(interval) };
      const proxies = await api.queryWorkoutSamples(options);
      return proxies.map((proxy) => convertWorkout(proxy.toJSON()));
    },

    readBodyReadings: async (type, interval) => {
      const options = { limit: NO_LIMIT, unit: UNITS[type], filter: createFilter(interval) };
      const samples = await api.queryQuantitySamples(IDENTIFIERS[type], options);
      return samples.map(({ uuid, startDate, quantity }) => ({
        id: uuid,
        time: startDate.getTime(),
        // HealthKit's percent unit is a fraction from 0 to 1.
        value: type === 'bodyFat' ? quantity * 100 : quantity,
      }));
    },
  };
}
