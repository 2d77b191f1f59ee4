import { getSyncState, type SyncStateInput, type SyncState } from './summary';

const SYNCED: SyncStateInput = {
  isSyncing: false,
  progress: null,
  failure: null,
  pendingCount: 0,
  rejectedCount: 0,
  isSessionExpired: false,
  hasSettingsConflict: false,
  isOnline: true,
  lastSyncedAt: 1,
};

it.each<[Partial<SyncStateInput>, SyncState]>([
  [{}, 'synced'],
  [{ isSyncing: true }, 'synced'],
  [{ lastSyncedAt: null }, 'syncing'],
  [{ pendingCount: 1 }, 'waiting'],
  [{ pendingCount: 1, isSyncing: true }, 'syncing'],
  [{ rejectedCount: 1 }, 'rejected'],
  [{ failure: 'serverError' }, 'failed'],
  [{ failure: 'serverError', isSyncing: true }, 'syncing'],
  [{ isOnline: false, failure: 'offline' }, 'offline'],
  [{ isOnline: false, hasSettingsConflict: true }, 'settingsDiffer'],
  [{ failure: 'upgradeRequired' }, 'upgradeRequired'],
  [{ isOnline: false, isSessionExpired: true }, 'expired'],
])('summarises %j as %s', (input, expected) => {
  expect(getSyncState({ ...SYNCED, ...input })).toBe(expected);
});
