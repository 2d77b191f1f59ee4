import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { MetricSeries } from '@/hooks/metrics/metricSeries';
import type { PeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

import { MetricChartCard } from './MetricChartCard';
import { MetricDetailScreen } from './MetricDetailScreen';

type DayRowProps = Pick<ComponentProps<typeof ListRow>, 'subtitle' | 'hasChevron' | 'onPress'>;

interface Props {
  series: MetricSeries;
  selection: PeriodSelection;
  getRowProps: (date: string, value: number) => DayRowProps;
}

/** The detail screen of a metric with one value a day. */
export function DailySeriesScreen({ series, selection, getRowProps }: Props): ReactElement {
  const { formatRelativeDate } = useFormatter();
  return (
    <MetricDetailScreen
      metric={series.metric}
      selection={selection}
      items={[...series.valuesByDate].reverse()}
      getKey={([date]) => date}
      renderRow={([date, value]) => (
        <ListRow
          title={formatRelativeDate(date)}
          value={series.formatValue(value)}
          unit={series.unit}
          {...getRowProps(date, value)}
        />
      )}
    >
      {series.valuesByDate.size > 0 && (
        <MetricChartCard series={series} period={selection.period} />
      )}
    </MetricDetailScreen>
  );
}
