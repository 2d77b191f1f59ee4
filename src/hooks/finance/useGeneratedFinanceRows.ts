import { useCallback, useEffect } from 'react';

import { useToday } from '@/context/selectedDate';
import { toLocalDate } from '@/domain/dates';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { insertBuiltInCategories } from '@/storage/finance/categories';
import { materializeRecurringEntries } from '@/storage/finance/recurringEntries';

/** Inserts built-in categories and due occurrences on open, at midnight and on foreground. */
export function useGeneratedFinanceRows(): void {
  const today = useToday();
  const writeStore = useStoreWrite();
  const generateRows = useCallback(() => {
    writeStore((store) => {
      insertBuiltInCategories(store);
      materializeRecurringEntries(store, toLocalDate(store.getTime()));
    });
  }, [writeStore]);

  useEffect(generateRows, [generateRows, today]);
  useForegroundEffect(generateRows);
}
