import { useTranslation } from 'react-i18next';

import { useConnectionValue } from '@/context/health';
import { useServices } from '@/context/services';
import { HEALTH_TYPES, type HealthType } from '@/domain/health/samples';
import { getHealthStatus, type HealthStatusInput, type HealthStatus } from '@/domain/health/status';
import { useDeviceValue } from '@/hooks/useStoreQuery';
import { findLastReadAt, hasCachedSamples } from '@/storage/health/cache';
import { cachedHealthSamples, healthReads } from '@/storage/health/cacheSchema';
import { grantedHealthTypes } from '@/storage/health/connection';

import { useHealthQuery } from './useHealthSamples';

/** Null while disconnected. */
export function useGrantedHealthTypes(): HealthType[] | null {
  return useDeviceValue(grantedHealthTypes);
}

export function useLastHealthReadAt(): number | null {
  return useHealthQuery(
    ['lastHealthReadAt'],
    [healthReads],
    ({ cache }) => cache && findLastReadAt(cache),
  );
}

function useCacheStatus(): Pick<HealthStatusInput, 'hasCompletedRead' | 'hasCachedSamples'> {
  return useHealthQuery(['healthCacheStatus'], [cachedHealthSamples, healthReads], ({ cache }) => ({
    hasCompletedRead: cache !== null && findLastReadAt(cache) !== null,
    hasCachedSamples: cache !== null && hasCachedSamples(cache),
  }));
}

/** The granted types, once the platform has delivered anything. Until then their cards stay hidden. */
export function useShownHealthTypes(): HealthType[] {
  const grantedTypes = useGrantedHealthTypes() ?? [];
  return useCacheStatus().hasCachedSamples ? grantedTypes : [];
}

/** The types for which the platform has delivered no sample. */
export function useEmptyHealthTypes(): HealthType[] {
  return useHealthQuery(['emptyHealthTypes'], [cachedHealthSamples], ({ cache }) =>
    HEALTH_TYPES.filter((type) => cache === null || !hasCachedSamples(cache, type)),
  );
}

export function useHealthStatus(): HealthStatus {
  return getHealthStatus({
    ...useCacheStatus(),
    availability: useConnectionValue('availability'),
    grantedTypes: useGrantedHealthTypes(),
    hasReadFailed: useConnectionValue('failureCount') > 0,
  });
}

export function useHealthPlatformName(): string {
  const { t } = useTranslation();
  return t(`health.platforms.${useServices().healthSource.getPlatform()}`);
}
