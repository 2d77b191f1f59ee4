import type { HealthType } from '@/domain/health/samples';
import { listHealthSamples } from '@/storage/health/samples';

import { createTestServices } from './createTestServices';
import { ALL_DATES } from './dates';

/** Both databases, and a health platform that holds only what `setDays` gives it. */
export async function createHealthFixture() {
  const { services, stores } = await createTestServices();
  const source = services.healthSource;
  source.dataset.setValue('empty');
  return {
    ...stores,
    services,
    source,
    setDays: source.dayOverrides.setValue,
    listValues: (type: HealthType) =>
      listHealthSamples(stores, type, ALL_DATES).map((sample) => sample.value),
  };
}
