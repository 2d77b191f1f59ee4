import type { ApiClient } from '@/api/client';
import { fetchPage, type PullPage } from '@/api/sync';
import { toLocalDate } from '@/domain/dates';
import { materializeRecurringEntries } from '@/storage/finance/recurringEntries';
import type { Store } from '@/storage/store';
import { applyServerChanges } from '@/storage/sync/serverChanges';
import { advanceSettingsMerge, deferSettingsChanges } from '@/storage/sync/settingsMerge';
import { syncCursor } from '@/storage/sync/syncState';

function storePage(store: Store, { changes, cursor, hasMore }: PullPage): void {
  store.runTransaction(() => {
    applyServerChanges(store, deferSettingsChanges(store, changes));
    advanceSettingsMerge(store, !hasMore);
    syncCursor.setValue(store, cursor);
  });
}

/** Stores every change after the cursor. Calls `onProgress` between pages. */
export async function pullChanges(
  store: Store,
  client: ApiClient,
  onProgress: (rowCount: number, cursor: number) => void,
): Promise<void> {
  let rowCount = 0;
  let page: PullPage;
  do {
    page = await fetchPage(client, syncCursor.getValue(store));
    storePage(store, page);
    rowCount += page.changes.length;
    if (page.hasMore) onProgress(rowCount, page.cursor);
  } while (page.hasMore);
  materializeRecurringEntries(store, toLocalDate(store.getTime()));
}
