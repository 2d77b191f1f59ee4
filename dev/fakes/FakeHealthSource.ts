import {
  clampDate,
  listDates,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type Interval,
} from '@/domain/dates';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import type { HealthAvailability } from '@/domain/health/status';
import type { Clock } from '@/services/clock';
import type { HealthPlatform, HealthSource } from '@/services/healthSource';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState, waitUntilSettled, type FakeState } from './FakeState';
import { createHealthDay, type HealthDay } from './healthDays';

export const HEALTH_PERMISSIONS = ['all', 'some', 'none'] as const;
export const HEALTH_DATASETS = ['typical', 'overlappingSleep', 'empty'] as const;
export const HEALTH_READ_RESULTS = ['success', 'failure', 'pending'] as const;

type Permission = (typeof HEALTH_PERMISSIONS)[number];
type Dataset = (typeof HEALTH_DATASETS)[number];
type ReadResult = (typeof HEALTH_READ_RESULTS)[number];

const ALLOWED_TYPES: Record<Permission, readonly HealthType[]> = {
  all: HEALTH_TYPES,
  some: ['steps', 'workout', 'weight'],
  none: [],
};

export interface FakeHealthSource extends HealthSource {
  simulatedPlatform: FakeState<HealthPlatform>;
  availability: FakeState<HealthAvailability>;
  /** What the user allows in the permission dialog or, later, in the platform's app. */
  permission: FakeState<Permission>;
  dataset: FakeState<Dataset>;
  readResult: FakeState<ReadResult>;
  /** Values by date that replace those of `dataset`. */
  dayOverrides: FakeState<Record<string, HealthDay>>;
  platformAppOpenCount: FakeState<number>;
}

/** The same sleep as a second tracker records it: ten minutes shorter at both ends. */
function createSecondSourceInterval({ start, end }: Interval): Interval {
  return { start: start + 10 * MINUTE_MS, end: end - 10 * MINUTE_MS };
}

export function createFakeHealthSource(device: FakeDevice, clock: Clock): FakeHealthSource {
  const createState = <Value>(name: string, defaultValue: Value): FakeState<Value> =>
    createPersistentFakeState(device, `health.${name}`, defaultValue);
  const controls = {
    simulatedPlatform: createState<HealthPlatform>('platform', 'appleHealth'),
    availability: createState<HealthAvailability>('availability', 'available'),
    permission: createState<Permission>('permission', 'all'),
    dataset: createState<Dataset>('dataset', 'typical'),
    readResult: createState<ReadResult>('readResult', 'success'),
    dayOverrides: createState<Record<string, HealthDay>>('dayOverrides', {}),
    platformAppOpenCount: createState('platformAppOpenCount', 0),
  };
  const { simulatedPlatform, permission, dataset, readResult, platformAppOpenCount } = controls;
  const accessDate = createState<string | null>('accessDate', null);

  async function readDays<Item>(
    type: HealthType,
    { start, end }: Interval,
    listItems: (day: HealthDay, date: string) => Item[],
  ): Promise<Item[]> {
    const result = await waitUntilSettled(readResult);
    if (result === 'failure') throw new Error('simulated health read failure');
    if (!ALLOWED_TYPES[permission.getValue()].includes(type)) return [];

    const today = toLocalDate(clock.getTime());
    const endDate = clampDate(toLocalDate(end - 1), undefined, today);
    return listDates({ startDate: toLocalDate(start), endDate }).flatMap((date) => {
      const day =
        dataset.getValue() === 'empty' ? {} : createHealthDay(date, accessDate.getValue() ?? today);
      return listItems({ ...day, ...controls.dayOverrides.getValue()[date] }, date);
    });
  }

  function listGrantedTypes(): HealthType[] {
    if (accessDate.getValue() === null) return [];
    const hidesDenials = simulatedPlatform.getValue() === 'appleHealth';
    return [...ALLOWED_TYPES[hidesDenials ? 'all' : permission.getValue()]];
  }

  return {
    ...controls,
    getPlatform: simulatedPlatform.getValue,
    getAvailability: () => Promise.resolve(controls.availability.getValue()),
    requestAccess: () => Promise.resolve(accessDate.setValue(toLocalDate(clock.getTime()))),
    listGrantedTypes: () => Promise.resolve(listGrantedTypes()),
    openPlatformApp: () =>
      Promise.resolve(platformAppOpenCount.setValue(platformAppOpenCount.getValue() + 1)),
    readWorkouts: (interval) => readDays('workout', interval, ({ workouts = [] }) => workouts),
    readDailyTotals: (type, interval) =>
      readDays(type, interval, ({ [type]: value }, date) =>
        value === undefined ? [] : [{ date, value }],
      ),
    readBodyReadings: (type, interval) =>
      readDays(type, interval, ({ [type]: value }, date) => {
        const time = toInstant(date, '06:50');
        const isRecorded = value !== undefined && time <= clock.getTime();
        return isRecorded ? [{ id: `${type}/${date}`, time, value }] : [];
      }),
    readAsleepIntervals: (interval) =>
      readDays('sleep', interval, ({ asleepIntervals = [] }) =>
        dataset.getValue() === 'overlappingSleep'
          ? [...asleepIntervals, ...asleepIntervals.map(createSecondSourceInterval)]
          : asleepIntervals,
      ),
  };
}
