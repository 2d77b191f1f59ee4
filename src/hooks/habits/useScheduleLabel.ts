import { useTranslation } from 'react-i18next';

import { type Habit } from '@/domain/habits';
import {
  areWeekdaysEqual,
  getCurrentWeekdays,
  getReferenceDate,
  WEEKDAY_PRESETS,
} from '@/domain/habitSchedules';
import { useFormatter } from '@/hooks/useFormatter';

/** "Every day" or "Mon, Wed, Fri". */
export function useScheduleLabel({ schedules }: Habit): string {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const weekdays = getCurrentWeekdays(schedules);
  const preset = WEEKDAY_PRESETS.find((option) => areWeekdaysEqual(option.weekdays, weekdays));
  if (preset) return t(`habits.presets.${preset.name}`);
  return weekdays
    .map((weekday) => formatDatePart(getReferenceDate(weekday), 'shortWeekday'))
    .join(', ');
}
