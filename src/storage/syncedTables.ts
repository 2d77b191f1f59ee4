import * as schema from './schema';

/** The only tables whose rows leave the phone. */
export const SYNCED_TABLES = [
  schema.profiles,
  schema.dailyTargets,
  schema.planItems,
  schema.foods,
  schema.foodEntries,
  schema.waterEntries,
  schema.transactions,
  schema.categories,
  schema.budgets,
  schema.recurringEntries,
  schema.goals,
  schema.goalEntries,
  schema.habits,
  schema.habitChecks,
] as const;

export type SyncedTable = (typeof SYNCED_TABLES)[number];

/** Every phone fills these during onboarding, so a sign-in cannot simply merge them. */
export const SETTINGS_TABLES: readonly SyncedTable[] = [schema.profiles, schema.dailyTargets];

export const ENTRY_TABLES = SYNCED_TABLES.filter((table) => !SETTINGS_TABLES.includes(table));
