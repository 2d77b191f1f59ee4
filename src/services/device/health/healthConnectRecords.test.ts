import { ExerciseSegmentType, ExerciseType, type RecordResult } from 'react-native-health-connect';

import { calculateSleepMinutesByDate } from '@/domain/sleep';

import {
  convertBodyRecord,
  convertExerciseSession,
  convertSleepSession,
} from './healthConnectRecords';

describe('convertSleepSession', () => {
  /** 23:00 to 07:00 local time, in the night when the clocks go forward. */
  const night = { startTime: '2026-03-28T22:00:00Z', endTime: '2026-03-29T05:00:00Z' };
  const firstHour = { startTime: '2026-03-28T22:00:00Z', endTime: '2026-03-28T23:00:00Z' };
  const halfHour = { startTime: '2026-03-29T02:00:00Z', endTime: '2026-03-29T02:30:00Z' };

  function calculateMinutes(stages: RecordResult<'SleepSession'>['stages']) {
    return calculateSleepMinutesByDate(convertSleepSession({ ...night, stages })).get('2026-03-29');
  }

  it.each([2, 4, 5, 6])('counts stage %d as asleep', (stage) => {
    expect(calculateMinutes([{ ...halfHour, stage }])).toBe(30);
  });

  it.each([0, 1, 3, 7])('does not count stage %d beside asleep stages', (stage) => {
    expect(
      calculateMinutes([
        { ...firstHour, stage: 4 },
        { ...halfHour, stage },
      ]),
    ).toBe(60);
  });

  it.each([[undefined], [[]], [[{ ...halfHour, stage: 0 }]]])(
    'counts the whole session with the stages %j',
    (stages) => {
      expect(calculateMinutes(stages)).toBe(420);
    },
  );

  it.each([1, 3, 7])('subtracts stage %d from a session without asleep stages', (stage) => {
    expect(calculateMinutes([{ ...halfHour, stage }])).toBe(390);
  });
});

describe('convertExerciseSession', () => {
  const session: RecordResult<'ExerciseSession'> = {
    metadata: { id: 'session-1' },
    startTime: '2026-03-28T06:00:00Z',
    endTime: '2026-03-28T06:45:00Z',
    exerciseType: ExerciseType.BIKING_STATIONARY,
  };

  it('maps the id, type and duration', () => {
    expect(convertExerciseSession(session, null)).toMatchObject({
      id: 'session-1',
      workoutType: 'cycling',
      minutes: 45,
    });
  });

  it('subtracts pauses', () => {
    const pause = {
      startTime: '2026-03-28T06:10:00Z',
      endTime: '2026-03-28T06:15:00Z',
      segmentType: ExerciseSegmentType.PAUSE,
      repetitions: 0,
    };

    expect(convertExerciseSession({ ...session, segments: [pause] }, null).minutes).toBe(40);
  });
});

describe('convertBodyRecord', () => {
  it('reads a weight in kilograms', () => {
    const actual = convertBodyRecord({
      metadata: { id: 'weight-1' },
      time: '2026-03-28T06:00:00.123456Z',
      weight: {
        inKilograms: 80,
        inGrams: 8e4,
        inMilligrams: 8e7,
        inMicrograms: 8e10,
        inOunces: 2821.9,
        inPounds: 176.4,
      },
    });

    expect(actual).toEqual({
      id: 'weight-1',
      time: Date.parse('2026-03-28T07:00:00.123'),
      value: 80,
    });
  });
});
