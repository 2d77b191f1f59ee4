import {
  ExerciseType,
  SdkAvailabilityStatus,
  type AggregateResult,
  type AggregationGroupResult,
  type Permission,
  type ReadRecordsResult,
} from 'react-native-health-connect';

import { createHealthConnectSource, type HealthConnectApi } from './healthConnectSource';

const INTERVAL = { start: Date.parse('2026-03-28T00:00'), end: Date.parse('2026-03-31T00:00') };

const ENERGY: AggregateResult<'ActiveCaloriesBurned'> = {
  dataOrigins: ['watch'],
  ACTIVE_CALORIES_TOTAL: {
    inCalories: 400_000,
    inKilocalories: 400,
    inJoules: 1_673_600,
    inKilojoules: 1673.6,
  },
};

function createSource(permissions: Permission[] = []) {
  const api = {
    getSdkStatus: jest.fn(),
    initialize: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn(),
    getGrantedPermissions: jest.fn().mockResolvedValue(permissions),
    aggregateGroupByPeriod: jest.fn().mockResolvedValue([]),
    aggregateRecord: jest.fn().mockResolvedValue(ENERGY),
    readRecords: jest.fn(),
    openHealthConnectSettings: jest.fn(),
  } satisfies HealthConnectApi;
  return { api, source: createHealthConnectSource(api) };
}

describe('access', () => {
  it.each([
    ['SDK_AVAILABLE', 'available'],
    ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'installRequired'],
    ['SDK_UNAVAILABLE', 'unsupported'],
  ] as const)('maps %s to %s', async (status, expected) => {
    const { api, source } = createSource();
    api.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);

    expect(await source.getAvailability()).toBe(expected);
  });

  it('is requested for reading only, including the history', async () => {
    const { api, source } = createSource();
    const recordTypes = [
      'Steps',
      'ActiveCaloriesBurned',
      'ExerciseSession',
      'SleepSession',
      'Weight',
      'BodyFat',
      'ReadHealthDataHistory',
    ];

    await source.requestAccess();

    expect(api.requestPermission).toHaveBeenCalledWith(
      recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
    );
  });

  it('covers only the types with a read permission', async () => {
    const { source } = createSource([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'read', recordType: 'StepsCadence' },
      { accessType: 'write', recordType: 'Weight' },
    ]);

    expect(await source.listGrantedTypes()).toEqual(['sleep']);
  });
});

describe('readDailyTotals', () => {
  const day = { startTime: '2026-03-29T00:00', endTime: '2026-03-30T00:00' };

  it('requests calendar days between local midnights across a clock change', async () => {
    const { api, source } = createSource();

    await source.readDailyTotals('steps', INTERVAL);

    expect(api.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-03-27T23:00:00.000Z',
        endTime: '2026-03-30T22:00:00.000Z',
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });

  it.each([
    [8000, ['phone', 'watch'], [{ date: '2026-03-29', value: 8000 }]],
    [8000, [], [{ date: '2026-03-29', value: 8000 }]],
    [0, ['phone'], [{ date: '2026-03-29', value: 0 }]],
    [0, [], []],
  ])('maps a total of %d steps from %j to %j', async (COUNT_TOTAL, dataOrigins, expected) => {
    const { api, source } = createSource();
    const group: AggregationGroupResult<'Steps'> = { ...day, result: { COUNT_TOTAL, dataOrigins } };
    api.aggregateGroupByPeriod.mockResolvedValue([group]);

    expect(await source.readDailyTotals('steps', INTERVAL)).toEqual(expected);
  });

  it('reads active energy in kilocalories', async () => {
    const { api, source } = createSource();
    api.aggregateGroupByPeriod.mockResolvedValue([{ ...day, result: ENERGY }]);

    expect(await source.readDailyTotals('activeEnergy', INTERVAL)).toMatchObject([{ value: 400 }]);
  });
});

describe('paging', () => {
  function createPage(percentage: number, pageToken?: string): ReadRecordsResult<'BodyFat'> {
    return { records: [{ time: '2026-03-28T06:00:00Z', percentage }], pageToken };
  }

  it.each([undefined, ''])('follows page tokens until one is %j', async (lastToken) => {
    const { api, source } = createSource();
    const pagesByToken = new Map([
      [undefined, createPage(19.4, 'second')],
      ['second', createPage(19.2, lastToken)],
    ]);
    api.readRecords.mockImplementation(async (_type, { pageToken }) => pagesByToken.get(pageToken));

    const actual = await source.readBodyReadings('bodyFat', INTERVAL);

    expect(actual.map(({ value }) => value)).toEqual([19.4, 19.2]);
  });
});

describe('readWorkouts', () => {
  const sessionTimes = {
    startTime: '2026-03-28T06:00:00.000Z',
    endTime: '2026-03-28T06:40:00.000Z',
  };
  const page: ReadRecordsResult<'ExerciseSession'> = {
    records: [{ ...sessionTimes, exerciseType: ExerciseType.RUNNING }],
  };

  it('takes the energy from the aggregate over the session', async () => {
    const { api, source } = createSource([
      { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
    ]);
    api.readRecords.mockResolvedValue(page);

    expect(await source.readWorkouts(INTERVAL)).toMatchObject([{ kcal: 400 }]);
    expect(api.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'ActiveCaloriesBurned',
      timeRangeFilter: { operator: 'between', ...sessionTimes },
    });
  });

  it('leaves the energy unknown without the permission to read it', async () => {
    const { api, source } = createSource();
    api.readRecords.mockResolvedValue(page);

    expect(await source.readWorkouts(INTERVAL)).toMatchObject([{ kcal: null }]);
  });
});
