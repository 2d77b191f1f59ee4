import { useShowToast } from '@/context/toast';
import type { Store } from '@/storage/store';

import { useStoreWrite } from './useStoreWrite';

/** Shows `message` with an Undo button, which runs `undoWrite` in one transaction. */
export function useUndoToast(): (message: string, undoWrite: (store: Store) => unknown) => void {
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  return (message, undoWrite) => showToast({ message, onUndo: () => writeStore(undoWrite) });
}
