import { getHistoryInterval, getRecentInterval } from '@/domain/health/readIntervals';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import type { HealthSource } from '@/services/healthSource';
import type { Store } from '@/storage/store';

import {
  clearCachedTypes,
  findLastReadAt,
  listTypesWithoutHistory,
  recordHistoryRead,
  recordRead,
  replaceCachedSamples,
} from './cache';
import { readPlatformSamples } from './platformSamples';

interface RefreshOptions {
  cache: Store;
  source: HealthSource;
  grantedTypes: readonly HealthType[];
  /** Nothing is written after this aborts. */
  signal?: AbortSignal;
}

async function readRecentDays(options: RefreshOptions): Promise<void> {
  const { cache, source, grantedTypes, signal } = options;
  const now = cache.getTime();
  const interval = getRecentInterval(now, findLastReadAt(cache));
  const samplesByType = await Promise.all(
    grantedTypes.map((type) => readPlatformSamples(source, type, interval)),
  );
  if (signal?.aborted) return;

  const deniedTypes = HEALTH_TYPES.filter((type) => !grantedTypes.includes(type));
  cache.runTransaction(() => {
    clearCachedTypes(cache, deniedTypes);
    replaceCachedSamples(cache, grantedTypes, interval, samplesByType.flat());
    recordRead(cache, grantedTypes, now);
  });
}

async function readMissingHistory({ cache, source, signal }: RefreshOptions): Promise<void> {
  const interval = getHistoryInterval(cache.getTime());
  for (const type of listTypesWithoutHistory(cache)) {
    const samples = await readPlatformSamples(source, type, interval);
    if (signal?.aborted) return;
    // An empty history can be a denial that the user lifts later, so the next refresh reads it again.
    if (samples.length === 0) continue;
    cache.runTransaction(() => {
      replaceCachedSamples(cache, [type], interval, samples);
      recordHistoryRead(cache, type);
    });
  }
}

/** Stores the recent days first, so that screens fill before the 12 months have been read. */
export async function refreshHealthCache(options: RefreshOptions): Promise<void> {
  await readRecentDays(options);
  await readMissingHistory(options);
}
