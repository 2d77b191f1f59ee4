import type { WatchTransport } from '@/services/watchTransport';

export type FakeWatchTransport = WatchTransport;
export const createFakeWatchTransport = (..._args: unknown[]): FakeWatchTransport => ({}); // SLOT
