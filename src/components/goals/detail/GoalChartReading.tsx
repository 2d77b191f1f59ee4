import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { calculateLineValue } from '@/domain/goalChart';
import { GOAL_FRACTION_DIGITS, type Goal } from '@/domain/goals';
import { roundDecimal } from '@/domain/numbers';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  goal: Goal;
  date: string;
  value: number;
}

/** The goal's `value` on `date`, compared with the dashed line or, without a deadline, the start. */
export function GoalChartReading({ goal, date, value }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatValue, formatChange } = useGoalFormatter();
  const { startValue, deadline, unit } = goal;

  function describeDifference(): string {
    if (deadline === null) {
      return t('goals.chart.sinceStart', { change: formatChange(value - startValue, unit) });
    }
    const lineValue = calculateLineValue(goal, deadline, date);
    const difference = roundDecimal(value - lineValue, GOAL_FRACTION_DIGITS);
    if (difference === 0) return t('goals.chart.onLine');
    const amount = formatValue(Math.abs(difference), unit);
    return t(difference > 0 ? 'goals.chart.aboveLine' : 'goals.chart.belowLine', { amount });
  }

  return (
    <View accessible>
      <Text variant="detail" color="muted">
        {formatRelativeDate(date)}
      </Text>
      <Figure value={formatValue(value, unit)} description={describeDifference()} />
    </View>
  );
}
