import type { QueryKey } from '@tanstack/react-query';

import { useHealthStores } from '@/context/health';
import type { DateRange } from '@/domain/dates';
import type { HealthSample, HealthType } from '@/domain/health/samples';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
  findLatestHealthSample,
  findSteps,
  HEALTH_SAMPLE_TABLES,
  listHealthSamples,
  type HealthStores,
} from '@/storage/health/samples';
import type { Table } from '@/storage/store';

/** `useStoreQuery` for both health databases. */
export function useHealthQuery<Data extends object | number | null>(
  queryKey: QueryKey,
  tables: readonly Table[],
  readData: (stores: HealthStores) => Data,
): Data {
  const stores = useHealthStores();
  const isCacheOpen = stores.cache !== null;
  return useStoreQuery([...queryKey, isCacheOpen], tables, () => readData(stores));
}

/** Oldest first. */
export function useHealthSamples(type: HealthType, range: DateRange): HealthSample[] {
  return useHealthQuery(
    ['healthSamples', type, range.startDate, range.endDate],
    HEALTH_SAMPLE_TABLES,
    (stores) => listHealthSamples(stores, type, range),
  );
}

export function useLatestHealthSample(type: HealthType, maxDate: string): HealthSample | null {
  return useHealthQuery(['latestHealthSample', type, maxDate], HEALTH_SAMPLE_TABLES, (stores) =>
    findLatestHealthSample(stores, type, maxDate),
  );
}

export function useSteps(date: string): number | null {
  return useHealthQuery(['steps', date], HEALTH_SAMPLE_TABLES, (stores) => findSteps(stores, date));
}
