import { deleteAccount, revokeSession, type Session } from '@/api/account';
import { classifyFailure } from '@/api/failures';
import { eraseSyncedEntries } from '@/storage/sync/erase';
import { enqueueAllRows } from '@/storage/sync/queue';
import { startSettingsMerge } from '@/storage/sync/settingsMerge';
import {
  hasActiveSession,
  lastSyncedAt,
  linkedAccount,
  setSessionStatus,
  syncCursor,
} from '@/storage/sync/syncState';

import { createSyncApiClient } from './apiClient';
import type { SyncDependencies } from './dependencies';
import type { SyncRunner } from './runner';
import { loadToken, removeToken, saveToken } from './token';

export interface SyncClient extends SyncDependencies {
  runner: SyncRunner;
}

/** What a sign-in does with the entries on the phone. */
export type LocalEntriesAction = 'keep' | 'erase';

/** Links the phone to the account. The next sync pulls it all and pushes what the server lacks. */
export async function startSession(
  sync: SyncClient,
  { token, user }: Session,
  localEntriesAction: LocalEntriesAction,
): Promise<void> {
  const { store } = sync;
  await sync.runner.cancelSync();
  await saveToken(sync, token);
  store.runTransaction(() => {
    const previousAccount = linkedAccount.getValue(store);
    const isSameAccount = previousAccount?.id === user.id;
    const isRenewal = isSameAccount && previousAccount.sessionStatus === 'expired';
    if (localEntriesAction === 'erase') eraseSyncedEntries(store);
    if (!isSameAccount) lastSyncedAt.setValue(store, null);
    if (!isRenewal) startSettingsMerge(store);
    syncCursor.setValue(store, 0);
    enqueueAllRows(store);
    linkedAccount.setValue(store, { ...user, sessionStatus: 'active' });
  });
}

/** Does not wait for the server. If the request fails, the discarded token expires by itself. */
export function revokeToken(dependencies: SyncDependencies, token: string): void {
  revokeSession(createSyncApiClient(dependencies, { token })).catch(() => undefined);
}

/** Keeps the phone's data and queue, and works offline. */
export async function signOut(sync: SyncClient): Promise<void> {
  setSessionStatus(sync.store, 'signedOut');
  await sync.runner.cancelSync();
  const token = await loadToken(sync).catch(() => null);
  await removeToken(sync);
  if (token) revokeToken(sync, token);
}

/** Keeps the phone's data, which then belongs to no account. */
export async function deleteLinkedAccount(sync: SyncClient): Promise<void> {
  try {
    await deleteAccount(createSyncApiClient(sync, { token: await loadToken(sync) }));
  } catch (error) {
    if (classifyFailure(error) === 'unauthorized') setSessionStatus(sync.store, 'expired');
    throw error;
  }
  linkedAccount.setValue(sync.store, null);
  await sync.runner.cancelSync();
  await removeToken(sync);
}

/** On iOS a token survives reinstallation, while the database that knew its account does not. */
export async function discardOrphanedToken(dependencies: SyncDependencies): Promise<void> {
  if (!hasActiveSession(dependencies.store)) await removeToken(dependencies);
}
