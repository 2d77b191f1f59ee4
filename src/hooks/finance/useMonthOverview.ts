import { useToday } from '@/context/selectedDate';
import type { MonthOverview } from '@/domain/monthOverview';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { getMonthOverview } from '@/storage/finance/totals';
import { recurringEntries, transactions } from '@/storage/schema';

export function useMonthOverview(month: string): MonthOverview {
  const today = useToday();
  return useStoreQuery(['monthOverview', month, today], [transactions, recurringEntries], (store) =>
    getMonthOverview(store, month, today),
  );
}
