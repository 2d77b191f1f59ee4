import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import { LineChart, type LineSeries, type Point } from '@/components/charts/LineChart';
import { Text } from '@/components/ui/Text';
import { shiftMonth } from '@/domain/dates';
import { compareSpendingOnDay, type MonthOverview } from '@/domain/monthOverview';
import { clampNumber } from '@/domain/numbers';
import { useFormatter } from '@/hooks/useFormatter';

const LABELED_DAYS = [1, 8, 15, 22, 29];
const MAX_DAY = 31;

function toPoints(cumulativeCents: readonly number[]): Point[] {
  return cumulativeCents.map((cents, index) => ({ x: index + 1, y: cents / 100 }));
}

/** The month's running expenses over the previous month's. A touch compares them on that day. */
export function CumulativeSpendingChart({ overview }: { overview: MonthOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDatePart } = useFormatter();
  const [touchedDay, setTouchedDay] = useState<number | null>(null);
  const { month, cumulativeCents, previousCumulativeCents } = overview;
  const day = clampNumber(touchedDay ?? MAX_DAY, 1, cumulativeCents.length);
  const { cents, previousCents, isMonthEnd } = compareSpendingOnDay(overview, day);

  const series: LineSeries[] = [
    { points: toPoints(cumulativeCents), color: 'calories', variant: 'area' },
  ];
  const legendItems: LegendItem[] = [
    {
      label: formatDatePart(month, 'month'),
      value: formatMoney(cents),
      color: 'calories',
      shape: 'line',
    },
  ];
  if (previousCumulativeCents.some((total) => total > 0)) {
    series.unshift({
      points: toPoints(previousCumulativeCents),
      color: 'muted',
      variant: 'dashed',
    });
    legendItems.push({
      label: formatDatePart(shiftMonth(month, -1), 'month'),
      value: formatMoney(previousCents),
      color: 'muted',
      shape: 'dashed',
    });
  }

  const caption = isMonthEnd
    ? t('finance.overview.spentByMonthEnd')
    : t('finance.overview.spentByDay', { day });
  const readings = legendItems.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <View className="gap-1">
      <Text variant="detail" color="muted">
        {caption}
      </Text>
      <ChartLegend items={legendItems} />
      <LineChart
        accessibilityLabel={`${caption}: ${readings}`}
        series={series}
        xDomain={[1, MAX_DAY]}
        xLabels={LABELED_DAYS.map((x) => ({ x, text: String(x) }))}
        includesZero
        height={132}
        selectedPoint={touchedDay === null ? undefined : { x: day, y: cents / 100 }}
        onTouch={(x) => setTouchedDay(Math.round(x))}
      />
    </View>
  );
}
