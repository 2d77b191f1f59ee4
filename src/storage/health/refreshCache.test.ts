import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';

import { addManualSample } from './manualSamples';
import { refreshHealthCache } from './refreshCache';
import { createHealthFixture } from '../../../__tests__/support/createHealthFixture';
import { createInterval, TODAY } from '../../../__tests__/support/dates';
import { createWeightInput } from '../../../__tests__/support/healthSamples';

async function createFixture() {
  const fixture = await createHealthFixture();
  const refreshCache = (grantedTypes: readonly HealthType[] = HEALTH_TYPES) =>
    refreshHealthCache({ cache: fixture.cache, source: fixture.source, grantedTypes });
  return { ...fixture, refreshCache };
}

it('lowers cached steps when the platform reports fewer', async () => {
  const { setDays, refreshCache, listValues } = await createFixture();
  setDays({ [TODAY]: { steps: 9000 } });
  await refreshCache();

  setDays({ [TODAY]: { steps: 8000 } });
  await refreshCache();

  expect(listValues('steps')).toEqual([8000]);
});

it('removes a sample that was deleted on the platform, and keeps manual entries', async () => {
  const { store, setDays, refreshCache, listValues } = await createFixture();
  addManualSample(store, createWeightInput(79));
  setDays({ [TODAY]: { weight: 80 } });
  await refreshCache();

  setDays({});
  await refreshCache();

  expect(listValues('weight')).toEqual([79]);
});

it('does not add workout energy to active energy', async () => {
  const { setDays, refreshCache, listValues } = await createFixture();
  const interval = createInterval(`${TODAY}T07:00`, `${TODAY}T07:40`);
  const workout = {
    ...interval,
    id: 'run',
    workoutType: 'running',
    minutes: 40,
    kcal: 400,
  } as const;
  setDays({ [TODAY]: { activeEnergy: 650, workouts: [workout] } });

  await refreshCache();

  expect(listValues('activeEnergy')).toEqual([650]);
});

it('counts overlapping sleep sources once', async () => {
  const { source, refreshCache, listValues } = await createFixture();
  source.dataset.setValue('overlappingSleep');

  await refreshCache(['sleep']);

  expect(listValues('sleep').at(-1)).toBe(444);
});

it('keeps a night whole that crosses the start of the re-read range', async () => {
  const { setDays, refreshCache, listValues } = await createFixture();
  setDays({
    '2026-12-22': { asleepIntervals: [createInterval('2026-12-22T23:00', '2026-12-22T23:50')] },
    '2026-12-23': { asleepIntervals: [createInterval('2026-12-23T00:10', '2026-12-23T07:00')] },
  });

  await refreshCache();
  await refreshCache();

  expect(listValues('sleep')).toEqual([460]);
});

it('stores the last 30 days before the rest of the 12 months', async () => {
  const { cache, setDays, refreshCache, listValues } = await createFixture();
  setDays({ '2025-12-01': { steps: 1 }, '2026-01-22': { steps: 2 }, '2026-12-24': { steps: 3 } });
  const committedValues: number[][] = [];
  cache.subscribe(() => committedValues.push(listValues('steps')));

  await refreshCache();

  expect(committedValues).toEqual([[3], [2, 3]]);
});

it('does not read a cached history again', async () => {
  const { setDays, refreshCache, listValues } = await createFixture();
  setDays({ '2026-06-01': { steps: 5000 } });
  await refreshCache();

  setDays({ '2026-06-01': { steps: 6000 } });
  await refreshCache();

  expect(listValues('steps')).toEqual([5000]);
});

it('reads the history once a hidden denial is lifted', async () => {
  const { source, setDays, refreshCache, listValues } = await createFixture();
  setDays({ '2026-06-01': { steps: 5000 } });
  source.permission.setValue('none');
  await refreshCache();

  source.permission.setValue('all');
  await refreshCache();

  expect(listValues('steps')).toEqual([5000]);
});

it('reads back to the last successful read after more than 30 days', async () => {
  const { services, setDays, refreshCache, listValues } = await createFixture();
  setDays({ '2026-06-01': { steps: 5000 }, [TODAY]: { steps: 8000 } });
  await refreshCache();

  services.clock.setTime(Date.parse('2027-05-01T09:00'));
  setDays({ [TODAY]: { steps: 11_000 }, '2027-02-10': { steps: 7000 } });
  await refreshCache();

  expect(listValues('steps')).toEqual([5000, 11_000, 7000]);
});

it('removes all samples of a type whose access was revoked', async () => {
  const { setDays, refreshCache, listValues } = await createFixture();
  setDays({ '2026-06-01': { weight: 82 }, [TODAY]: { weight: 80 } });
  await refreshCache();

  await refreshCache(['steps']);

  expect(listValues('weight')).toEqual([]);
});
