export const SyncNotice = (): null => null; // SLOT
