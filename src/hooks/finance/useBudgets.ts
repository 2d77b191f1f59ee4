import { useTranslation } from 'react-i18next';

import type { Budget, BudgetUsage } from '@/domain/budgets';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useUndoToast } from '@/hooks/useUndoToast';
import {
  deleteBudget,
  listBudgets,
  listBudgetUsage,
  saveBudget,
  type BudgetInput,
} from '@/storage/finance/budgets';
import { createRow } from '@/storage/rows';
import { budgets, categories, transactions } from '@/storage/schema';

export function useBudgets(month: string): Budget[] {
  return useStoreQuery(['budgets', month], [budgets], (store) => listBudgets(store, month));
}

export function useBudgetUsage(month: string): BudgetUsage[] {
  return useStoreQuery(['budgetUsage', month], [budgets, transactions, categories], (store) =>
    listBudgetUsage(store, month),
  );
}

interface BudgetActions {
  saveBudget: (input: BudgetInput, month: string) => boolean;
  deleteBudget: (budget: Budget) => boolean;
}

export function useBudgetActions(): BudgetActions {
  const { t } = useTranslation();
  const writeStore = useStoreWrite();
  const showUndoToast = useUndoToast();
  return {
    saveBudget: (input, month) => writeStore((store) => saveBudget(store, input, month)),
    deleteBudget: ({ categoryId, month, limitCents }) =>
      writeStore(
        (store) => deleteBudget(store, { categoryId, month }),
        () =>
          showUndoToast(t('finance.budgets.deleted'), (store) =>
            createRow(store, budgets, { categoryId, month, limitCents }),
          ),
      ),
  };
}
