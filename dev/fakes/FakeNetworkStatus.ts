import type { NetworkStatus } from '@/services/networkStatus';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState } from './FakeState';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkStatus(device: FakeDevice): FakeNetworkStatus {
  const { getValue, setValue, subscribe } = createPersistentFakeState(device, 'isOnline', true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}
