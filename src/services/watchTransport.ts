export type WatchTransport = object; // SLOT
