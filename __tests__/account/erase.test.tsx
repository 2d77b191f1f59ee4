import { screen } from '@testing-library/react-native';

import { DEFAULT_REMINDER_PREFERENCES } from '@/domain/reminders';
import { hasCachedSamples } from '@/storage/health/cache';
import { openHealthCache } from '@/storage/health/openHealthCache';
import { NOTES_KEY_NAME } from '@/storage/notes/notesKey';
import { reminderPreferences } from '@/storage/reminders/reminders';
import * as schema from '@/storage/schema';
import type { Table } from '@/storage/store';
import { linkedAccount } from '@/storage/sync/syncState';

import { pressControl, renderApp, runAndFlush } from '../support/renderApp';

function renderFilledSettings() {
  return renderApp({
    path: '/settings',
    scenario: 'demo',
    arrange: async (store, { notifier, secureStore, networkStatus }) => {
      notifier.permission.setValue('granted');
      reminderPreferences.setValue(store, {
        ...DEFAULT_REMINDER_PREFERENCES,
        isHabitsEnabled: true,
      });
      networkStatus.setOnline(false);
      linkedAccount.setValue(store, {
        id: 'id',
        email: 'alex@example.com',
        sessionStatus: 'active',
      });
      await secureStore.setItem('sessionToken', 'token');
    },
  });
}

async function listStoredData({ store, services }: Awaited<ReturnType<typeof renderApp>>) {
  const hasRows = (table: Table) => store.database.select().from(table).limit(1).all().length > 0;
  const isStored = {
    rows: Object.values(schema).some(hasRows),
    notes: services.notesDatabase.hasFile(),
    notesKey: (await services.secureStore.getItem(NOTES_KEY_NAME)) !== null,
    healthCache: hasCachedSamples(await openHealthCache(services)),
    reminders: services.notifier.pending.getValue().length > 0,
    token: (await services.secureStore.getItem('sessionToken')) !== null,
  };
  return Object.entries(isStored).flatMap(([name, value]) => (value ? name : []));
}

it('erases nothing before the confirmation', async () => {
  const app = await renderFilledSettings();

  await pressControl('Erase all data on this phone');
  await pressControl('Cancel');

  const expected = ['rows', 'notes', 'notesKey', 'healthCache', 'reminders', 'token'];
  expect(await listStoredData(app)).toEqual(expected);
});

it('erases everything and returns to onboarding', async () => {
  const app = await renderFilledSettings();

  await pressControl('Erase all data on this phone');
  await pressControl('Erase everything');
  await runAndFlush();

  expect(await listStoredData(app)).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Rundum' })).toBeOnTheScreen();
});

it('says so and stays in Settings when erasing fails', async () => {
  const { services } = await renderApp({ path: '/settings' });
  services.databases.failure.setValue('write');

  await pressControl('Erase all data on this phone');
  await pressControl('Erase everything');

  expect(screen.getByText('Not everything could be erased. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
