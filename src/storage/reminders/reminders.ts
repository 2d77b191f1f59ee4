import { toLocalDate } from '@/domain/dates';
import {
  DEFAULT_REMINDER_PREFERENCES,
  listHabitReminders,
  listPlanReminders,
  type Reminder,
} from '@/domain/reminders';
import { defineDeviceValue } from '@/storage/deviceState';
import { listHabitStatuses } from '@/storage/habits/habitChecks';
import { listOpenPlanItems } from '@/storage/plan/planItems';
import { deviceState, habitChecks, habits, planItems } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** Not synced, because the notification permission belongs to one phone. */
export const reminderPreferences = defineDeviceValue(
  'reminderPreferences',
  DEFAULT_REMINDER_PREFERENCES,
);

/** The tables that `listReminders` reads. */
export const REMINDER_TABLES = [deviceState, planItems, habits, habitChecks];

/** The enabled reminders from the start of today on. */
export function listReminders(store: Store): Reminder[] {
  const preferences = reminderPreferences.getValue(store);
  const today = toLocalDate(store.getTime());
  const planReminders = preferences.isPlanEnabled
    ? listPlanReminders(listOpenPlanItems(store, today), preferences.planLeadMin)
    : [];
  const habitReminders = preferences.isHabitsEnabled
    ? listHabitReminders(listHabitStatuses(store, today), today, preferences.habitsTime)
    : [];
  return [...planReminders, ...habitReminders];
}
