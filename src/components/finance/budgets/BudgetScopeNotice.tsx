import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { selectBudgetsWithKey, type BudgetScope } from '@/domain/budgets';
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

  const [everyMonthBudget] = selectBudgetsWithKey(budgets, { categoryId, month: null });
  const [singleMonthBudget] = selectBudgetsWithKey(budgets, { categoryId, month });
  const replacedBudget = scope === 'everyMonth' ? everyMonthBudget : singleMonthBudget;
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
