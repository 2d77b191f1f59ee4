import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SampleRow } from '@/components/health/SampleRow';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useSheets } from '@/context/sheets';
import type { BodyValueType } from '@/domain/health/samples';
import { sumValues } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import { useBodyDays, useBodyFormat } from '@/hooks/health/useBodySeries';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

import { BodyChart } from './BodyChart';
import { WeightSheet } from './WeightSheet';

function BodyChartCard({
  type,
  period,
}: {
  type: BodyValueType;
  period: Period;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatValue, formatTrend } = useBodyFormat(type);
  const [selectedDate, setSelectedDate] = useState<string>();
  const days = useBodyDays(type, period);
  const shownDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  if (!shownDay) return null;

  const values = days.map(({ value }) => value);
  return (
    <Card className="gap-3">
      <View accessible>
        <Text variant="detail" color="muted">
          {formatRelativeDate(shownDay.date)}
        </Text>
        <Figure
          variant="title"
          value={formatValue(shownDay.value)}
          description={formatTrend(shownDay)}
        />
      </View>
      <BodyChart
        type={type}
        period={period}
        days={days}
        height={200}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <StatisticRow
        statistics={[
          { label: t('health.body.lowest'), value: formatValue(Math.min(...values)) },
          {
            label: t('health.body.average'),
            value: formatValue(sumValues(values) / values.length),
            detail: t('metrics.averagedDays', { count: values.length }),
          },
          { label: t('metrics.highest'), value: formatValue(Math.max(...values)) },
        ]}
      />
    </Card>
  );
}

export function BodyScreen({ type }: { type: BodyValueType }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { convertValue, formatValue } = useBodyFormat(type);
  const selection = usePeriodSelection();
  const readings = useHealthSamples(type, selection.period);
  return (
    <MetricDetailScreen
      metric={type}
      selection={selection}
      actions={
        type === 'weight' && (
          <IconButton
            icon="add"
            variant="circle"
            accessibilityLabel={t('health.weight.add')}
            onPress={() => openSheet(<WeightSheet />)}
          />
        )
      }
      items={readings.toReversed()}
      getKey={(reading) => reading.id}
      renderRow={(reading) => (
        <SampleRow
          sample={reading}
          title={formatRelativeDate(reading.date)}
          details={reading.isManual ? [] : [formatTime(reading.start)]}
          value={formatValue(convertValue(reading.value))}
        />
      )}
    >
      <BodyChartCard type={type} period={selection.period} />
    </MetricDetailScreen>
  );
}
