import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '@/domain/emitter';
import type { NetworkStatus } from '@/services/networkStatus';

export function createDeviceNetworkStatus(): NetworkStatus {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The default reachability probe would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
