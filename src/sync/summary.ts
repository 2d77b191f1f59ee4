import type { QueueCounts } from '@/storage/sync/queue';

import type { SyncStatus } from './runner';

export type SyncState =
  | 'expired'
  | 'upgradeRequired'
  | 'settingsDiffer'
  | 'offline'
  | 'failed'
  | 'rejected'
  | 'syncing'
  | 'waiting'
  | 'synced';

export interface SyncFacts extends Omit<SyncStatus, 'failureCount'>, QueueCounts {
  isSessionExpired: boolean;
  hasSettingsConflict: boolean;
  isOnline: boolean;
  lastSyncedAt: number | null;
}

/** The one state to show, starting with those that only the user can resolve. */
export function getSyncState(facts: SyncFacts): SyncState {
  if (facts.isSessionExpired) return 'expired';
  if (facts.failure === 'upgradeRequired') return 'upgradeRequired';
  if (facts.hasSettingsConflict) return 'settingsDiffer';
  if (!facts.isOnline) return 'offline';
  if (facts.progress) return 'syncing';
  if (facts.failure) return facts.isSyncing ? 'syncing' : 'failed';
  if (facts.rejectedCount > 0) return 'rejected';
  if (facts.waitingCount > 0) return facts.isSyncing ? 'syncing' : 'waiting';
  // A routine check for changes is too short to show.
  return facts.lastSyncedAt === null ? 'syncing' : 'synced';
}
