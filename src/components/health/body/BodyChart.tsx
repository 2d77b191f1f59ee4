import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestPoint, LineChart } from '@/components/charts/LineChart';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useToday } from '@/context/selectedDate';
import { listDates } from '@/domain/dates';
import { addPlusSign, MISSING_VALUE } from '@/domain/format/numbers';
import { calculateBodyChange, type BodyDay } from '@/domain/health/body';
import type { BodyValueType } from '@/domain/health/samples';
import type { Period } from '@/domain/periods';
import { useBodyFormatter } from '@/hooks/health/useBodyFormatter';
import { usePeriodLabels } from '@/hooks/metrics/usePeriodLabels';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  type: BodyValueType;
  period: Period;
  days: readonly BodyDay[];
  height: number;
  selectedDate?: string;
  onSelect?: (date: string | undefined) => void;
}

/** Readings as dots around their trend line, with start, change and current value underneath. */
export function BodyChart({
  type,
  period,
  days,
  height,
  selectedDate,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatFixed, formatDateRange } = useFormatter();
  const { formatValue } = useBodyFormatter(type);
  const isCurrentPeriod = period.endDate === useToday();
  const dates = listDates(period);
  const xLabels = usePeriodLabels(period.length, dates);
  const points = days.map((day) => ({ ...day, x: dates.indexOf(day.date), y: day.value }));
  const change = calculateBodyChange(days);
  const start = formatValue(days[0]?.value);
  const end = formatValue(days.at(-1)?.value);
  return (
    <>
      <LineChart
        accessibilityLabel={t('health.body.chartSummary', {
          name: t(`metrics.names.${type}`),
          range: formatDateRange(period),
          start,
          end,
        })}
        series={[
          { variant: 'dots', color: 'body', points },
          {
            variant: 'line',
            color: 'body',
            points: points.map(({ x, trend }) => ({ x, y: trend })),
          },
        ]}
        xDomain={[0, dates.length - 1]}
        xLabels={xLabels}
        formatTick={(value) => formatFixed(value, 1)}
        height={height}
        selectedPoint={points.find(({ date }) => date === selectedDate)}
        onTouch={onSelect && ((x) => onSelect(findNearestPoint(points, x)?.date))}
      />
      <StatisticRow
        statistics={[
          { label: t('health.body.start'), value: start },
          {
            label: t('health.body.change'),
            value: change === null ? MISSING_VALUE : addPlusSign(change, formatValue(change)),
          },
          { label: t(isCurrentPeriod ? 'health.body.current' : 'health.body.end'), value: end },
        ]}
      />
    </>
  );
}
