import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import {
  createHealthConnection,
  type ConnectionState,
  type HealthConnection,
} from '@/storage/health/connection';
import type { HealthStores } from '@/storage/health/samples';
import type { Store } from '@/storage/store';

import { useServices } from './services';
import { subscribeQueryInvalidation, useStore } from './store';
import { useRequiredContext } from './useRequiredContext';

const HealthContext = createContext<HealthConnection | null>(null);

export function useHealthConnection(): HealthConnection {
  return useRequiredContext(HealthContext, 'HealthContext');
}

export function useConnectionValue<Key extends keyof ConnectionState>(
  key: Key,
): ConnectionState[Key] {
  const { subscribe, getState } = useHealthConnection();
  return useSyncExternalStore(subscribe, () => getState()[key]);
}

/** The two databases that the functions in `storage/health/samples.ts` read. */
export function useHealthStores(): HealthStores {
  const store = useStore();
  const cache = useConnectionValue('cache');
  return useMemo(() => ({ store, cache }), [store, cache]);
}

function CacheInvalidation(): null {
  const queryClient = useQueryClient();
  const cache = useConnectionValue('cache');
  useLayoutEffect(
    () => (cache ? subscribeQueryInvalidation(queryClient, cache) : undefined),
    [queryClient, cache],
  );
  return null;
}

type Props = PropsWithChildren<{ initialCache: Store | null }>;

export function HealthProvider({ initialCache, children }: Props): ReactElement {
  const services = useServices();
  const store = useStore();
  const [connection] = useState(() => createHealthConnection(services, store, initialCache));
  return (
    <HealthContext value={connection}>
      <CacheInvalidation />
      {children}
    </HealthContext>
  );
}
