import type { Emitter } from '@/domain/emitter';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import type { HealthAvailability } from '@/domain/health/status';
import { createObservableState } from '@/domain/observableState';
import type { AppServices } from '@/services/appServices';
import { defineDeviceValue } from '@/storage/deviceState';
import type { Store } from '@/storage/store';
import { truncateWriteAheadLog } from '@/storage/writeAheadLog';

import { clearCachedTypes, hasCachedSamples } from './cache';
import { openHealthCache } from './openHealthCache';
import { refreshHealthCache } from './refreshCache';

const BACKOFF_STEP_MS = 60_000;

/** The types that the platform last reported as readable; null while disconnected. */
export const grantedHealthTypes = defineDeviceValue<HealthType[] | null>(
  'grantedHealthTypes',
  null,
);

export interface ConnectionState {
  /** Null while the cache database cannot be opened. */
  cache: Store | null;
  availability: HealthAvailability;
  /** Consecutive failed reads. */
  failureCount: number;
}

export interface HealthConnection {
  getState: () => ConnectionState;
  subscribe: Emitter<ConnectionState>['subscribe'];
  /** Resolves when the permission dialog is answered; reading continues in the background. */
  connectPlatform: () => Promise<void>;
  /** Stops any running read and clears the cached platform samples. Manual entries stay. */
  disconnectPlatform: () => void;
  /** Supersedes any running read. It never rejects: a failure shows in `failureCount`. */
  refreshSamples: () => Promise<void>;
  /** True for a while after repeated failures, which can mean that a read quota is exhausted. */
  isBackingOff: () => boolean;
}

type Services = Pick<
  AppServices,
  'healthSource' | 'crashReporter' | 'databases' | 'clock' | 'createId'
>;

export function createHealthConnection(
  services: Services,
  store: Store,
  initialCache: Store | null,
): HealthConnection {
  const { healthSource: source, crashReporter, clock } = services;
  const { getState, updateState, subscribe } = createObservableState<ConnectionState>({
    cache: initialCache,
    availability: 'available',
    failureCount: 0,
  });
  let currentRead = new AbortController();
  let backoffEnd = 0;

  async function readPlatform(signal: AbortSignal): Promise<void> {
    updateState({ availability: await source.getAvailability() });
    const state = getState();
    const previousTypes = grantedHealthTypes.getValue(store);
    // Samples outlast a disconnect if the cache could not be opened at that time.
    if (previousTypes === null && state.cache && hasCachedSamples(state.cache))
      disconnectPlatform();
    if (previousTypes === null || state.availability !== 'available') return;

    const cache = state.cache ?? (await openHealthCache(services));
    const grantedTypes = await source.listGrantedTypes();
    if (signal.aborted) return;

    updateState({ cache });
    if (grantedTypes.join() !== previousTypes.join()) {
      grantedHealthTypes.setValue(store, grantedTypes);
    }
    await refreshHealthCache({ cache, source, grantedTypes, signal });
  }

  async function refreshSamples(): Promise<void> {
    currentRead.abort();
    currentRead = new AbortController();
    const { signal } = currentRead;
    try {
      await readPlatform(signal);
      if (!signal.aborted) updateState({ failureCount: 0 });
    } catch (error) {
      if (signal.aborted) return;
      crashReporter.reportError(error);
      const { failureCount } = getState();
      // No delay follows the first failure: HealthKit also fails when the phone locks mid-read.
      backoffEnd = clock.getTime() + failureCount * BACKOFF_STEP_MS;
      updateState({ failureCount: failureCount + 1 });
    }
  }

  function disconnectPlatform(): void {
    currentRead.abort();
    const { cache } = getState();
    if (cache) {
      clearCachedTypes(cache, HEALTH_TYPES);
      truncateWriteAheadLog(cache);
    }
    grantedHealthTypes.setValue(store, null);
    updateState({ failureCount: 0 });
  }

  return {
    getState,
    subscribe,
    refreshSamples,
    disconnectPlatform,
    isBackingOff: () => getState().failureCount > 0 && clock.getTime() < backoffEnd,
    connectPlatform: async () => {
      await source.requestAccess();
      grantedHealthTypes.setValue(store, await source.listGrantedTypes());
      void refreshSamples();
    },
  };
}
