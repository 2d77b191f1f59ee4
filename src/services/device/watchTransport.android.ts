import type { WatchTransport } from '@/services/watchTransport';

/** The watch app exists for Apple Watch only. */
export function createDeviceWatchTransport(): WatchTransport {
  return {
    isWatchAppInstalled: () => false,
    listMessages: () => [],
    removeMessage: () => {},
    sendMessage: () => {},
    subscribe: () => () => {},
  };
}
