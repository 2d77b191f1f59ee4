import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AxisLabel } from '@/components/charts/ChartFrame';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { findNearestPoint, LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/context/selectedDate';
import { shiftDate } from '@/domain/dates';
import { createGoalChartData, type GoalChartData, type GoalChartPoint } from '@/domain/goalChart';
import type { AppliedGoalEntry } from '@/domain/goalEntries';
import type { Goal } from '@/domain/goals';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';
import { useFormatter } from '@/hooks/useFormatter';

import { GoalChartReading } from './GoalChartReading';

const MAX_DAY_COUNT_WITHOUT_YEAR = 365;

function useAxisLabels({ originDate, dayCount }: GoalChartData): AxisLabel[] {
  const { formatDatePart } = useFormatter();
  const part = dayCount > MAX_DAY_COUNT_WITHOUT_YEAR ? 'shortMonthAndYear' : 'dayAndMonth';
  return [0, Math.round(dayCount / 2), dayCount].map((x) => ({
    x,
    text: formatDatePart(shiftDate(originDate, x), part),
  }));
}

interface Props {
  goal: Goal;
  entries: readonly AppliedGoalEntry[];
}

export function GoalChartCard({ goal, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const { describeValues } = useGoalFormatter();
  const today = useToday();
  const chart = useMemo(() => createGoalChartData(goal, entries, today), [goal, entries, today]);
  const { originDate, dayCount, startPoint, valuePoints, targetPoints } = chart;
  const xLabels = useAxisLabels(chart);
  const [touchedPoint, setTouchedPoint] = useState<GoalChartPoint>();
  // New chart data has new point objects, so an edit clears the selection.
  const selectedPoint = valuePoints.find((point) => point === touchedPoint);
  const shownPoint = selectedPoint ?? valuePoints.at(-1) ?? startPoint;
  const targetLabel = t(goal.deadline === null ? 'goals.target' : 'goals.chart.lineLegend');
  return (
    <Card className="gap-2">
      <GoalChartReading
        goal={goal}
        date={shiftDate(originDate, shownPoint.x)}
        value={shownPoint.y}
      />
      <LineChart
        accessibilityLabel={t('goals.chart.summary', {
          count: entries.length,
          values: describeValues(goal),
        })}
        height={190}
        xDomain={[0, dayCount]}
        xLabels={xLabels}
        series={[
          { points: targetPoints, color: 'muted', variant: 'dashed' },
          { points: [startPoint, ...valuePoints], color: 'calories', variant: 'area' },
        ]}
        selectedPoint={selectedPoint}
        onTouch={(x) => setTouchedPoint(findNearestPoint(valuePoints, x))}
      />
      <ChartLegend
        items={[
          { label: t('goals.chart.valueLegend'), color: 'calories', shape: 'line' },
          { label: targetLabel, color: 'muted', shape: 'dashed' },
        ]}
      />
    </Card>
  );
}
