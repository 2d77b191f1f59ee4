import { screen } from '@testing-library/react-native';

import { addWaterEntry, listWaterEntries } from '@/storage/nutrition/waterEntries';
import type { Store } from '@/storage/store';

import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const TODAY = '2027-01-22';

const addGlass = (store: Store) => addWaterEntry(store, { date: TODAY, amountMl: 300 });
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

it('logs on the new day after midnight', async () => {
  const { services, store } = await renderApp({ now: `${TODAY}T23:50:00`, arrange: addGlass });
  await runAndFlush(() => services.clock.setTime(Date.parse('2027-01-23T08:00:00')));

  await pressControl('Add 250 ml of water');

  expect([listAmounts(store), listAmounts(store, '2027-01-23')]).toEqual([[300], [250]]);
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

it('asks before discarding a typed amount', async () => {
  await renderApp({ path: '/nutrition' });
  await pressControl('Other amount of water');
  await typeText('Amount', '330');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
  const { store } = await renderApp({ path: '/nutrition', arrange: addGlass });
  await pressControl('300 ml, 14:00');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(listAmounts(store)).toEqual([300]);
});

it('moves an entry to another date', async () => {
  const { store } = await renderApp({ path: '/nutrition', arrange: addGlass });
  await pressControl('300 ml, 14:00');

  await pressControl('Date, Today');
  await pressControl('2027-01-20', 'radio');
  await pressControl('Done');
  await pressControl('Save');

  expect(listAmounts(store, '2027-01-20')).toEqual([300]);
});
