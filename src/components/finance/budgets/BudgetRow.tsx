import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { CategoryBadge } from '@/components/finance/categories/CategoryBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { useToday } from '@/context/selectedDate';
import {
  calculateBudgetPercent,
  calculateDailyAllowanceCents,
  calculateElapsedMonthShare,
  getBudgetLevel,
  type BudgetLevel,
  type BudgetUsage,
} from '@/domain/budgets';
import { getMonth } from '@/domain/dates';
import { useCategory } from '@/hooks/finance/useCategories';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

const LEVEL_COLORS: Record<BudgetLevel, { bar: ColorName; text: ColorName }> = {
  normal: { bar: 'calories', text: 'text' },
  warning: { bar: 'warning', text: 'warningText' },
  exceeded: { bar: 'danger', text: 'danger' },
};

interface Props {
  usage: BudgetUsage;
  month: string;
  onPress: () => void;
}

export function BudgetRow({ usage, month, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatDatePart } = useFormatter();
  const { currency } = useProfile();
  const { category, name } = useCategory(usage.categoryId);
  const today = useToday();
  const { spentCents, limitCents } = usage;
  const level = getBudgetLevel(spentCents, limitCents);
  const colors = LEVEL_COLORS[level];
  const isCurrentMonth = month === getMonth(today);
  const allowanceCents = isCurrentMonth ? calculateDailyAllowanceCents(usage, today, currency) : 0;

  const percent = formatPercent(calculateBudgetPercent(usage) / 100);
  const spent = t('finance.budgets.spentOfLimit', {
    spent: formatMoney(spentCents),
    limit: formatMoney(limitCents),
  });
  const remainder = t(level === 'exceeded' ? 'finance.budgets.over' : 'finance.budgets.left', {
    amount: formatMoney(Math.abs(limitCents - spentCents)),
  });
  const allowance =
    allowanceCents > 0
      ? t('finance.budgets.perDay', { amount: formatMoney(allowanceCents) })
      : null;
  const scope =
    usage.month === null
      ? null
      : t('finance.budgets.scopes.singleMonth', { month: formatDatePart(month, 'month') });

  return (
    <Touchable
      accessibilityLabel={[name, percent, spent, remainder, allowance, scope]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="gap-1 py-3"
    >
      <View className="flex-row items-center gap-3">
        <CategoryBadge category={category} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <Text numberOfLines={2} className="min-w-0 flex-1">
              {name}
            </Text>
            <Text variant="label" color={colors.text} isTabular>
              {percent}
            </Text>
          </View>
          <Text variant="detail" color="muted">
            {scope === null ? spent : `${spent} · ${scope}`}
          </Text>
        </View>
      </View>
      <ProgressBar
        progress={spentCents / limitCents}
        color={colors.bar}
        marker={isCurrentMonth ? calculateElapsedMonthShare(today) : undefined}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail" weight="medium" color={colors.text}>
          {remainder}
        </Text>
        {allowance !== null && (
          <Text variant="detail" color="muted">
            {allowance}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
