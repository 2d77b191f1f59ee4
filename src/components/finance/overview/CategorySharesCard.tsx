import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { AmountRow } from '@/components/finance/AmountRow';
import { CategoryBadge } from '@/components/finance/categories/CategoryBadge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import type { CategoryShare, MonthOverview } from '@/domain/monthOverview';
import { useCategory } from '@/hooks/finance/useCategories';
import { useFormatter } from '@/hooks/useFormatter';

/** By rank. Amber and red are left out, because they mean a budget's level. */
const SHARE_COLORS = [
  'calories',
  'water',
  'protein',
  'steps',
  'body',
  'training',
  'sleep',
] as const;
/** A longer total does not fit inside the ring in the heading size. */
const MAX_HEADING_LENGTH = 10;

function getShareColor(index: number): ColorName {
  return SHARE_COLORS[index] ?? 'muted';
}

interface RowProps {
  share: CategoryShare;
  month: string;
  color: ColorName;
}

function CategoryShareRow({ share, month, color }: RowProps): ReactElement {
  const { formatMoney, formatPercent } = useFormatter();
  const { categoryId, amountCents, percent } = share;
  const { category, name } = useCategory(categoryId);
  return (
    <AmountRow
      leading={<CategoryBadge category={category} color={color} />}
      title={name}
      subtitle={percent === 0 ? `< ${formatPercent(0.01)}` : formatPercent(percent / 100)}
      amount={formatMoney(amountCents)}
      onPress={() =>
        router.navigate({ pathname: '/finance/transactions', params: { month, categoryId } })
      }
    />
  );
}

export function CategorySharesCard({ overview }: { overview: MonthOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDatePart } = useFormatter();
  const { month, expenseCents, categoryShares } = overview;
  const total = formatMoney(expenseCents);
  return (
    <Card padding="rows">
      <CardHeader title={t('finance.overview.sharesTitle')} />
      <View className="items-center pb-3">
        <DonutChart
          accessibilityLabel={t('finance.overview.sharesSummary', {
            total,
            count: categoryShares.length,
          })}
          slices={categoryShares.map((share, index) => ({
            value: share.amountCents,
            color: getShareColor(index),
          }))}
        >
          <Text
            variant={total.length > MAX_HEADING_LENGTH ? 'label' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            adjustsFontSizeToFit
          >
            {total}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {formatDatePart(month, 'month')}
          </Text>
        </DonutChart>
      </View>
      <DividedList>
        {categoryShares.map((share, index) => (
          <CategoryShareRow
            key={share.categoryId}
            share={share}
            month={month}
            color={getShareColor(index)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
