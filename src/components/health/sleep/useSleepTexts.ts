import { useTranslation } from 'react-i18next';

import type { Statistic } from '@/components/ui/StatisticRow';
import type { IconName } from '@/constants/icons';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { findMedianSleepTime, type SleepDay } from '@/domain/health/sleepDays';
import type { Interval } from '@/domain/sleep';
import { useFormatter } from '@/hooks/useFormatter';

interface SleepTexts {
  formatPeriod: (period: Interval) => string;
  listTypicalTimes: (days: readonly SleepDay[]) => (Statistic & { icon: IconName })[];
}

export function useSleepTexts(): SleepTexts {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatMedian = (time: string | null): string => (time ? formatTime(time) : MISSING_VALUE);
  return {
    formatPeriod: ({ start, end }) => `${formatTime(start)} – ${formatTime(end)}`,
    listTypicalTimes: (days) => [
      {
        icon: 'bed',
        label: t('health.sleep.bedtime'),
        value: formatMedian(findMedianSleepTime(days, 'start')),
        detail: t('health.sleep.typical'),
      },
      {
        icon: 'sunny',
        label: t('health.sleep.wakeTime'),
        value: formatMedian(findMedianSleepTime(days, 'end')),
        detail: t('health.sleep.typical'),
      },
    ],
  };
}
