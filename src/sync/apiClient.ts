import { createApiClient, type ApiClient } from '@/api/client';
import { UnsentRequestError } from '@/api/failures';

import type { SyncDependencies } from './dependencies';

/** A client whose requests fail at once while the phone is offline, and after `signal` aborts. */
export function createSyncApiClient(
  { apiUrl, networkStatus }: SyncDependencies,
  { token, signal }: { token?: string; signal?: AbortSignal } = {},
): ApiClient {
  const client = createApiClient(apiUrl, token);
  client.interceptors.request.use((config) => {
    if (!networkStatus.isOnline()) throw new UnsentRequestError('offline');
    return { ...config, signal };
  });
  return client;
}
