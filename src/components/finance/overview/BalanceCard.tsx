import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { getMonth } from '@/domain/dates';
import type { MonthOverview } from '@/domain/monthOverview';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

import { CumulativeSpendingChart } from './CumulativeSpendingChart';

/** A longer balance does not fit a 320 pt screen in the display size. */
const MAX_DISPLAY_LENGTH = 12;
const MAX_FONT_SCALE = 1.2;

export function BalanceCard({ overview }: { overview: MonthOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const { month, incomeCents, expenseCents, stillDueCents } = overview;
  const isPastMonth = month < getMonth(useToday());
  const longVariant = useIsCompact() ? 'heading' : 'title';
  const balance = formatSignedMoney(incomeCents - expenseCents);
  const totals = [
    { label: t('finance.totals.income'), value: formatMoney(incomeCents) },
    { label: t('finance.totals.expense'), value: formatMoney(expenseCents) },
  ];
  const stillDue = { label: t('finance.totals.stillDue'), value: formatMoney(stillDueCents) };
  return (
    <Card className="gap-2">
      <View
        accessible
        role="group"
        accessibilityLabel={`${t('finance.totals.balance')}: ${balance}`}
      >
        <Text variant="caption" color="muted">
          {t('finance.totals.balance')}
        </Text>
        <Text
          variant={balance.length > MAX_DISPLAY_LENGTH ? longVariant : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          adjustsFontSizeToFit
        >
          {balance}
        </Text>
      </View>
      {expenseCents > 0 && <CumulativeSpendingChart key={month} overview={overview} />}
      <StatisticRow statistics={isPastMonth ? totals : [...totals, stillDue]} />
    </Card>
  );
}
