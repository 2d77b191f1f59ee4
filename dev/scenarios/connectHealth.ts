import type { Store } from '@/storage/store';

import type { FakeServices } from '../fakes/createFakeServices';

export async function connectHealth(_services: FakeServices, _store: Store): Promise<void> {} // SLOT
