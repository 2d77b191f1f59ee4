import { subscribeSyncEvents } from '@/api/syncEvents';
import type { Unsubscribe } from '@/domain/emitter';
import { getRetryDelayMs } from '@/domain/sync';

import type { SyncDependencies } from './dependencies';
import type { SyncRunner } from './runner';
import { loadToken } from './token';

/** Keeps a WebSocket open while the app is online and in the foreground. */
export function startLiveUpdates(
  dependencies: SyncDependencies,
  runner: Pick<SyncRunner, 'runSync' | 'receiveServerCursor'>,
): Unsubscribe {
  const { apiUrl, appState, networkStatus } = dependencies;
  let closeSocket: Unsubscribe | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openConnection(): void {
    clearTimeout(reconnectTimer);
    closeSocket ??= subscribeSyncEvents({
      apiUrl,
      loadToken: () => loadToken(dependencies),
      onCursor: (cursor) => {
        failureCount = 0;
        runner.receiveServerCursor(cursor);
      },
      onClose: ({ isUnauthorized }) => {
        closeSocket = null;
        failureCount += 1;
        reconnectTimer = setTimeout(openConnection, getRetryDelayMs(failureCount));
        // The sync meets the same refusal and marks the session as expired.
        if (isUnauthorized) void runner.runSync();
      },
    });
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = null;
  }

  function updateConnection(): void {
    if (networkStatus.isOnline() && appState.getStatus() !== 'background') openConnection();
    else closeConnection();
  }

  const unsubscribeAppState = appState.subscribe(updateConnection);
  const unsubscribeNetwork = networkStatus.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeAppState();
    unsubscribeNetwork();
    closeConnection();
  };
}
