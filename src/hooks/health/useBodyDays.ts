import { getTrailingRange, type DateRange } from '@/domain/dates';
import { getTrendRange, listBodyDays, type BodyDay } from '@/domain/health/body';
import type { BodyValueType } from '@/domain/health/samples';

import { useBodyFormatter } from './useBodyFormatter';
import { useHealthSamples, useLatestHealthSample } from './useHealthSamples';

/** The days in `range` that have a reading, in the display unit and oldest first. */
export function useBodyDays(type: BodyValueType, range: DateRange): BodyDay[] {
  const { convertValue } = useBodyFormatter(type);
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
