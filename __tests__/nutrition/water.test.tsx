import { screen } from '@testing-library/react-native';

import { DEFAULT_TARGETS } from '@/domain/targets';
import { addWaterEntry, listWaterEntries } from '@/storage/nutrition/waterEntries';
import { deleteRow } from '@/storage/rows';
import { waterEntries } from '@/storage/schema';
import { saveTargets } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';

import { changeProfile } from '../support/changeProfile';
import { TODAY } from '../support/dates';
import { pickDate, pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const addWaterToday = (store: Store) => addWaterEntry(store, { date: TODAY, amountMl: 300 });
const listAmounts = (store: Store, date = TODAY) =>
  listWaterEntries(store, date).map((entry) => entry.amountMl);

async function saveOtherAmount(text: string) {
  await pressControl('Other amount of water');
  await typeText('Amount', text);
  await pressControl('Save');
}

it('logs 250 ml with one tap on Today', async () => {
  await renderApp();

  await pressControl('Add 250 ml of water');

  expect(screen.getByRole('button', { name: 'Water: 250 of 2,500 ml' })).toBeVisible();
});

it('names the day in the confirmation when it is not today', async () => {
  await renderApp();
  await pressControl('Previous day');

  await pressControl('Add 250 ml of water');

  expect(screen.getByText('Yesterday · 250 ml of water added')).toBeOnTheScreen();
});

it('dismisses the confirmation on a tap', async () => {
  await renderApp();
  await pressControl('Add 250 ml of water');

  await pressControl('250 ml of water added', 'status');

  expect(screen.queryByRole('status')).toBeNull();
});

it('shows no time for an entry that was added on a later day', async () => {
  await renderApp({ path: '/nutrition' });
  await pressControl('Previous day');

  await pressControl('Add 250 ml of water');

  expect(screen.getByLabelText('250 ml')).toBeOnTheScreen();
});

it('logs on the new day after midnight', async () => {
  const { services, store } = await renderApp({ now: `${TODAY}T23:50:00`, arrange: addWaterToday });
  await runAndFlush(() => services.clock.setTime(Date.parse('2027-01-23T08:00:00')));

  await pressControl('Add 250 ml of water');

  expect([listAmounts(store), listAmounts(store, '2027-01-23')]).toEqual([[300], [250]]);
});

it('shows the new day on returning from a night in the background', async () => {
  const { services } = await renderApp({ now: `${TODAY}T23:50:00`, arrange: addWaterToday });
  await runAndFlush(() => services.appState.setStatus('background'));
  // No timer fires while an app is suspended.
  jest.setSystemTime(Date.now() + 8 * 3_600_000);

  await runAndFlush(() => services.appState.setStatus('active'));

  expect(screen.getByRole('button', { name: 'Water: 0 of 2,500 ml' })).toBeVisible();
});

it('reaches a target of 64 oz with four entries of 16 oz', async () => {
  await renderApp({
    path: '/nutrition',
    arrange: (store) => {
      changeProfile(store, { unitVolume: 'oz' });
      saveTargets(store, TODAY, { ...DEFAULT_TARGETS, waterTargetMl: 1893 });
    },
  });

  for (let count = 0; count < 4; count++) await pressControl('Add 16 oz of water');
  await pressControl('Water: 64 of 64 oz');

  expect(screen.getByText('oz · target reached')).toBeOnTheScreen();
});

it('names the limit and saves nothing for 4200 ml', async () => {
  const { store } = await renderApp({ path: '/nutrition' });

  await saveOtherAmount('4200');

  expect(screen.getByRole('alert', { name: 'Enter up to 3,000 ml' })).toBeOnTheScreen();
  expect(listAmounts(store)).toEqual([]);
});

it('saves an amount that was corrected after an error', async () => {
  const { store } = await renderApp({ path: '/nutrition' });
  await saveOtherAmount('4200');

  await typeText('Amount', '420');
  await pressControl('Save');

  expect(listAmounts(store)).toEqual([420]);
});

it('keeps the typed amount when saving fails', async () => {
  const { services } = await renderApp({ path: '/nutrition' });
  services.databases.failure.setValue('write');

  await saveOtherAmount('330');

  expect(screen.getByText('That could not be saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('330');
});

it('says so when the edited entry has been deleted in the meantime', async () => {
  const { store } = await renderApp({ path: '/nutrition', arrange: addWaterToday });
  await pressControl('300 ml, 14:00');
  await runAndFlush(() => deleteRow(store, waterEntries, listWaterEntries(store, TODAY)[0]!.id));

  await pressControl('Save');

  expect(screen.getByText(/deleted on another phone/)).toBeOnTheScreen();
});

it('asks before discarding a typed amount', async () => {
  await renderApp({ path: '/nutrition' });
  await pressControl('Other amount of water');
  await typeText('Amount', '330');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
  const { store } = await renderApp({ path: '/nutrition', arrange: addWaterToday });
  await pressControl('300 ml, 14:00');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(listAmounts(store)).toEqual([300]);
});

it('moves an entry to another date', async () => {
  const { store } = await renderApp({ path: '/nutrition', arrange: addWaterToday });
  await pressControl('300 ml, 14:00');

  await pickDate('2027-01-20');
  await pressControl('Save');

  expect(listAmounts(store, '2027-01-20')).toEqual([300]);
});
