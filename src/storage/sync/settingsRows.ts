import { eq, getTableName } from 'drizzle-orm';

import type { Change, SyncTableName } from '@/api/sync';
import { toLocalDate } from '@/domain/dates';
import type { Profile } from '@/domain/profile';
import {
  areProfilesEqual,
  areTargetsEqual,
  type SettingsComparison,
} from '@/domain/settingsComparison';
import { findTargets, type DatedTargets } from '@/domain/targets';
import { syncQueue } from '@/storage/schema';
import { findProfile, saveProfile } from '@/storage/settings/profile';
import { listTargetHistory, saveTargets } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';
import { SETTINGS_TABLES } from '@/storage/syncedTables';

import { applyServerChanges } from './serverChanges';

function listPayloads<Payload>(changes: readonly Change[], table: SyncTableName): Payload[] {
  return changes.flatMap((change) =>
    change.table === table && change.op === 'upsert' ? [change.payload as Payload] : [],
  );
}

/** Null when the phone or the account has no profile. */
export function compareSettings(
  store: Store,
  accountChanges: readonly Change[],
): SettingsComparison | null {
  const phoneProfile = findProfile(store);
  const [accountProfile] = listPayloads<Profile>(accountChanges, 'profiles');
  if (!phoneProfile || !accountProfile) return null;

  const today = toLocalDate(store.getTime());
  const accountHistory = listPayloads<DatedTargets>(accountChanges, 'daily_targets').sort((a, b) =>
    a.effectiveDate.localeCompare(b.effectiveDate),
  );
  return {
    phone: { ...phoneProfile, ...findTargets(listTargetHistory(store), today) },
    account: { ...accountProfile, ...findTargets(accountHistory, today) },
  };
}

/** Replaces each settings table for which the account has rows, without tombstones. */
export function adoptAccountSettings(store: Store, accountChanges: readonly Change[]): void {
  for (const table of SETTINGS_TABLES) {
    const tableName = getTableName(table);
    if (!accountChanges.some((change) => change.table === tableName)) continue;
    store.database.delete(table).run();
    store.database.delete(syncQueue).where(eq(syncQueue.tableName, tableName)).run();
  }
  applyServerChanges(store, accountChanges);
}

/** Saves the phone's settings as edits of the account's. Days before `startDate` keep the account's targets. */
export function keepPhoneSettings(
  store: Store,
  accountChanges: readonly Change[],
  startDate: string,
): void {
  const phoneProfile = findProfile(store);
  const phoneHistory = listTargetHistory(store);
  adoptAccountSettings(store, accountChanges);
  if (phoneProfile && !areProfilesEqual(phoneProfile, findProfile(store))) {
    saveProfile(store, phoneProfile);
  }

  const laterDates = [...phoneHistory, ...listTargetHistory(store)]
    .map(({ effectiveDate }) => effectiveDate)
    .filter((date) => date > startDate)
    .sort();
  for (const date of new Set([startDate, ...laterDates])) {
    const phoneTargets = findTargets(phoneHistory, date);
    const storedTargets = findTargets(listTargetHistory(store), date);
    if (!areTargetsEqual(phoneTargets, storedTargets)) saveTargets(store, date, phoneTargets);
  }
}
