import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/context/selectedDate';
import { isDate } from '@/domain/dates';
import { getPeriod, PERIOD_LENGTHS, type Period, type PeriodLength } from '@/domain/periods';

export interface PeriodSelection {
  period: Period;
  setLength: (length: PeriodLength) => void;
  setAnchorDate: (date: string) => void;
}

/** The period of a detail screen. The route's `period` and `date` parameters preset it. */
export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const params = useLocalSearchParams<{ period?: string; date?: string }>();
  const [length, setLength] = useState(
    PERIOD_LENGTHS.find((option) => option === params.period) ?? '7d',
  );
  // Null follows today across midnight.
  const [anchorDate, setAnchorDate] = useState(
    isDate(params.date) && params.date < today ? params.date : null,
  );
  return {
    period: getPeriod(length, anchorDate ?? today, today),
    setLength,
    setAnchorDate: (date) => setAnchorDate(date < today ? date : null),
  };
}
