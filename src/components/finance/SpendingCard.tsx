import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardCaption } from '@/components/ui/CardCaption';
import { DividedList } from '@/components/ui/DividedList';
import { Figure } from '@/components/ui/Figure';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { getMonth } from '@/domain/dates';
import { toMonthParameter } from '@/domain/monthOverview';
import { sumValues } from '@/domain/numbers';
import { useBudgetUsage } from '@/hooks/finance/useBudgets';
import { useTransactions } from '@/hooks/finance/useTransactions';
import { useFormatter } from '@/hooks/useFormatter';

import { BudgetRow } from './budgets/BudgetRow';

/** The expenses of `date` and the budgets that they count against, or else the fullest budget. */
export function SpendingCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const month = getMonth(date);
  const usages = useBudgetUsage(month);
  const expenses = useTransactions({ startDate: date, endDate: date }).filter(
    (transaction) => transaction.kind === 'expense',
  );
  const affectedUsages = usages.filter((usage) =>
    expenses.some((expense) => expense.categoryId === usage.categoryId),
  );
  const shownUsages = affectedUsages.length > 0 ? affectedUsages : usages.slice(0, 1);
  const caption = t(date === today ? 'finance.today.spentToday' : 'finance.today.spent');
  const total = formatMoney(sumValues(expenses.map((expense) => expense.amountCents)));

  function openOverview(): void {
    router.navigate({ pathname: '/finance', params: { month: toMonthParameter(month, today) } });
  }

  return (
    <Card padding="rows">
      <DividedList>
        <Touchable
          accessibilityLabel={`${caption}: ${total}`}
          onPress={openOverview}
          className="gap-1 py-3"
        >
          <CardCaption icon="wallet" color="accent" label={caption} />
          <Figure value={total} />
        </Touchable>
        {shownUsages.map((usage) => (
          <BudgetRow key={usage.categoryId} usage={usage} month={month} onPress={openOverview} />
        ))}
      </DividedList>
    </Card>
  );
}
