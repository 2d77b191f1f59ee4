import { refreshSession } from '@/api/account';
import type { ApiClient } from '@/api/client';
import { UnsentRequestError } from '@/api/failures';
import { tokenIssuedAt } from '@/storage/sync/syncState';

import type { SyncDependencies } from './dependencies';

const TOKEN_KEY = 'sessionToken';
const TOKEN_REFRESH_INTERVAL_MS = 86_400_000;

/** Rejects without a token, as on a new phone that restored the database from its own backup. */
export async function loadToken({ secureStore }: SyncDependencies): Promise<string> {
  const token = await secureStore.getItem(TOKEN_KEY);
  if (token === null) throw new UnsentRequestError('unauthorized');
  return token;
}

export async function saveToken(
  { secureStore, store }: SyncDependencies,
  token: string,
): Promise<void> {
  await secureStore.setItem(TOKEN_KEY, token);
  tokenIssuedAt.setValue(store, store.getTime());
}

export function removeToken({ secureStore }: SyncDependencies): Promise<void> {
  return secureStore.removeItem(TOKEN_KEY);
}

/** A token lasts 90 days, so a phone that syncs within that time stays signed in. */
export async function refreshTokenIfDue(
  dependencies: SyncDependencies,
  client: ApiClient,
): Promise<void> {
  const { store } = dependencies;
  // The age is negative after the clock has been set back.
  const tokenAgeMs = Math.abs(store.getTime() - tokenIssuedAt.getValue(store));
  if (tokenAgeMs < TOKEN_REFRESH_INTERVAL_MS) return;
  const { token } = await refreshSession(client);
  await saveToken(dependencies, token);
}
