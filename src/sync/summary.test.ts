import { getSyncState, type SyncFacts, type SyncState } from './summary';

const SYNCED: SyncFacts = {
  isSyncing: false,
  progress: null,
  failure: null,
  waitingCount: 0,
  rejectedCount: 0,
  isSessionExpired: false,
  hasSettingsConflict: false,
  isOnline: true,
  lastSyncedAt: 1,
};

it.each<[Partial<SyncFacts>, SyncState]>([
  [{}, 'synced'],
  [{ isSyncing: true }, 'synced'],
  [{ lastSyncedAt: null }, 'syncing'],
  [{ waitingCount: 1 }, 'waiting'],
  [{ waitingCount: 1, isSyncing: true }, 'syncing'],
  [{ rejectedCount: 1 }, 'rejected'],
  [{ failure: 'serverError' }, 'failed'],
  [{ failure: 'serverError', isSyncing: true }, 'syncing'],
  [{ isOnline: false, failure: 'offline' }, 'offline'],
  [{ isOnline: false, hasSettingsConflict: true }, 'settingsDiffer'],
  [{ failure: 'upgradeRequired' }, 'upgradeRequired'],
  [{ isOnline: false, isSessionExpired: true }, 'expired'],
])('summarises %j as %s', (facts, expected) => {
  expect(getSyncState({ ...SYNCED, ...facts })).toBe(expected);
});
