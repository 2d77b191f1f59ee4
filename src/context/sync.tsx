import {
  createContext,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { deviceState } from '@/storage/schema';
import { subscribeToTables, type Store } from '@/storage/store';
import { hasActiveSession } from '@/storage/sync/syncState';
import { startLiveUpdates } from '@/sync/liveUpdates';
import { createSyncRunner } from '@/sync/runner';
import { startSyncSchedule } from '@/sync/schedule';
import { discardOrphanedToken, type SyncClient } from '@/sync/session';

import { useServices } from './services';
import { useStore } from './store';
import { useRequiredContext } from './useRequiredContext';

const SyncContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  return useRequiredContext(SyncContext, 'SyncContext');
}

function useHasActiveSession(store: Store): boolean {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTables(store, [deviceState], listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => hasActiveSession(store));
}

/** Syncs automatically while the user is signed in. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const store = useStore();
  const [sync] = useState<SyncClient>(() => {
    const dependencies = { ...services, store };
    return { ...dependencies, runner: createSyncRunner(dependencies) };
  });
  const isSignedIn = useHasActiveSession(store);

  useEffect(() => {
    discardOrphanedToken(sync).catch(sync.crashReporter.reportError);
  }, [sync]);

  useEffect(() => {
    if (!isSignedIn) return;
    const stopSchedule = startSyncSchedule(sync, sync.runner);
    const stopLiveUpdates = startLiveUpdates(sync, sync.runner);
    return () => {
      stopSchedule();
      stopLiveUpdates();
      void sync.runner.cancelSync();
    };
  }, [sync, isSignedIn]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
