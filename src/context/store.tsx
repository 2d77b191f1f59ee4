import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import {
  createContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Unsubscribe } from '@/domain/emitter';
import type { Store, Table } from '@/storage/store';

import { useRequiredContext } from './useRequiredContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly Table[] };
  }
}

const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** After each write to `store`, refreshes the queries whose `meta.tables` name a changed table. */
export function subscribeQueryInvalidation(queryClient: QueryClient, store: Store): Unsubscribe {
  return store.subscribe((changedTables) => {
    const predicate = (query: Query): boolean =>
      query.meta?.tables.some((table) => changedTables.has(table)) ?? false;
    // An unobserved result is removed, so that no screen opens on stale data.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    void queryClient.invalidateQueries({ predicate });
  });
}

function createQueryClient(): QueryClient {
  const defaults = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}

export function StoreProvider({
  store,
  children,
}: PropsWithChildren<{ store: Store }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  // A layout effect subscribes before any child's effect can write.
  useLayoutEffect(() => subscribeQueryInvalidation(queryClient, store), [queryClient, store]);
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
