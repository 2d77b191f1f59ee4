import type { HealthType } from '@/domain/health/samples';
import { openHealthCache } from '@/storage/health/openHealthCache';
import { listHealthSamples } from '@/storage/health/samples';
import { openStore } from '@/storage/openStore';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryDevice } from '../../dev/fakes/FakeDevice';
import { ALL_DATES, DEFAULT_NOW } from './dates';

/** Both databases, and a health platform that holds only what `setDays` gives it. */
export async function createHealthFixture() {
  const services = createFakeServices(await createMemoryDevice());
  const source = services.healthSource;
  services.clock.setTime(Date.parse(DEFAULT_NOW));
  source.dataset.setValue('empty');
  const stores = { store: await openStore(services), cache: await openHealthCache(services) };
  return {
    ...stores,
    services,
    source,
    setDays: source.dayOverrides.setValue,
    listValues: (type: HealthType) =>
      listHealthSamples(stores, type, ALL_DATES).map((sample) => sample.value),
  };
}
