import { useSyncExternalStore } from 'react';

import { useSyncClient } from '@/context/sync';
import type { SettingsComparison } from '@/domain/settingsComparison';
import { useDeviceValue, useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { deviceState, syncQueue } from '@/storage/schema';
import { countQueuedChanges, type QueueCounts } from '@/storage/sync/queue';
import { clearRejections, listRejections, type Rejection } from '@/storage/sync/rejections';
import {
  findSettingsConflict,
  finishSettingsMerge,
  type SettingsSource,
} from '@/storage/sync/settingsMerge';
import { lastSyncedAt } from '@/storage/sync/syncState';
import { SETTINGS_TABLES, SYNCED_TABLES } from '@/storage/syncedTables';
import { getSyncState, type SyncStateInput, type SyncState } from '@/sync/summary';

import { useAccount } from './useAccount';

/** A write to a synced table changes the queue without reporting it. */
const QUEUE_TABLES = [syncQueue, ...SYNCED_TABLES];

export function useQueueCounts(): QueueCounts {
  return useStoreQuery(['syncQueueCounts'], QUEUE_TABLES, countQueuedChanges);
}

export function useRejections(limit: number): Rejection[] {
  return useStoreQuery(['syncRejections', limit], QUEUE_TABLES, (store) =>
    listRejections(store, limit),
  );
}

export function useSettingsConflict(): SettingsComparison | null {
  return useStoreQuery(
    ['settingsConflict'],
    [deviceState, ...SETTINGS_TABLES],
    findSettingsConflict,
  );
}

export function useSyncSummary(): SyncStateInput & { state: SyncState } {
  const { runner, networkStatus } = useSyncClient();
  const input: SyncStateInput = {
    ...useSyncExternalStore(runner.subscribe, runner.getStatus),
    ...useQueueCounts(),
    isSessionExpired: useAccount()?.sessionStatus === 'expired',
    hasSettingsConflict: useSettingsConflict() !== null,
    isOnline: useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline),
    lastSyncedAt: useDeviceValue(lastSyncedAt),
  };
  return { ...input, state: getSyncState(input) };
}

/** Also sends the rejected rows again. */
export function useSyncNow(): () => void {
  const { runner } = useSyncClient();
  const writeStore = useStoreWrite();
  return () => void writeStore(clearRejections, () => void runner.runSync());
}

export function useChooseSettings(): (source: SettingsSource) => void {
  const writeStore = useStoreWrite();
  return (source) => void writeStore((store) => finishSettingsMerge(store, source));
}
