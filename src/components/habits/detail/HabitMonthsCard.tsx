import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { getMonth, listTrailingMonths } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import type { HabitStatistics } from '@/domain/habitStatistics';
import { useFormatter } from '@/hooks/useFormatter';

const MONTH_COUNT = 12;

export function HabitMonthsCard({
  completionByMonth,
}: Pick<HabitStatistics, 'completionByMonth'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatDatePart } = useFormatter();
  const currentMonth = getMonth(useToday());
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bars = listTrailingMonths(currentMonth, MONTH_COUNT).map((month, index) => {
    const completion = completionByMonth.get(month);
    return {
      axisLabel: { x: index, text: formatDatePart(month, 'narrowMonth') },
      monthText: formatDatePart(month, 'monthAndYear'),
      percent: completion === undefined ? null : completion * 100,
      percentText: completion === undefined ? MISSING_VALUE : formatPercent(completion),
    };
  });
  const shownBar = bars.at(selectedIndex ?? -1);
  const summary = bars
    .filter(({ percent }) => percent !== null)
    .map(({ monthText, percentText }) => `${monthText} ${percentText}`);
  return (
    <Card className="gap-2">
      <View accessible className="gap-1">
        <Text variant="caption" color="muted">
          {t('habits.completionByMonth')}
        </Text>
        {shownBar && <Figure value={shownBar.percentText} description={shownBar.monthText} />}
      </View>
      <BarChart
        accessibilityLabel={[t('habits.completionByMonth'), ...summary].join(', ')}
        height={130}
        series={[{ color: 'calories', values: bars.map(({ percent }) => percent) }]}
        targets={bars.map(() => 100)}
        xLabels={bars.map(({ axisLabel }) => axisLabel)}
        formatTick={(percent) => formatPercent(percent / 100)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}
