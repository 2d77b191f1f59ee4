import {
  listSuggestedWorkoutTypes,
  listWorkoutTotals,
  removeDuplicateWorkouts,
  type Workout,
} from './workouts';
import { createSample } from '../../../__tests__/support/healthSamples';

function createWorkout(id: string, startMinute: number, minutes: number, kcal?: number): Workout {
  const [start, end] = [startMinute * 60_000, (startMinute + minutes) * 60_000];
  return { id, workoutType: 'running', start, end, minutes, kcal: kcal ?? null };
}

describe('removeDuplicateWorkouts', () => {
  it('keeps the longer of two recordings of one workout', () => {
    const actual = removeDuplicateWorkouts([
      createWorkout('app', 1, 38),
      createWorkout('watch', 0, 40),
    ]);

    expect(actual).toMatchObject([{ id: 'watch' }]);
  });

  it('takes the energy from the duplicate when the longer recording has none', () => {
    const actual = removeDuplicateWorkouts([
      createWorkout('app', 0, 40),
      createWorkout('watch', 1, 38, 400),
    ]);

    expect(actual).toMatchObject([{ id: 'app', kcal: 400 }]);
  });

  it('keeps two workouts that overlap only briefly', () => {
    const actual = removeDuplicateWorkouts([
      createWorkout('first', 0, 40),
      createWorkout('second', 35, 30),
    ]);

    expect(actual).toHaveLength(2);
  });
});

describe('workout types', () => {
  const workouts = [
    createSample({ workoutType: 'running', value: 50 }),
    createSample({ workoutType: 'tennis', value: 30 }),
    createSample({ workoutType: 'tennis', value: 45 }),
  ];

  it('are totalled, longest first', () => {
    expect(listWorkoutTotals(workouts)).toEqual([
      { workoutType: 'tennis', workoutCount: 2, minutes: 75 },
      { workoutType: 'running', workoutCount: 1, minutes: 50 },
    ]);
  });

  it('are suggested from the used ones, then the common ones', () => {
    expect(listSuggestedWorkoutTypes(workouts)).toEqual([
      'tennis',
      'running',
      'walking',
      'cycling',
      'strength',
    ]);
  });
});
