import { calculateEndTime, type TimedPlanItem } from '@/domain/plan';

import type { DateFormatter } from './dates';

/** "14:30 – 15:15", or only the start for an item without a duration. */
export function formatTimeRange(
  { startTime, durationMin }: TimedPlanItem,
  { formatTime }: DateFormatter,
): string {
  if (durationMin === null) return formatTime(startTime);
  return `${formatTime(startTime)} – ${formatTime(calculateEndTime(startTime, durationMin))}`;
}
