import type { TFunction } from 'i18next';

import type { LocalNotification, Reminder } from '@/domain/reminders';

import type { DateFormatter } from './dates';
import { formatTimeRange } from './plan';

export function formatReminder(
  reminder: Reminder,
  formatter: DateFormatter,
  t: TFunction,
): LocalNotification {
  const { id, time } = reminder;
  if (reminder.kind === 'plan') {
    const { item } = reminder;
    return { id, time, title: item.title, body: formatTimeRange(item, formatter) };
  }
  const { habitTitles } = reminder;
  const title = t('reminders.openHabits', { count: habitTitles.length });
  return { id, time, title, body: habitTitles.join(', ') };
}
