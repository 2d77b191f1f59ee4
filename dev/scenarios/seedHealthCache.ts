import { shiftDate, toInstant, toLocalDate } from '@/domain/dates';
import { HEALTH_TYPES } from '@/domain/health/samples';
import type { HealthSource } from '@/services/healthSource';
import { recordRead } from '@/storage/health/cache';
import { refreshHealthCache } from '@/storage/health/refreshCache';
import type { Store } from '@/storage/store';

/** Caches at least `dayCount` days, by refreshing as if the last read were that long ago. */
export async function seedHealthCache(
  cache: Store,
  source: HealthSource,
  dayCount: number,
): Promise<void> {
  recordRead(cache, HEALTH_TYPES, toInstant(shiftDate(toLocalDate(cache.getTime()), -dayCount)));
  await refreshHealthCache({ cache, source, grantedTypes: HEALTH_TYPES });
}
