import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { useSheets } from '@/context/sheets';
import { sumBudgetAmounts } from '@/domain/budgets';
import { useBudgetUsage } from '@/hooks/finance/useBudgets';
import { useFormatter } from '@/hooks/useFormatter';

import { BudgetRow } from './BudgetRow';
import { BudgetSheet } from './BudgetSheet';

export function BudgetsCard({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { openSheet } = useSheets();
  const usages = useBudgetUsage(month);

  function getSubtitle(): string | undefined {
    if (usages.length === 0) return t('finance.budgets.empty');
    if (usages.length === 1) return undefined;
    const { spentCents, limitCents } = sumBudgetAmounts(usages);
    return t('finance.budgets.spentOfLimit', {
      spent: formatMoney(spentCents),
      limit: formatMoney(limitCents),
    });
  }

  return (
    <Card padding="rows">
      <DividedList>
        <CardHeader title={t('finance.budgets.title')} subtitle={getSubtitle()}>
          <AddButton
            accessibilityLabel={t('finance.budgets.add')}
            onPress={() => openSheet(<BudgetSheet month={month} />)}
          />
        </CardHeader>
        {usages.map((usage) => (
          <BudgetRow
            key={usage.categoryId}
            usage={usage}
            month={month}
            onPress={() => openSheet(<BudgetSheet month={month} budget={usage} />)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
