import { openHealthCache } from '@/storage/health/openHealthCache';
import { openStore } from '@/storage/openStore';

import { DEFAULT_NOW } from './dates';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryDevice, type FakeDevice } from '../../dev/fakes/FakeDevice';

/** All fakes, the main database and the health cache. With `existingDevice`, this is a restart. */
export async function createTestServices(existingDevice?: FakeDevice) {
  const device = existingDevice ?? (await createMemoryDevice());
  const services = createFakeServices(device);
  services.clock.setTime(Date.parse(DEFAULT_NOW));
  const stores = { store: await openStore(services), cache: await openHealthCache(services) };
  return { ...stores, stores, device, services };
}
