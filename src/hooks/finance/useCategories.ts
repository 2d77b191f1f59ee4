import { useTranslation } from 'react-i18next';

import { useToday } from '@/context/selectedDate';
import { getCategoryName, type Category } from '@/domain/categories';
import type { TransactionKind } from '@/domain/transactions';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useUndoToast } from '@/hooks/useUndoToast';
import {
  addCategory,
  listCategories,
  listMostUsedCategories,
  updateCategory,
  type CategoryChanges,
  type CategoryInput,
} from '@/storage/finance/categories';
import { categories, transactions } from '@/storage/schema';

export function useCategories(): Category[] {
  return useStoreQuery(['categories'], [categories], listCategories);
}

/** `category` is undefined until a sync delivers it; `name` always has a value. */
export function useCategory(id: string): { category: Category | undefined; name: string } {
  const { t } = useTranslation();
  const category = useCategories().find((candidate) => candidate.id === id);
  return { category, name: getCategoryName(category, t) };
}

export function useMostUsedCategories(kind: TransactionKind): Category[] {
  const today = useToday();
  return useStoreQuery(['mostUsedCategories', kind, today], [categories, transactions], (store) =>
    listMostUsedCategories(store, kind, today),
  );
}

interface CategoryActions {
  addCategory: (input: CategoryInput, onCreated?: (id: string) => void) => boolean;
  updateCategory: (id: string, changes: CategoryChanges) => boolean;
  archiveCategory: (category: Category) => boolean;
}

export function useCategoryActions(): CategoryActions {
  const { t } = useTranslation();
  const writeStore = useStoreWrite();
  const showUndoToast = useUndoToast();

  function confirmArchiving(category: Category): void {
    const message = t('finance.categories.archivedToast', { name: getCategoryName(category, t) });
    showUndoToast(message, (store) => updateCategory(store, category.id, { archived: false }));
  }

  return {
    addCategory: (input, onCreated) =>
      writeStore((store) => addCategory(store, input).id, onCreated),
    updateCategory: (id, changes) => writeStore((store) => updateCategory(store, id, changes)),
    archiveCategory: (category) =>
      writeStore(
        (store) => updateCategory(store, category.id, { archived: true }),
        () => confirmArchiving(category),
      ),
  };
}
