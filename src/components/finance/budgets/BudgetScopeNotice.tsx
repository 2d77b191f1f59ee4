import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { selectEffectiveBudgets, type Budget, type BudgetScope } from '@/domain/budgets';
import { useBudgets } from '@/hooks/finance/useBudgets';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  month: string;
  categoryId: string;
  scope: BudgetScope;
  editedId: string | undefined;
}

/** Says what saving does to another budget of the same category. */
export function BudgetScopeNotice({
  month,
  categoryId,
  scope,
  editedId,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  // Fixed at opening, or the notice would describe the saved budget while the sheet closes.
  const [budgets] = useState(useBudgets(month));

  function findBudget(budgetMonth: string | null): Budget | undefined {
    const candidates = budgets.filter(
      (budget) => budget.categoryId === categoryId && budget.month === budgetMonth,
    );
    return selectEffectiveBudgets(candidates, month)[0];
  }

  const everyMonthBudget = findBudget(null);
  const replacedBudget = scope === 'everyMonth' ? everyMonthBudget : findBudget(month);
  if (replacedBudget && replacedBudget.id !== editedId) {
    const amount = formatMoney(replacedBudget.limitCents);
    return <Notice message={t('finance.budgets.replaces', { amount })} />;
  }
  if (scope === 'singleMonth' && everyMonthBudget) {
    const amount = formatMoney(everyMonthBudget.limitCents);
    return <Notice message={t('finance.budgets.overrides', { amount })} />;
  }
  return null;
}
