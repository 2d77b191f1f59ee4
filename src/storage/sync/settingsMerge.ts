import { getTableName, gt, max, min } from 'drizzle-orm';

import type { Change } from '@/api/sync';
import { toLocalDate } from '@/domain/dates';
import { listDifferingSettings, type SettingsComparison } from '@/domain/settingsComparison';
import { defineDeviceValue } from '@/storage/deviceState';
import { foodEntries, waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';
import { ENTRY_TABLES, SETTINGS_TABLES } from '@/storage/syncedTables';

import { adoptAccountSettings, compareSettings, keepPhoneSettings } from './settingsRows';

// A new phone's default settings are newer than the account's, and would win an ordinary merge.
// So from a sign-in until one side is chosen, settings are neither pushed nor applied.

export type SettingsSource = 'phone' | 'account';

interface SettingsMerge {
  /** The account's settings rows that have been pulled so far. */
  accountChanges: Change[];
  /** The phone's settings version that may be replaced without asking, if any. */
  replaceableVersion: number | null;
  /** The first day on which the phone's own targets applied to an entry. */
  firstEntryDate: string;
  isChoiceRequired: boolean;
}

const pendingMerge = defineDeviceValue<SettingsMerge | null>('settingsMerge', null);

const SETTINGS_TABLE_NAMES = SETTINGS_TABLES.map(getTableName);

/** Generated rows have version 0 and do not count. */
function hasEntries(store: Store): boolean {
  return ENTRY_TABLES.some((table) => {
    const query = store.database.select({ id: table.id }).from(table);
    return query.where(gt(table.updatedAt, 0)).limit(1).all().length > 0;
  });
}

function getSettingsVersion(store: Store): number {
  const rows = SETTINGS_TABLES.flatMap((table) =>
    store.database
      .select({ version: max(table.updatedAt) })
      .from(table)
      .all(),
  );
  return Math.max(...rows.map(({ version }) => version ?? 0));
}

function getFirstEntryDate(store: Store): string {
  return [foodEntries, waterEntries]
    .flatMap((table) =>
      store.database
        .select({ date: min(table.date) })
        .from(table)
        .all(),
    )
    .reduce(
      (firstDate, { date }) => (date !== null && date < firstDate ? date : firstDate),
      toLocalDate(store.getTime()),
    );
}

export function startSettingsMerge(store: Store): void {
  pendingMerge.setValue(store, {
    accountChanges: [],
    replaceableVersion: hasEntries(store) ? null : getSettingsVersion(store),
    firstEntryDate: getFirstEntryDate(store),
    isChoiceRequired: false,
  });
}

export function isSettingsMergePending(store: Store): boolean {
  return pendingMerge.getValue(store) !== null;
}

/** Sets the settings among `changes` aside during a merge, and returns the changes to apply. */
export function deferSettingsChanges(store: Store, changes: Change[]): Change[] {
  const merge = pendingMerge.getValue(store);
  if (!merge) return changes;
  const settingsChanges = changes.filter(({ table }) => SETTINGS_TABLE_NAMES.includes(table));
  const latestChanges = new Map(
    [...merge.accountChanges, ...settingsChanges].map((change) => [change.rowId, change]),
  );
  pendingMerge.setValue(store, { ...merge, accountChanges: [...latestChanges.values()] });
  return changes.filter((change) => !settingsChanges.includes(change));
}

export function finishSettingsMerge(store: Store, source: SettingsSource): void {
  store.runTransaction(() => {
    const merge = pendingMerge.getValue(store);
    if (!merge) return;
    if (source === 'account') adoptAccountSettings(store, merge.accountChanges);
    else keepPhoneSettings(store, merge.accountChanges, merge.firstEntryDate);
    pendingMerge.setValue(store, null);
  });
}

/** After each pulled page: finishes the merge as soon as that needs no question. */
export function advanceSettingsMerge(store: Store, isPullComplete: boolean): void {
  const merge = pendingMerge.getValue(store);
  if (!merge) return;

  if (merge.replaceableVersion === getSettingsVersion(store)) {
    const pulledTableNames = new Set(merge.accountChanges.map(({ table }) => table));
    const hasAllTables = pulledTableNames.size === SETTINGS_TABLES.length;
    if (hasAllTables || isPullComplete) finishSettingsMerge(store, 'account');
  } else if (isPullComplete) {
    const comparison = compareSettings(store, merge.accountChanges);
    const isChoiceRequired = comparison !== null && listDifferingSettings(comparison).length > 0;
    if (isChoiceRequired) pendingMerge.setValue(store, { ...merge, isChoiceRequired });
    else finishSettingsMerge(store, 'phone');
  }
}

/** Both sides' settings while the user has to choose between them. */
export function findSettingsConflict(store: Store): SettingsComparison | null {
  const merge = pendingMerge.getValue(store);
  return merge?.isChoiceRequired ? compareSettings(store, merge.accountChanges) : null;
}
