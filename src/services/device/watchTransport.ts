import type { WatchTransport } from '@/services/watchTransport';

export const createDeviceWatchTransport = (): WatchTransport => ({}); // SLOT
