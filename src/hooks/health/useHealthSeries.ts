import { useTranslation } from 'react-i18next';

import type { Metric } from '@/constants/metrics';
import type { DateRange } from '@/domain/dates';
import { sumSamplesByDate, type DailyTotalType, type HealthType } from '@/domain/health/samples';
import { findTargets } from '@/domain/targets';
import type { MetricSeries } from '@/hooks/metrics/metricSeries';
import { useTargetHistory } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';

import { useHealthSamples } from './useHealthSamples';

export type HealthMetric = Extract<Metric, HealthType | 'training'>;

export function getHealthMetric(type: HealthType): HealthMetric {
  return type === 'workout' ? 'training' : type;
}

export function useDailyTotalSeries(type: DailyTotalType, range: DateRange): MetricSeries {
  const { formatNumber } = useFormatter();
  const targetHistory = useTargetHistory();
  const series = {
    metric: type,
    valuesByDate: sumSamplesByDate(useHealthSamples(type, range)),
    growsDuringDay: true,
    formatValue: (value: number) => formatNumber(value),
  };
  return type === 'steps'
    ? { ...series, getTarget: (date) => findTargets(targetHistory, date).stepTarget }
    : { ...series, unit: 'kcal' };
}

export function useTrainingSeries(range: DateRange): MetricSeries {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return {
    metric: 'training',
    valuesByDate: sumSamplesByDate(useHealthSamples('workout', range)),
    growsDuringDay: true,
    formatValue: formatDuration,
    formatTick: (minutes) => (minutes === 0 ? '0' : t('common.minutes', { minutes })),
  };
}

/** In hours, so that the axis has whole hours as its ticks. */
export function useSleepSeries(range: DateRange): MetricSeries {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const minutesByDate = sumSamplesByDate(useHealthSamples('sleep', range));
  return {
    metric: 'sleep',
    valuesByDate: new Map([...minutesByDate].map(([date, minutes]) => [date, minutes / 60])),
    growsDuringDay: false,
    formatValue: (hours) => formatDuration(hours * 60),
    formatTick: (hours) => (hours === 0 ? '0' : t('common.hours', { hours })),
  };
}
