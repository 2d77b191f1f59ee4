import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Figure } from '@/components/ui/Figure';
import { StatisticRow } from '@/components/ui/StatisticRow';
import type { MonthTotals } from '@/domain/monthOverview';
import { sumValues } from '@/domain/numbers';
import { useFormatter } from '@/hooks/useFormatter';

const SERIES = [
  { kind: 'income', field: 'incomeCents', color: 'calories' },
  { kind: 'expense', field: 'expenseCents', color: 'muted' },
] as const;

/** Income and expenses by month, with the figures of the touched or the last month. */
export function TrendCard({ trend }: { trend: readonly MonthTotals[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney, formatDatePart } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedTotals = trend.at(selectedIndex ?? -1);
  if (!selectedTotals || trend.every((totals) => totals.transactionCount === 0)) return null;

  const title = t('finance.overview.trendTitle');
  const periodTotals = SERIES.map(({ kind, field }) => ({
    label: t(`finance.overview.trendTotals.${kind}`),
    value: formatMoney(sumValues(trend.map((totals) => totals[field]))),
  }));
  return (
    <Card padding="rows">
      <CardHeader title={title} />
      <View className="gap-2 pb-3">
        <View accessible className="gap-1">
          <Figure
            value={formatSignedMoney(selectedTotals.incomeCents - selectedTotals.expenseCents)}
            description={formatDatePart(selectedTotals.month, 'monthAndYear')}
          />
          <ChartLegend
            items={SERIES.map(({ kind, field, color }) => ({
              label: t(`finance.totals.${kind}`),
              value: formatMoney(selectedTotals[field]),
              color,
              shape: 'bar',
            }))}
          />
        </View>
        <BarChart
          accessibilityLabel={`${title}: ${periodTotals.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
          series={SERIES.map(({ field, color }) => ({
            color,
            values: trend.map((totals) =>
              totals.transactionCount > 0 ? totals[field] / 100 : null,
            ),
          }))}
          xLabels={trend.map(({ month }, x) => ({ x, text: formatDatePart(month, 'narrowMonth') }))}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <StatisticRow statistics={periodTotals} />
      </View>
    </Card>
  );
}
