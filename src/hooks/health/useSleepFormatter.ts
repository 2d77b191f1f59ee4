import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import type { Interval } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { findMedianSleepTime, type SleepDay } from '@/domain/health/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';

interface TypicalTime {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}

interface SleepFormatter {
  formatPeriod: (period: Interval) => string;
  listTypicalTimes: (days: readonly SleepDay[]) => TypicalTime[];
}

export function useSleepFormatter(): SleepFormatter {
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
