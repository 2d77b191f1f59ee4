import { useTranslation } from 'react-i18next';

import { getTrailingRange, type DateRange } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { getTrendRange, listBodyDays, type BodyDay } from '@/domain/health/body';
import type { BodyValueType } from '@/domain/health/samples';
import { convertToKg } from '@/domain/units';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

import { useHealthSamples, useLatestHealthSample } from './useHealthSamples';

interface BodyFormat {
  /** To the display unit, unrounded: a rounded trend would be drawn in steps. */
  convertValue: (storedValue: number) => number;
  /** Formats a converted value with its unit. */
  formatValue: (value: number | undefined) => string;
  formatTrend: (day: BodyDay) => string;
  /** The date and the trend: "Today · trend 78.5". */
  describeDay: (day: BodyDay) => string;
}

export function useBodyFormat(type: BodyValueType): BodyFormat {
  const { t } = useTranslation();
  const { unitWeight } = useProfile();
  const { formatFixed, formatRelativeDate } = useFormatter();
  const kgPerUnit = convertToKg(1, unitWeight);
  const formatTrend = ({ trend }: BodyDay): string =>
    t('health.body.trend', { value: formatFixed(trend, 1) });
  return {
    convertValue: (storedValue) => (type === 'weight' ? storedValue / kgPerUnit : storedValue),
    formatValue: (value) => {
      if (value === undefined) return MISSING_VALUE;
      const text = formatFixed(value, 1);
      return type === 'weight' ? `${text} ${unitWeight}` : t('health.body.percent', { text });
    },
    formatTrend,
    describeDay: (day) => `${formatRelativeDate(day.date, 'short')} · ${formatTrend(day)}`,
  };
}

/** The days in `range` that have a reading, in the display unit and oldest first. */
export function useBodyDays(type: BodyValueType, range: DateRange): BodyDay[] {
  const { convertValue } = useBodyFormat(type);
  const readings = useHealthSamples(type, getTrendRange(range)).map(({ date, value }) => ({
    date,
    value: convertValue(value),
  }));
  return listBodyDays(readings).filter(({ date }) => date >= range.startDate);
}

/** The 30 days that end with the latest reading up to `maxDate`, however old that is. */
export function useLatestBodyDays(type: BodyValueType, maxDate: string): BodyDay[] {
  const endDate = useLatestHealthSample(type, maxDate)?.date ?? maxDate;
  return useBodyDays(type, getTrailingRange(endDate, 30));
}
