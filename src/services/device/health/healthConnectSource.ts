import type * as HealthConnect from 'react-native-health-connect';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import type { Interval } from '@/domain/dates';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import type { Workout } from '@/domain/health/workouts';
import type { HealthSource } from '@/services/healthSource';

import {
  convertAggregate,
  convertBodyRecord,
  convertExerciseSession,
  convertInterval,
  convertSleepSession,
} from './healthConnectRecords';

export type HealthConnectApi = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'aggregateGroupByPeriod'
  | 'aggregateRecord'
  | 'readRecords'
  | 'openHealthConnectSettings'
>;

const RECORD_TYPES = {
  steps: 'Steps',
  activeEnergy: 'ActiveCaloriesBurned',
  workout: 'ExerciseSession',
  sleep: 'SleepSession',
  weight: 'Weight',
  bodyFat: 'BodyFat',
} as const satisfies Record<HealthType, HealthConnect.RecordType>;

type TimeRangeFilter = HealthConnect.ReadRecordsOptions['timeRangeFilter'];

function createFilter({ start, end }: Interval): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

export function createHealthConnectSource(api: HealthConnectApi): HealthSource {
  async function readAllPages<Type extends HealthConnect.RecordType>(
    recordType: Type,
    interval: Interval,
  ): Promise<HealthConnect.RecordResult<Type>[]> {
    const timeRangeFilter = createFilter(interval);
    let page = await api.readRecords(recordType, { timeRangeFilter });
    const records = [...page.records];
    // Up to Android 13 the last page's token can be an empty string.
    while (page.pageToken) {
      page = await api.readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
      records.push(...page.records);
    }
    return records;
  }

  /** Every refresh starts with this call, so it also initializes the client for the reads. */
  async function listGrantedTypes(): Promise<HealthType[]> {
    await api.initialize();
    const readableTypes = (await api.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    return HEALTH_TYPES.filter((type) => readableTypes.includes(RECORD_TYPES[type]));
  }

  async function readActiveEnergy(interval: Interval): Promise<number | null> {
    const timeRangeFilter = createFilter(interval);
    return convertAggregate(
      await api.aggregateRecord({ recordType: RECORD_TYPES.activeEnergy, timeRangeFilter }),
    );
  }

  return {
    getPlatform: () => 'healthConnect',
    openPlatformApp: () => Promise.resolve(api.openHealthConnectSettings()),
    listGrantedTypes,

    getAvailability: async () => {
      const status = await api.getSdkStatus();
      if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
      return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'installRequired';
    },

    requestAccess: async () => {
      await api.initialize();
      await api.requestPermission([
        ...Object.values(RECORD_TYPES).map(
          (recordType) => ({ accessType: 'read', recordType }) as const,
        ),
        // Without it, the readable history starts 30 days before the grant.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    },

    readDailyTotals: async (type, interval) => {
      const request = {
        timeRangeFilter: createFilter(interval),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      } as const;
      const days =
        type === 'steps'
          ? await api.aggregateGroupByPeriod({ ...request, recordType: RECORD_TYPES.steps })
          : await api.aggregateGroupByPeriod({ ...request, recordType: RECORD_TYPES.activeEnergy });
      return days.flatMap(({ startTime, result }) => {
        const value = convertAggregate(result);
        // `startTime` is local time without an offset.
        return value === null ? [] : { date: startTime.slice(0, 10), value };
      });
    },

    readAsleepIntervals: async (interval) =>
      (await readAllPages(RECORD_TYPES.sleep, interval)).flatMap(convertSleepSession),

    readWorkouts: async (interval) => {
      const canReadEnergy = (await listGrantedTypes()).includes('activeEnergy');
      const workouts: Workout[] = [];
      // A session has no energy of its own. The requests are sequential because of the burst quota.
      for (const session of await readAllPages(RECORD_TYPES.workout, interval)) {
        const kcal = canReadEnergy ? await readActiveEnergy(convertInterval(session)) : null;
        workouts.push(convertExerciseSession(session, kcal));
      }
      return workouts;
    },

    readBodyReadings: async (type, interval) => {
      const records =
        type === 'weight'
          ? await readAllPages(RECORD_TYPES.weight, interval)
          : await readAllPages(RECORD_TYPES.bodyFat, interval);
      return records.map(convertBodyRecord);
    },
  };
}
