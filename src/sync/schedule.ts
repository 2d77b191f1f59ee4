import type { Unsubscribe } from '@/domain/emitter';
import { getRetryDelayMs } from '@/domain/sync';
import { subscribeToTables } from '@/storage/store';
import { SYNCED_TABLES } from '@/storage/syncedTables';

import type { SyncDependencies } from './dependencies';
import type { SyncRunner, SyncStatus } from './runner';

const CHANGE_DEBOUNCE_MS = 1500;

function isAwaitingRetry({ isSyncing, failure }: SyncStatus): boolean {
  return !isSyncing && failure !== null;
}

/** Syncs now, after each change, on foreground and background, on reconnection, and with backoff. */
export function startSyncSchedule(
  {
    store,
    appState,
    networkStatus,
  }: Pick<SyncDependencies, 'store' | 'appState' | 'networkStatus'>,
  runner: Pick<SyncRunner, 'getStatus' | 'subscribe' | 'runSync'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startSync(): void {
    clearTimeout(timer);
    void runner.runSync();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(startSync, delayMs);
  }

  const subscriptions = [
    subscribeToTables(store, SYNCED_TABLES, () => {
      if (!isAwaitingRetry(runner.getStatus())) scheduleSync(CHANGE_DEBOUNCE_MS);
    }),
    runner.subscribe((status) => {
      if (isAwaitingRetry(status)) scheduleSync(getRetryDelayMs(status.failureCount));
    }),
    appState.subscribe((status) => {
      // Timers stop in the background, so a change made just before it cannot wait for its debounce.
      if (status !== 'inactive') startSync();
    }),
    networkStatus.subscribe((isOnline) => {
      if (isOnline) startSync();
    }),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
