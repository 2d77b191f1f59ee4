import type { WatchTransport } from '@/services/watchTransport';

/** Implemented in watchTransport.ios.ts and watchTransport.android.ts. */
export function createDeviceWatchTransport(): WatchTransport;
