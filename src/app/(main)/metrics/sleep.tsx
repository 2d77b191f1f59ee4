import type { ReactElement } from 'react';

import { MetricChartCard } from '@/components/metrics/MetricChartCard';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { listSleepDays } from '@/domain/health/sleepDays';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useSleepSeries } from '@/hooks/health/useHealthSeries';
import { useSleepFormatter } from '@/hooks/health/useSleepFormatter';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

export default function SleepScreen(): ReactElement {
  const { formatRelativeDate, formatDuration } = useFormatter();
  const { formatPeriod, listTypicalTimes } = useSleepFormatter();
  const selection = usePeriodSelection();
  const series = useSleepSeries(selection.period);
  const days = listSleepDays(useHealthSamples('sleep', selection.period));
  return (
    <MetricDetailScreen
      metric="sleep"
      selection={selection}
      items={days.toReversed()}
      getKey={(day) => day.date}
      renderRow={({ date, periods, minutes }) => (
        <ListRow
          title={formatRelativeDate(date, 'medium')}
          subtitle={periods.map(formatPeriod).join('\n')}
          value={formatDuration(minutes)}
        />
      )}
    >
      {days.length > 0 && (
        <>
          <MetricChartCard series={series} period={selection.period} />
          <Card padding="rows">
            <DividedList>
              {listTypicalTimes(days).map(({ icon, label, value, detail }) => (
                <ListRow
                  key={label}
                  leading={<IconBadge icon={icon} color="sleep" />}
                  title={label}
                  subtitle={detail}
                  value={value}
                />
              ))}
            </DividedList>
          </Card>
        </>
      )}
    </MetricDetailScreen>
  );
}
