import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarSparkline } from '@/components/charts/Sparklines';
import { HealthCard } from '@/components/health/HealthCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { getTrailingRange, listDates } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { listSleepDays } from '@/domain/health/sleepDays';
import { getPeriod } from '@/domain/periods';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { useSleepFormatter } from '@/hooks/health/useSleepFormatter';
import { useFormatter } from '@/hooks/useFormatter';

/** The sleep that ended on `date`, and the six days before it. */
export function SleepSummaryCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { formatPeriod } = useSleepFormatter();
  const today = useToday();
  const week = getTrailingRange(date, 7);
  const days = listSleepDays(useHealthSamples('sleep', week));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const shownDay = daysByDate.get(date);
  return (
    <HealthCard
      metric="sleep"
      period={getPeriod('7d', date, today)}
      value={shownDay ? formatDuration(shownDay.minutes) : MISSING_VALUE}
    >
      <Text variant="detail" color="muted" className="-mt-1.5 grow">
        {shownDay ? shownDay.periods.map(formatPeriod).join('\n') : t('health.noData')}
      </Text>
      <BarSparkline
        color="sleep"
        values={listDates(week).map((weekDate) => daysByDate.get(weekDate)?.minutes ?? null)}
      />
    </HealthCard>
  );
}
