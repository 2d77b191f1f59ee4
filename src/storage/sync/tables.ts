import { dailyTargets, profiles } from '@/storage/schema';
import { SYNCED_TABLES, type SyncedTable } from '@/storage/syncedTables';

/** Every phone fills these during onboarding, so a sign-in cannot simply merge them. */
export const SETTINGS_TABLES: readonly SyncedTable[] = [profiles, dailyTargets];

export const ENTRY_TABLES = SYNCED_TABLES.filter((table) => !SETTINGS_TABLES.includes(table));
