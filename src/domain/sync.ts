const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface LocalRowState {
  /** Undefined when the phone has no such row. */
  updatedAt: number | undefined;
  hasTombstone: boolean;
  isQueued: boolean;
}

/** The conflict rule: a delete wins and is final, then the higher `updatedAt`, then the server. */
export function shouldApplyServerChange(
  change: { op: 'upsert' | 'delete'; updatedAt: number },
  local: LocalRowState,
): boolean {
  if (local.hasTombstone) return change.op === 'delete' && local.isQueued;
  if (change.op === 'delete' || local.updatedAt === undefined) return true;
  // An equal version that is not queued is the server's own, so writing it would change nothing.
  return local.isQueued ? change.updatedAt >= local.updatedAt : change.updatedAt > local.updatedAt;
}

/** The leading `items` whose JSON fits `maxByteCount` in UTF-8, and at least one. */
export function takeItemsWithinBytes<Item>(items: readonly Item[], maxByteCount: number): Item[] {
  const encoder = new TextEncoder();
  const takenItems: Item[] = [];
  let byteCount = 0;
  for (const item of items) {
    byteCount += encoder.encode(JSON.stringify(item)).length;
    if (byteCount > maxByteCount && takenItems.length > 0) break;
    takenItems.push(item);
  }
  return takenItems;
}

/** `failureCount` counts consecutive failures, from 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
