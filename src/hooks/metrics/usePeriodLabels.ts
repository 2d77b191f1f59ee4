import { getWeekday } from '@/domain/dates';
import type { PeriodLength } from '@/domain/periods';
import { useFormatter } from '@/hooks/useFormatter';

/** Axis labels for `dates` by index: each weekday, each Monday, or each month's initial. */
export function usePeriodLabels(
  length: PeriodLength,
  dates: readonly string[],
): { x: number; text: string }[] {
  const { formatDatePart } = useFormatter();
  return dates.flatMap((date, x) => {
    if (length === '7d') return { x, text: formatDatePart(date, 'shortWeekday') };
    if (length === '30d')
      return getWeekday(date) === 1 ? { x, text: formatDatePart(date, 'dayAndMonth') } : [];
    return date.endsWith('-01') ? { x, text: formatDatePart(date, 'narrowMonth') } : [];
  });
}
