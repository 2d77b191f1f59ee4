import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useStore } from '@/context/store';
import type { DeviceValue } from '@/storage/deviceState';
import { deviceState } from '@/storage/schema';
import type { Store, Table } from '@/storage/store';

/** TanStack Query reserves `undefined` for "not loaded". */
type QueryData = NonNullable<unknown> | null;

/**
 * Reads during the first render, so a screen never shows a loading state, and again after each
 * write to one of `tables`. A failed read goes to the error boundary.
 */
export function useStoreQuery<Data extends QueryData>(
  queryKey: QueryKey,
  tables: readonly Table[],
  readData: (store: Store) => Data,
): Data {
  const store = useStore();
  const { data } = useQuery({
    queryKey,
    queryFn: () => ({ value: readData(store) }),
    initialData: () => ({ value: readData(store) }),
    staleTime: Infinity,
    throwOnError: true,
    meta: { tables },
  });
  return data.value;
}

export function useDeviceValue<Value extends QueryData>(deviceValue: DeviceValue<Value>): Value {
  return useStoreQuery(['deviceValue', deviceValue.key], [deviceState], deviceValue.getValue);
}
