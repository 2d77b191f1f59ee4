import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineSparkline } from '@/components/charts/Sparklines';
import { HealthCard } from '@/components/health/HealthCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { toInstant } from '@/domain/dates';
import { getPeriod } from '@/domain/periods';
import { useLatestBodyDays } from '@/hooks/health/useBodyDays';
import { useBodyFormatter } from '@/hooks/health/useBodyFormatter';

/** The latest weight up to `date`, and the trend that led to it. */
export function WeightSummaryCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatValue, describeDay } = useBodyFormatter('weight');
  const today = useToday();
  const days = useLatestBodyDays('weight', date);
  const latestDay = days.at(-1);
  return (
    <HealthCard
      metric="weight"
      period={getPeriod('30d', date, today)}
      value={formatValue(latestDay?.value)}
    >
      <Text variant="detail" color="muted" className="-mt-1.5 grow">
        {latestDay ? describeDay(latestDay) : t('health.body.noReading')}
      </Text>
      <LineSparkline
        color="body"
        points={days.map((day) => ({ x: toInstant(day.date), y: day.trend }))}
      />
    </HealthCard>
  );
}
