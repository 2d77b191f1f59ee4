import { desc, eq } from 'drizzle-orm';

import { MAX_ENTRIES_PER_MESSAGE, type Receipt } from '@/domain/watch/messages';
import { watchReceipts } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** Covers the watch's current message, even if a delayed one arrives after it. */
const RECENT_RECEIPT_COUNT = 2 * MAX_ENTRIES_PER_MESSAGE;

const receiptColumns = { id: watchReceipts.id, status: watchReceipts.status };

export function findReceipt({ database }: Store, id: string): Receipt | undefined {
  return database
    .select(receiptColumns)
    .from(watchReceipts)
    .where(eq(watchReceipts.id, id))
    .all()[0];
}

/** Newest first. */
export function listRecentReceipts({ database }: Store): Receipt[] {
  return database
    .select(receiptColumns)
    .from(watchReceipts)
    .orderBy(desc(watchReceipts.arrivalIndex))
    .limit(RECENT_RECEIPT_COUNT)
    .all();
}

/** Saving a receipt again makes it the newest, so a watch that missed it gets it again. */
export function saveReceipt(store: Store, receipt: Receipt): void {
  store.runTransaction(() => {
    store.database.delete(watchReceipts).where(eq(watchReceipts.id, receipt.id)).run();
    store.database.insert(watchReceipts).values(receipt).run();
    store.markChanged(watchReceipts);
  });
}
