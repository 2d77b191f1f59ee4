import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/context/toast';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useUndoToast } from '@/hooks/useUndoToast';
import type { Store } from '@/storage/store';

/** A goal or a habit. */
export interface ArchivableItem {
  id: string;
  title: string;
}

export interface ArchiveActions {
  setArchived: (item: ArchivableItem, isArchived: boolean) => boolean;
  deleteWithHistory: (item: ArchivableItem) => boolean;
}

export function useArchiveActions(
  writeArchived: (store: Store, id: string, isArchived: boolean) => void,
  deleteRows: (store: Store, id: string) => void,
): ArchiveActions {
  const { t } = useTranslation();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  return {
    setArchived: ({ id, title }, isArchived) =>
      writeStore(
        (store) => writeArchived(store, id, isArchived),
        () =>
          showUndoToast(
            t(isArchived ? 'goals.archive.archived' : 'goals.archive.restored', { title }),
            (store) => writeArchived(store, id, !isArchived),
          ),
      ),
    deleteWithHistory: ({ id, title }) =>
      writeStore(
        (store) => deleteRows(store, id),
        () => showToast({ message: t('goals.archive.deleted', { title }) }),
      ),
  };
}
