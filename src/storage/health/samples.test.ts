import { replaceCachedSamples } from './cache';
import { addManualSample, updateManualSample } from './manualSamples';
import { findLatestHealthSample, listHealthSamples, type HealthStores } from './samples';
import { createTestServices } from '../../../__tests__/support/createTestServices';
import { createSample, createWeightInput } from '../../../__tests__/support/healthSamples';
import { listQueueRows } from '../../../__tests__/support/syncedRows';

const WEEK = { startDate: '2027-01-16', endDate: '2027-01-22' };

/** Holds one platform weight: 80 kg on 20 January at 07:00. */
async function createStores() {
  const { store, cache } = await createTestServices();
  const time = Date.parse('2027-01-20T07:00');
  const sample = createSample({ value: 80, date: '2027-01-20', start: time, end: time });
  replaceCachedSamples(cache, ['weight'], sample, [sample]);
  return { store, cache };
}

const listWeights = (stores: HealthStores) =>
  listHealthSamples(stores, 'weight', WEEK).map((sample) => sample.value);

it('merges the platform and manual samples of a range, oldest first', async () => {
  const stores = await createStores();
  addManualSample(stores.store, createWeightInput(79, '2027-01-22'));
  addManualSample(stores.store, createWeightInput(81, '2027-01-16'));
  addManualSample(stores.store, createWeightInput(82, '2027-01-15'));

  expect(listWeights(stores)).toEqual([81, 80, 79]);
});

it.each([
  ['2027-01-22', 79],
  ['2027-01-21', 80],
  ['2027-01-19', undefined],
])('finds the latest weight up to %s', async (maxDate, expected) => {
  const stores = await createStores();
  addManualSample(stores.store, createWeightInput(79, '2027-01-22'));

  expect(findLatestHealthSample(stores, 'weight', maxDate)?.value).toBe(expected);
});

it('treats the last entry for a past date as its latest reading', async () => {
  const stores = await createStores();
  addManualSample(stores.store, createWeightInput(79, '2027-01-20'));
  addManualSample(stores.store, createWeightInput(78, '2027-01-20'));

  expect(findLatestHealthSample(stores, 'weight', '2027-01-22')?.value).toBe(78);
});

it('moves an edited entry to its new date', async () => {
  const stores = await createStores();
  const sample = addManualSample(stores.store, createWeightInput(79, '2027-01-22'));

  updateManualSample(stores.store, sample, createWeightInput(79.5, '2027-01-18'));

  expect(listWeights(stores)).toEqual([79.5, 80]);
});

it('does not queue a manual entry for sync', async () => {
  const { store } = await createStores();

  addManualSample(store, createWeightInput(79));

  expect(listQueueRows(store)).toEqual([]);
});
