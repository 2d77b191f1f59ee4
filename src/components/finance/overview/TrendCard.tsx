import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Figure } from '@/components/ui/Figure';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { MISSING_VALUE } from '@/domain/format/numbers';
import type { MonthTotals } from '@/domain/monthOverview';
import { sumValues } from '@/domain/numbers';
import { useFormatter } from '@/hooks/useFormatter';

const SERIES = [
  { kind: 'income', field: 'incomeCents', color: 'calories' },
  { kind: 'expense', field: 'expenseCents', color: 'muted' },
] as const;

function hasTransactions(totals: MonthTotals): boolean {
  return totals.transactionCount > 0;
}

function MonthReading({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney, formatDatePart } = useFormatter();
  const balance = formatSignedMoney(totals.incomeCents - totals.expenseCents);
  return (
    <View accessible className="gap-0.5">
      <Text variant="detail" color="muted">
        {t('finance.overview.monthBalance', {
          month: formatDatePart(totals.month, 'monthAndYear'),
        })}
      </Text>
      <Figure value={hasTransactions(totals) ? balance : MISSING_VALUE} />
      <ChartLegend
        items={SERIES.map(({ kind, field, color }) => ({
          label: t(`finance.totals.${kind}`),
          value: hasTransactions(totals) ? formatMoney(totals[field]) : MISSING_VALUE,
          color,
          shape: 'bar',
        }))}
      />
    </View>
  );
}

/** Income and expenses by month, with the figures of the touched or the latest month. */
export function TrendCard({ trend }: { trend: readonly MonthTotals[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDatePart } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const shownTotals =
    selectedIndex === null ? trend.findLast(hasTransactions) : trend[selectedIndex];
  if (!shownTotals) return null;

  const title = t('finance.overview.trendTitle');
  const monthSummaries = trend.filter(hasTransactions).map((totals) =>
    t('finance.overview.monthSummary', {
      month: formatDatePart(totals.month, 'month'),
      income: formatMoney(totals.incomeCents),
      expenses: formatMoney(totals.expenseCents),
    }),
  );
  return (
    <Card padding="rows">
      <CardHeader title={title} />
      <View className="gap-2 pb-3">
        <MonthReading totals={shownTotals} />
        <BarChart
          accessibilityLabel={[title, ...monthSummaries].join('. ')}
          series={SERIES.map(({ field, color }) => ({
            color,
            values: trend.map((totals) => (hasTransactions(totals) ? totals[field] / 100 : null)),
          }))}
          xLabels={trend.map(({ month }, x) => ({ x, text: formatDatePart(month, 'narrowMonth') }))}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <StatisticRow
          statistics={SERIES.map(({ kind, field }) => ({
            label: t(`finance.overview.trendTotals.${kind}`),
            value: formatMoney(sumValues(trend.map((totals) => totals[field]))),
          }))}
        />
      </View>
    </Card>
  );
}
