import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis as Sleep,
  WorkoutActivityType,
  type CategorySampleTyped,
  type QuantitySample,
  type QueryStatisticsResponse,
  type WorkoutSample,
} from '@kingstinct/react-native-healthkit/types';

import { calculateSleepMinutesByDate } from '@/domain/sleep';

import { createHealthKitSource, type HealthKitApi } from './healthKitSource';

const INTERVAL = { start: Date.parse('2026-03-28T00:00'), end: Date.parse('2026-03-31T00:00') };
const FILTER = {
  date: { startDate: new Date('2026-03-27T23:00Z'), endDate: new Date('2026-03-30T22:00Z') },
};
const PHONE = { name: 'Phone', bundleIdentifier: 'com.apple.health.phone' };
const WATCH = { name: 'Watch', bundleIdentifier: 'com.apple.health.watch' };

function createBaseSample(start = '2026-03-28T07:00', end = start) {
  return {
    uuid: 'sample-1',
    startDate: new Date(start),
    endDate: new Date(end),
    hasUndeterminedDuration: false,
    metadata: {},
    sourceRevision: { source: WATCH, operatingSystemVersion: '26.0' },
    sampleType: {
      identifier: '',
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
  };
}

type SleepSample = CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>;

function createSleepSample(value: Sleep, start: string, end: string): SleepSample {
  return {
    ...createBaseSample(start, end),
    categoryType: 'HKCategoryTypeIdentifierSleepAnalysis',
    value,
  };
}

function createQuantitySample(
  quantityType: QuantitySample['quantityType'],
  quantity: number,
  unit: string,
): QuantitySample {
  return { ...createBaseSample(), quantityType, quantity, unit };
}

function createStatistics(start: string, quantity?: number): QueryStatisticsResponse {
  const sumQuantity = quantity === undefined ? undefined : { quantity, unit: 'count' };
  return { startDate: new Date(start), sumQuantity, sources: [PHONE, WATCH] };
}

interface StoredData {
  requestStatus?: AuthorizationRequestStatus;
  statistics?: QueryStatisticsResponse[];
  quantitySamples?: QuantitySample[];
  sleepSamples?: SleepSample[];
  workouts?: WorkoutSample[];
}

function createSource(data: StoredData = {}) {
  const workoutProxies = (data.workouts ?? []).map((workout) => ({ toJSON: () => workout }));
  const api = {
    isHealthDataAvailableAsync: jest.fn().mockResolvedValue(true),
    requestAuthorization: jest.fn().mockResolvedValue(true),
    getRequestStatusForAuthorization: jest.fn().mockResolvedValue(data.requestStatus),
    queryStatisticsCollectionForQuantity: jest.fn().mockResolvedValue(data.statistics ?? []),
    queryQuantitySamples: jest.fn().mockResolvedValue(data.quantitySamples ?? []),
    queryCategorySamples: jest.fn().mockResolvedValue(data.sleepSamples ?? []),
    queryWorkoutSamples: jest.fn().mockResolvedValue(workoutProxies),
  } satisfies HealthKitApi;
  return { api, source: createHealthKitSource(api) };
}

describe('access', () => {
  it('is requested for reading only', async () => {
    const { api, source } = createSource();

    await source.requestAccess();

    expect(api.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKQuantityTypeIdentifierStepCount',
        'HKQuantityTypeIdentifierActiveEnergyBurned',
        'HKWorkoutTypeIdentifier',
        'HKCategoryTypeIdentifierSleepAnalysis',
        'HKQuantityTypeIdentifierBodyMass',
        'HKQuantityTypeIdentifierBodyFatPercentage',
      ],
    });
  });

  it.each([
    ['shouldRequest', 0],
    ['unnecessary', 6],
  ] as const)('with request status %s covers %d types', async (status, expectedCount) => {
    const { source } = createSource({ requestStatus: AuthorizationRequestStatus[status] });

    expect(await source.listGrantedTypes()).toHaveLength(expectedCount);
  });
});

