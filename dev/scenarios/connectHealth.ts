import { grantedHealthTypes } from '@/storage/health/connection';
import { openHealthCache } from '@/storage/health/openHealthCache';
import type { Store } from '@/storage/store';

import type { FakeServices } from '../fakes/createFakeServices';
import { seedHealthCache } from './seedHealthCache';

export async function connectHealth(
  services: FakeServices,
  store: Store,
  dayCount: number,
): Promise<void> {
  const { healthSource } = services;
  await healthSource.requestAccess();
  grantedHealthTypes.setValue(store, await healthSource.listGrantedTypes());
  await seedHealthCache(await openHealthCache(services), healthSource, dayCount);
}
