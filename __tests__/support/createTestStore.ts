import { createClock } from '@/services/clock';
import { openStore } from '@/storage/openStore';

import { DEFAULT_NOW } from './dates';
import { createFakeDatabases } from '../../dev/fakes/FakeDatabases';
import { createMemoryDevice } from '../../dev/fakes/FakeDevice';

/** An empty, migrated database on a clock that stands still until `setTime`. */
export async function createTestStore(now = DEFAULT_NOW) {
  let time = Date.parse(now);
  const databases = createFakeDatabases(await createMemoryDevice());
  const store = await openStore({
    databases,
    clock: createClock(() => time),
    createId: () => crypto.randomUUID(),
  });
  return {
    store,
    databases,
    setTime: (isoTime: string) => {
      time = Date.parse(isoTime);
    },
  };
}
