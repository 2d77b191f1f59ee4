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

export interface SyncStateInput extends Omit<SyncStatus, 'failureCount'>, QueueCounts {
  isSessionExpired: boolean;
  hasSettingsConflict: boolean;
  isOnline: boolean;
  lastSyncedAt: number | null;
}

/** The one state to show, starting with those that only the user can resolve. */
export function getSyncState(input: SyncStateInput): SyncState {
  if (input.isSessionExpired) return 'expired';
  if (input.failure === 'upgradeRequired') return 'upgradeRequired';
  if (input.hasSettingsConflict) return 'settingsDiffer';
  if (!input.isOnline) return 'offline';
  if (input.progress) return 'syncing';
  if (input.failure) return input.isSyncing ? 'syncing' : 'failed';
  if (input.rejectedCount > 0) return 'rejected';
  if (input.pendingCount > 0) return input.isSyncing ? 'syncing' : 'waiting';
  // A routine check for changes is too short to show.
  return input.lastSyncedAt === null ? 'syncing' : 'synced';
}
