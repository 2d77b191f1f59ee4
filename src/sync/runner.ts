import { classifyFailure, type RequestFailure } from '@/api/failures';
import type { Emitter } from '@/domain/emitter';
import { createObservableState } from '@/domain/observableState';
import { incrementAttempts } from '@/storage/sync/queue';
import {
  hasActiveSession,
  lastSyncedAt,
  setSessionStatus,
  syncCursor,
} from '@/storage/sync/syncState';

import { createSyncApiClient } from './apiClient';
import type { SyncDependencies } from './dependencies';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { loadToken, refreshTokenIfDue } from './token';

export interface SyncProgress {
  direction: 'pull' | 'push';
  rowCount: number;
  /** 0 to 1, or null while the total is unknown. */
  fraction: number | null;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Set only during a sync that takes several pages or batches. */
  progress: SyncProgress | null;
  /** Why the last sync failed. It stays set during a retry. */
  failure: RequestFailure | null;
  /** Consecutive failures. */
  failureCount: number;
}

export interface SyncRunner {
  getStatus: () => SyncStatus;
  subscribe: Emitter<SyncStatus>['subscribe'];
  /** Pulls, then pushes. Calls during a sync share one further sync. It never rejects. */
  runSync: () => Promise<void>;
  /** Resolves when no sync that was requested so far can write any more. */
  cancelSync: () => Promise<void>;
  /** Takes the account's latest cursor, and syncs if the phone is behind it or has to retry. */
  receiveServerCursor: (cursor: number) => void;
}

const IDLE_STATUS: SyncStatus = {
  isSyncing: false,
  progress: null,
  failure: null,
  failureCount: 0,
};

export function createSyncRunner(dependencies: SyncDependencies): SyncRunner {
  const { store, crashReporter } = dependencies;
  const {
    getState: getStatus,
    updateState: updateStatus,
    subscribe,
  } = createObservableState(IDLE_STATUS);
  let serverCursor = 0;
  let abortController = new AbortController();
  let lastRun = Promise.resolve();
  let hasPendingRun = false;

  async function exchangeChanges(signal: AbortSignal): Promise<void> {
    const client = createSyncApiClient(dependencies, {
      token: await loadToken(dependencies),
      signal,
    });
    await refreshTokenIfDue(dependencies, client);
    const startCursor = syncCursor.getValue(store);
    await pullChanges(store, client, (rowCount, cursor) => {
      const fraction =
        serverCursor >= cursor ? (cursor - startCursor) / (serverCursor - startCursor) : null;
      updateStatus({ progress: { direction: 'pull', rowCount, fraction } });
    });
    await pushChanges(store, client, (rowCount, fraction) => {
      updateStatus({ progress: { direction: 'push', rowCount, fraction } });
    });
    lastSyncedAt.setValue(store, store.getTime());
  }

  function recordFailure(error: unknown): void {
    const failure = classifyFailure(error);
    updateStatus({ ...IDLE_STATUS, failure, failureCount: getStatus().failureCount + 1 });
    if (failure === 'unexpected') crashReporter.reportError(error);
    if (failure === 'unauthorized') setSessionStatus(store, 'expired');
    incrementAttempts(store);
  }

  async function attemptSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    hasPendingRun = false;
    if (!hasActiveSession(store)) return;
    updateStatus({ isSyncing: true });
    try {
      await exchangeChanges(signal);
      updateStatus(IDLE_STATUS);
    } catch (error) {
      if (!signal.aborted) recordFailure(error);
    }
  }

  function runSync(): Promise<void> {
    const { signal } = abortController;
    if (!hasPendingRun) {
      hasPendingRun = true;
      lastRun = lastRun.then(() => attemptSync(signal)).catch(crashReporter.reportError);
    }
    return lastRun;
  }

  return {
    getStatus,
    subscribe,
    runSync,
    cancelSync: async () => {
      abortController.abort();
      abortController = new AbortController();
      hasPendingRun = false;
      await lastRun;
      updateStatus(IDLE_STATUS);
    },
    receiveServerCursor: (cursor) => {
      serverCursor = cursor;
      if (getStatus().failure || cursor > syncCursor.getValue(store)) void runSync();
    },
  };
}
