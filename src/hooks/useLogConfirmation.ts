import { useToday } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import type { Store } from '@/storage/store';

import { useFormatter } from './useFormatter';
import { useUndoToast } from './useUndoToast';

interface DatedRow {
  id: string;
  date: string;
}

/**
 * Confirms new `rows` with a haptic and shows `message` with Undo, which deletes them. The toast
 * names their date unless it is today.
 */
export function useLogConfirmation(
  deleteLoggedRow: (store: Store, id: string) => void,
): (rows: readonly DatedRow[], message: string) => void {
  const { systemUi } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const showUndoToast = useUndoToast();
  return (rows, message) => {
    const date = rows[0]?.date ?? today;
    systemUi.playHaptic('light');
    const datePrefix = date === today ? '' : `${formatRelativeDate(date, 'short')} · `;
    showUndoToast(datePrefix + message, (store) =>
      rows.forEach(({ id }) => deleteLoggedRow(store, id)),
    );
  };
}
