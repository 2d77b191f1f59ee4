import { grantedHealthTypes } from '@/storage/health/connection';
import { openHealthCache } from '@/storage/health/openHealthCache';
import type { Store } from '@/storage/store';

import { seedHealthCache } from './seedHealthCache';
import type { FakeServices } from '../fakes/createFakeServices';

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
