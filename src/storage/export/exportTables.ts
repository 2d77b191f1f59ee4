import type { ExportArea } from '@/domain/export/formats';
import { cachedHealthSamples } from '@/storage/health/cacheSchema';
import * as schema from '@/storage/schema';
import type { Table } from '@/storage/store';

export interface ExportTable {
  area: ExportArea;
  table: Table;
  /** Not nullable, and unique together. For a table that grows, they start with one of its indexes. */
  sortKeys: string[];
}

function defineTable<T extends Table>(
  area: ExportArea,
  table: T,
  sortKeys: (keyof T['$inferSelect'] & string)[] = [],
): ExportTable {
  return { area, table, sortKeys: [...sortKeys, 'id'] };
}

/** A test fails for a table that is neither listed here nor declared internal there. */
export const EXPORT_TABLES = [
  defineTable('settings', schema.profiles),
  defineTable('settings', schema.dailyTargets, ['effectiveDate']),
  defineTable('plan', schema.planItems, ['date', 'sortIndex']),
  defineTable('nutrition', schema.foods, ['name']),
  defineTable('nutrition', schema.foodEntries, ['date', 'createdAt']),
  defineTable('nutrition', schema.waterEntries, ['date', 'createdAt']),
  defineTable('health', cachedHealthSamples, ['type', 'start']),
  defineTable('health', schema.manualHealthSamples, ['type', 'date', 'end']),
  defineTable('finance', schema.transactions, ['date', 'createdAt']),
  defineTable('finance', schema.categories, ['kind']),
  defineTable('finance', schema.budgets, ['categoryId']),
  defineTable('finance', schema.recurringEntries, ['startDate']),
  defineTable('goals', schema.goals, ['startDate']),
  defineTable('goals', schema.goalEntries, ['goalId', 'date', 'createdAt']),
  defineTable('goals', schema.habits, ['title']),
  defineTable('goals', schema.habitChecks, ['habitId', 'date']),
];
