import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useStore } from '@/context/store';
import { useShowToast } from '@/context/toast';
import { MissingRowError } from '@/storage/rows';
import type { Store } from '@/storage/store';

/** Returns whether the write was committed, and calls `onSaved` only if it was. */
type WriteStore = <Result>(
  write: (store: Store) => Result,
  onSaved?: (result: Result) => void,
) => boolean;

/** Runs a write in one transaction. A failure is rolled back, reported and shown in a toast. */
export function useStoreWrite(): WriteStore {
  const store = useStore();
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  const { t } = useTranslation();

  return useCallback<WriteStore>(
    (write, onSaved) => {
      let result;
      try {
        result = store.runTransaction(() => write(store));
      } catch (error) {
        const isRowMissing = error instanceof MissingRowError;
        if (!isRowMissing) crashReporter.reportError(error);
        showToast({ message: t(isRowMissing ? 'errors.rowDeleted' : 'errors.saveFailed') });
        return false;
      }
      onSaved?.(result);
      return true;
    },
    [store, crashReporter, showToast, t],
  );
}
