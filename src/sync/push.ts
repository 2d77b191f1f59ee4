import type { ApiClient } from '@/api/client';
import { sendChanges, type Change } from '@/api/sync';
import { takeItemsWithinBytes } from '@/domain/sync';
import { recurringEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';
import { applyPushResults, countQueuedChanges, listPendingChanges } from '@/storage/sync/queue';
import { isSettingsMergePending } from '@/storage/sync/settingsMerge';
import { ENTRY_TABLES, SETTINGS_TABLES } from '@/storage/syncedTables';

const MAX_BATCH_ROW_COUNT = 500;
/** An eighth of the server's limit, so that a batch fits the timeout on a slow connection. */
const MAX_BATCH_BYTE_COUNT = 256 * 1024;

/** A recurring entry's `nextDue` implies its earlier occurrences, so those reach the server first. */
const ORDERED_ENTRY_TABLES = [
  ...ENTRY_TABLES.filter((table) => table !== recurringEntries),
  recurringEntries,
];

function readBatch(store: Store): Change[] {
  const settingsTables = isSettingsMergePending(store) ? [] : SETTINGS_TABLES;
  const tables = [...settingsTables, ...ORDERED_ENTRY_TABLES];
  const changes = listPendingChanges(store, tables, MAX_BATCH_ROW_COUNT);
  return takeItemsWithinBytes(changes, MAX_BATCH_BYTE_COUNT);
}

/** Sends every waiting change. Calls `onProgress` between the batches of a large queue. */
export async function pushChanges(
  store: Store,
  client: ApiClient,
  onProgress: (rowCount: number, fraction: number) => void,
): Promise<void> {
  const totalCount = countQueuedChanges(store).pendingCount;
  let rowCount = 0;
  for (let batch = readBatch(store); batch.length > 0; batch = readBatch(store)) {
    if (totalCount > MAX_BATCH_ROW_COUNT) onProgress(rowCount, Math.min(rowCount / totalCount, 1));
    applyPushResults(store, batch, await sendChanges(client, batch));
    rowCount += batch.length;
  }
}
