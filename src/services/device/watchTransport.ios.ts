import type { WatchTransport } from '@/services/watchTransport';

import nativeModule from '../../../modules/watch-transport';

export function createDeviceWatchTransport(): WatchTransport {
  return {
    isWatchAppInstalled: () => nativeModule.isWatchAppInstalled(),
    listMessages: () => nativeModule.listMessages(),
    removeMessage: (json) => nativeModule.removeMessage(json),
    sendMessage: (json) => nativeModule.sendMessage(json),
    subscribe: (listener) => {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
