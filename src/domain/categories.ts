import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { deriveRowId, type SyncedRow } from './rows';
import type { TransactionKind } from './transactions';
import { createMessage, createTextSchema } from './validation';

const MAX_NAME_LENGTH = 60;

export interface Category extends SyncedRow {
  /** Null for a built-in category that has not been renamed. */
  name: string | null;
  kind: TransactionKind;
  icon: string;
  archived: boolean;
}

/** In display order. Stored ids derive from `key`, so a key must never change. */
export const BUILT_IN_CATEGORIES = [
  { key: 'food', kind: 'expense', icon: 'cart' },
  { key: 'transport', kind: 'expense', icon: 'bus' },
  { key: 'leisure', kind: 'expense', icon: 'ticket' },
  { key: 'housing', kind: 'expense', icon: 'home' },
  { key: 'health', kind: 'expense', icon: 'medkit' },
  { key: 'eatingOut', kind: 'expense', icon: 'restaurant' },
  { key: 'shopping', kind: 'expense', icon: 'bag-handle' },
  { key: 'subscriptions', kind: 'expense', icon: 'tv' },
  { key: 'insurance', kind: 'expense', icon: 'shield-checkmark' },
  { key: 'travel', kind: 'expense', icon: 'airplane' },
  { key: 'otherExpenses', kind: 'expense', icon: 'pricetag' },
  { key: 'salary', kind: 'income', icon: 'briefcase' },
  { key: 'gifts', kind: 'income', icon: 'gift' },
  { key: 'refunds', kind: 'income', icon: 'receipt' },
  { key: 'otherIncome', kind: 'income', icon: 'cash' },
] as const;

export type BuiltInCategoryKey = (typeof BUILT_IN_CATEGORIES)[number]['key'];

export function getBuiltInCategoryId(key: BuiltInCategoryKey): string {
  return deriveRowId('categories', key);
}

const BUILT_INS_BY_ID = new Map(
  BUILT_IN_CATEGORIES.map(({ key }, index) => [getBuiltInCategoryId(key), { key, index }]),
);

/** The name in the language of `t`. Pass undefined for a category that has not been synced yet. */
export function getCategoryName(
  category: Pick<Category, 'id' | 'name'> | undefined,
  t: TFunction,
): string {
  if (category?.name) return category.name;
  const builtIn = category && BUILT_INS_BY_ID.get(category.id);
  return t(builtIn ? `finance.categoryNames.${builtIn.key}` : 'finance.unknownCategory');
}

/** Built-in categories in their display order, then the user's own by name. */
export function compareCategories(a: Category, b: Category): number {
  const getIndex = ({ id }: Category): number =>
    BUILT_INS_BY_ID.get(id)?.index ?? BUILT_IN_CATEGORIES.length;
  return getIndex(a) - getIndex(b) || (a.name ?? '').localeCompare(b.name ?? '');
}

/** `otherCategories` carry their displayed names, which the new name must differ from. */
export function createCategorySchema(
  otherCategories: readonly { name: string; archived: boolean }[],
): ObjectSchema<{ name: string; icon: string }> {
  const findDuplicate = (name: string): { archived: boolean } | undefined =>
    otherCategories.find((other) => other.name.toLowerCase() === name.toLowerCase());
  return object({
    name: createTextSchema(MAX_NAME_LENGTH, 'validation.nameRequired')
      .test({
        message: createMessage('finance.validation.archivedName'),
        test: (name) => !findDuplicate(name)?.archived,
      })
      .test({
        message: createMessage('finance.validation.duplicateName'),
        test: (name) => findDuplicate(name) === undefined,
      }),
    icon: string().defined(),
  });
}
