import { syncCursor } from '@/storage/sync/syncState';

import type { SyncStatus } from './runner';
import { startSyncSchedule } from './schedule';
import { createTestStore } from '../../__tests__/support/createTestStore';
import { addItem } from '../../__tests__/support/syncedRows';
import { createFakeAppState } from '../../dev/fakes/FakeAppState';
import { createMemoryDevice } from '../../dev/fakes/FakeDevice';
import { createFakeNetworkStatus } from '../../dev/fakes/FakeNetworkStatus';
import { createFakeState } from '../../dev/fakes/FakeState';

const IDLE: SyncStatus = { isSyncing: false, progress: null, failure: null, failureCount: 0 };
const THIRD_FAILURE: SyncStatus = { ...IDLE, failure: 'serverError', failureCount: 3 };

/** `syncTimes` holds the milliseconds since the start at which a sync was requested. */
async function startSchedule() {
  const { store } = await createTestStore();
  const networkStatus = createFakeNetworkStatus(await createMemoryDevice());
  const dependencies = { store, networkStatus, appState: createFakeAppState() };
  const status = createFakeState(IDLE);
  const syncTimes: number[] = [];
  jest.useFakeTimers({ now: 0 });
  const stopSchedule = startSyncSchedule(dependencies, {
    getStatus: status.getValue,
    subscribe: status.subscribe,
    runSync: async () => void syncTimes.push(Date.now()),
  });
  return { ...dependencies, status, syncTimes, stopSchedule };
}

afterEach(() => jest.useRealTimers());

it('syncs at the start, and once 1.5 s after the last of several changes', async () => {
  const { store, syncTimes } = await startSchedule();

  addItem(store, 'First');
  jest.advanceTimersByTime(1000);
  addItem(store, 'Second');
  jest.runAllTimers();

  expect(syncTimes).toEqual([0, 2500]);
});

it('ignores a change to a table that is not synced', async () => {
  const { store, syncTimes } = await startSchedule();

  syncCursor.setValue(store, 7);
  jest.runAllTimers();

  expect(syncTimes).toEqual([0]);
});

it.each(['active', 'background'] as const)(
  'syncs at once when the app state becomes %s',
  async (appStatus) => {
    const { store, appState, syncTimes } = await startSchedule();
    addItem(store, 'Dentist');
    jest.advanceTimersByTime(100);

    appState.setStatus('inactive');
    appState.setStatus(appStatus);
    jest.runAllTimers();

    expect(syncTimes).toEqual([0, 100]);
  },
);

it('retries with backoff, which a change does not shorten', async () => {
  const { store, status, syncTimes } = await startSchedule();

  status.setValue(THIRD_FAILURE);
  addItem(store, 'Dentist');
  jest.runAllTimers();

  expect(syncTimes).toEqual([0, 8000]);
});

it('ends the backoff when the connection returns', async () => {
  const { networkStatus, status, syncTimes } = await startSchedule();
  networkStatus.setOnline(false);
  status.setValue(THIRD_FAILURE);
  jest.advanceTimersByTime(100);

  networkStatus.setOnline(true);
  jest.runAllTimers();

  expect(syncTimes).toEqual([0, 100]);
});

it('requests nothing after it is stopped', async () => {
  const { store, appState, syncTimes, stopSchedule } = await startSchedule();
  addItem(store, 'Dentist');

  stopSchedule();
  appState.setStatus('active');
  jest.runAllTimers();

  expect(syncTimes).toEqual([0]);
});
