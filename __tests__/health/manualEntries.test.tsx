import { screen } from '@testing-library/react-native';

import { addManualSample } from '@/storage/health/manualSamples';
import { manualHealthSamples } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { changeProfile } from '../support/changeProfile';
import { createWeightInput } from '../support/healthSamples';
import { pickDate, pressControl, renderApp, typeText } from '../support/renderApp';

const WEIGHT_PATH = '/metrics/weight';

const listSamples = (store: Store) => store.database.select().from(manualHealthSamples).all();
const addWeight = (store: Store) => addManualSample(store, createWeightInput(78.3, '2027-01-21'));
const selectPounds = (store: Store) => changeProfile(store, { unitWeight: 'lb' });

async function logWeight(text: string) {
  await pressControl('Log weight');
  await typeText('Weight', text);
  await pressControl('Save');
}

it('keeps the stored kg of 151 lb when the entry is saved untouched', async () => {
  const { store } = await renderApp({ path: WEIGHT_PATH, arrange: selectPounds });
  await logWeight('151');
  const expected = listSamples(store);

  await pressControl('Today, manual, 151.0 lb');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('151.0');
  await pressControl('Save');

  expect(listSamples(store)).toEqual(expected);
});

it('names the limit and saves nothing for 783 kg', async () => {
  const { store } = await renderApp({ path: WEIGHT_PATH });

  await logWeight('783');

  expect(screen.getByRole('alert', { name: 'Enter up to 400 kg' })).toBeOnTheScreen();
  expect(listSamples(store)).toEqual([]);
});

it('starts a new weight from the latest one', async () => {
  await renderApp({ path: WEIGHT_PATH, arrange: addWeight });

  await pressControl('Log weight');
  await pressControl('Decrease');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Today, manual, 78.2 kg' })).toBeVisible();
});

it('removes a logged weight with Undo', async () => {
  const { store } = await renderApp({ path: WEIGHT_PATH });
  await logWeight('78.3');

  await pressControl('Undo');

  expect(listSamples(store)).toEqual([]);
});

it('restores a deleted weight with Undo', async () => {
  const { store } = await renderApp({ path: WEIGHT_PATH, arrange: addWeight });
  await pressControl('Yesterday, manual, 78.3 kg');
  await pressControl('Delete');
  expect(listSamples(store)).toEqual([]);

  await pressControl('Undo');

  expect(listSamples(store)).toMatchObject([{ date: '2027-01-21', value: 78.3 }]);
});

it('logs a workout for a past date', async () => {
  const { store } = await renderApp({ path: '/health' });

  await pressControl('Log workout');
  await typeText('Duration in minutes', '55');
  await pressControl('Yoga', 'radio');
  await pickDate('2027-01-19');
  await pressControl('Save');

  expect(listSamples(store)).toMatchObject([
    { workoutType: 'yoga', date: '2027-01-19', value: 55, kcal: null },
  ]);
});

it('adds the energy to a logged workout', async () => {
  await renderApp({ path: '/health' });
  await pressControl('Log workout');
  await pressControl('Save');

  await pressControl(/^Running, Today/);
  await typeText('Energy (optional)', '310');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Running, Today · 30 min · manual, 310 kcal' }),
  ).toBeVisible();
});