describe('readDailyTotals', () => {
  it('returns the platform total, not the sum of phone and watch', async () => {
    const { source } = createSource({
      quantitySamples: [6000, 7500].map((steps) =>
        createQuantitySample('HKQuantityTypeIdentifierStepCount', steps, 'count'),
      ),
      statistics: [createStatistics('2026-03-28T00:00', 8000)],
    });

    expect(await source.readDailyTotals('steps', INTERVAL)).toEqual([
      { date: '2026-03-28', value: 8000 },
    ]);
  });

  it('requests calendar days from local midnight, in kcal', async () => {
    const { api, source } = createSource();

    await source.readDailyTotals('activeEnergy', INTERVAL);

    expect(api.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierActiveEnergyBurned',
      ['cumulativeSum'],
      new Date('2026-03-27T23:00Z'),
      { day: 1 },
      { unit: 'kcal', filter: FILTER },
    );
  });

  it('dates the days around a clock change locally', async () => {
    const { source } = createSource({
      statistics: [
        createStatistics('2026-03-28T23:00Z', 1),
        createStatistics('2026-03-29T22:00Z', 2),
      ],
    });

    const actual = await source.readDailyTotals('steps', INTERVAL);

    expect(actual.map(({ date }) => date)).toEqual(['2026-03-29', '2026-03-30']);
  });

  it('omits a day without a sum', async () => {
    const { source } = createSource({ statistics: [createStatistics('2026-03-28T00:00')] });

    expect(await source.readDailyTotals('steps', INTERVAL)).toEqual([]);
  });
});

describe('readAsleepIntervals', () => {
  it('gives 480 minutes for time in bed and two overlapping sources', async () => {
    const { source } = createSource({
      sleepSamples: [
        createSleepSample(Sleep.inBed, '2026-03-29T22:30', '2026-03-30T07:30'),
        createSleepSample(Sleep.asleepUnspecified, '2026-03-29T23:00', '2026-03-30T07:00'),
        createSleepSample(Sleep.asleepCore, '2026-03-29T23:00', '2026-03-29T23:50'),
        createSleepSample(Sleep.asleepDeep, '2026-03-29T23:50', '2026-03-30T03:00'),
        createSleepSample(Sleep.asleepREM, '2026-03-30T03:00', '2026-03-30T07:00'),
      ],
    });

    const actual = calculateSleepMinutesByDate(await source.readAsleepIntervals(INTERVAL));

    expect([...actual]).toEqual([['2026-03-30', 480]]);
  });

  it.each([
    ['inBed', 0],
    ['awake', 0],
    ['asleepUnspecified', 1],
    ['asleepCore', 1],
    ['asleepDeep', 1],
    ['asleepREM', 1],
  ] as const)('maps the stage %s to %d intervals', async (stage, expectedCount) => {
    const { source } = createSource({
      sleepSamples: [createSleepSample(Sleep[stage], '2026-03-30T01:00', '2026-03-30T02:00')],
    });

    expect(await source.readAsleepIntervals(INTERVAL)).toHaveLength(expectedCount);
  });
});

describe('readWorkouts', () => {
  const workout: WorkoutSample = {
    ...createBaseSample('2026-03-28T07:00', '2026-03-28T07:45'),
    workoutActivityType: WorkoutActivityType.traditionalStrengthTraining,
    duration: { quantity: 2400, unit: 's' },
    totalEnergyBurned: { quantity: 400, unit: 'kcal' },
  };

  it.each([
    [
      'takes minutes from the duration without pauses',
      {},
      { workoutType: 'strength', minutes: 40, kcal: 400 },
    ],
    ['leaves missing energy unknown', { totalEnergyBurned: undefined }, { kcal: null }],
    [
      'maps an unlisted activity to other',
      { workoutActivityType: WorkoutActivityType.fishing },
      { workoutType: 'other' },
    ],
  ])('%s', async (_name, changes, expected) => {
    const { source } = createSource({ workouts: [{ ...workout, ...changes }] });

    expect(await source.readWorkouts(INTERVAL)).toMatchObject([expected]);
  });
});

describe('readBodyReadings', () => {
  it('requests all weights in kg, whatever unit the user prefers', async () => {
    const { api, source } = createSource();

    await source.readBodyReadings('weight', INTERVAL);

    expect(api.queryQuantitySamples).toHaveBeenCalledWith('HKQuantityTypeIdentifierBodyMass', {
      limit: 0,
      unit: 'kg',
      filter: FILTER,
    });
  });

  it.each([
    ['weight', createQuantitySample('HKQuantityTypeIdentifierBodyMass', 78.3, 'kg'), 78.3],
    [
      'bodyFat',
      createQuantitySample('HKQuantityTypeIdentifierBodyFatPercentage', 0.175, '%'),
      17.5,
    ],
  ] as const)('converts %s to its stored unit', async (type, sample, value) => {
    const { source } = createSource({ quantitySamples: [sample] });

    expect(await source.readBodyReadings(type, INTERVAL)).toEqual([
      { id: 'sample-1', time: Date.parse('2026-03-28T07:00'), value },
    ]);
  });
});
