import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/domain/format/numbers';
import type { BodyDay } from '@/domain/health/body';
import type { BodyValueType } from '@/domain/health/samples';
import { convertToKg } from '@/domain/units';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

interface BodyFormatter {
  /** To the display unit, unrounded: a rounded trend would be drawn in steps. */
  convertValue: (storedValue: number) => number;
  /** Formats a converted value with its unit. */
  formatValue: (value: number | undefined) => string;
  formatTrend: (day: BodyDay) => string;
  /** The date and the trend: "Today · trend 78.5". */
  describeDay: (day: BodyDay) => string;
}

export function useBodyFormatter(type: BodyValueType): BodyFormatter {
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
