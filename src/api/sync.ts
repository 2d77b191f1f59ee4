import type { ApiClient } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Change = Schemas['Change'];
export type PullPage = Schemas['PullResponse'];
export type PushResult = Schemas['PushResult'];
export type SyncTableName = Schemas['SyncTable'];

/** Raise it with every new synced table or field, so that older apps stop syncing. */
const SCHEMA_VERSION = 1;

export async function fetchPage(client: ApiClient, since: number): Promise<PullPage> {
  const params = { since, schemaVersion: SCHEMA_VERSION };
  return (await client.get<PullPage>('/sync/pull', { params })).data;
}

/** Returns one result for each of `changes`, in their order. */
export async function sendChanges(client: ApiClient, changes: Change[]): Promise<PushResult[]> {
  const { data } = await client.post<Schemas['PushResponse']>(
    '/sync/push',
    { changes } satisfies Schemas['PushRequest'],
    { params: { schemaVersion: SCHEMA_VERSION } },
  );
  if (data.results.length !== changes.length) {
    throw new Error(`results must have a length of ${changes.length}, got ${data.results.length}`);
  }
  return data.results;
}
