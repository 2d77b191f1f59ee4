import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/finance/categories/CategoryField';
import { MoneyField } from '@/components/finance/MoneyField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useCurrentSheet } from '@/context/sheets';
import { BUDGET_SCOPES, createBudgetSchema, type Budget, type BudgetScope } from '@/domain/budgets';
import { convertToCents } from '@/domain/money';
import { useBudgetActions, useBudgets } from '@/hooks/finance/useBudgets';
import { useCategory, useMostUsedCategories } from '@/hooks/finance/useCategories';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { BudgetScopeNotice } from './BudgetScopeNotice';

/** Adds a budget that counts in `month`, or edits `budget`. */
export function BudgetSheet({ month, budget }: { month: string; budget?: Budget }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { formatMoneyInput, formatDatePart } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const { saveBudget, deleteBudget } = useBudgetActions();
  const budgets = useBudgets(month);
  const categoryWithoutBudget = useMostUsedCategories('expense').find(({ id }) =>
    budgets.every(({ categoryId }) => categoryId !== id),
  );
  const defaultScope: BudgetScope = budget?.month ? 'singleMonth' : 'everyMonth';

  const form = useValidatedForm({
    defaultValues: {
      limit: budget ? formatMoneyInput(budget.limitCents) : '',
      categoryId: budget?.categoryId ?? categoryWithoutBudget?.id ?? '',
      scope: defaultScope,
    },
    schema: createBudgetSchema(profile, budget?.limitCents),
    onSubmit: ({ limit, ...fields }) =>
      saveBudget({ ...fields, limitCents: convertToCents(limit) }, month),
    onSaved: closeSheet,
  });
  const { categoryId, scope } = form.values;
  const { name } = useCategory(categoryId);

  return (
    <FormSheet
      title={t(budget ? 'finance.budgets.editTitle' : 'finance.budgets.addTitle')}
      subtitle={budget && name}
      form={form}
      onDelete={budget && (() => deleteBudget(budget))}
    >
      <MoneyField
        accessibilityLabel={t('finance.budgets.limit')}
        onSubmit={form.submit}
        {...form.getFieldProps('limit')}
      />
      {!budget && <CategoryField kind="expense" {...form.getFieldProps('categoryId')} />}
      <SegmentedControl
        accessibilityLabel={t('finance.budgets.scope')}
        options={BUDGET_SCOPES}
        getLabel={(option) =>
          t(`finance.budgets.scopes.${option}`, { month: formatDatePart(month, 'month') })
        }
        {...form.getFieldProps('scope')}
      />
      <BudgetScopeNotice
        month={month}
        categoryId={categoryId}
        scope={scope}
        editedId={budget?.id}
      />
    </FormSheet>
  );
}
