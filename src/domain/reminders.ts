import { listDates, MINUTE_MS, shiftDate, toInstant } from './dates';
import type { HabitStatus } from './habits';
import { isHabitDue } from './habitSchedules';
import { hasStartTime, type PlanItem, type TimedPlanItem } from './plan';

export interface ReminderPreferences {
  isPlanEnabled: boolean;
  /** Minutes before a plan item's start. */
  planLeadMin: number;
  isHabitsEnabled: boolean;
  habitsTime: string;
}

export type Reminder = { id: string; time: number } & (
  { kind: 'plan'; item: TimedPlanItem } | { kind: 'habits'; habitTitles: string[] }
);

export interface LocalNotification {
  id: string;
  time: number;
  title: string;
  body: string;
}

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  isPlanEnabled: false,
  planLeadMin: 0,
  isHabitsEnabled: false,
  habitsTime: '20:00',
};

export const PLAN_LEAD_OPTIONS_MIN = [0, 5, 15, 30, 60];

/** A repeating trigger cannot skip a completed day, so each date gets its own notification. */
const HABIT_REMINDER_DAY_COUNT = 14;
/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

export function listPlanReminders(openItems: readonly PlanItem[], leadMin: number): Reminder[] {
  return openItems.filter(hasStartTime).map((item) => ({
    kind: 'plan',
    id: `plan/${item.id}`,
    time: toInstant(item.date, item.startTime) - leadMin * MINUTE_MS,
    item,
  }));
}

/** One reminder for each date from `today` on which a habit is open. `statuses` are for `today`. */
export function listHabitReminders(
  statuses: readonly Pick<HabitStatus, 'habit' | 'isDone'>[],
  today: string,
  timeOfDay: string,
): Reminder[] {
  const endDate = shiftDate(today, HABIT_REMINDER_DAY_COUNT - 1);
  return listDates({ startDate: today, endDate }).flatMap((date) => {
    const habitTitles = statuses
      .filter(({ isDone }) => date > today || !isDone)
      .filter(({ habit }) => isHabitDue(habit.schedules, date))
      .map(({ habit }) => habit.title);
    if (habitTitles.length === 0) return [];
    return { kind: 'habits', id: `habits/${date}`, time: toInstant(date, timeOfDay), habitTitles };
  });
}

function includesNotification(
  notifications: readonly LocalNotification[],
  { id, time, title, body }: LocalNotification,
): boolean {
  return notifications.some(
    (other) =>
      other.id === id && other.time === time && other.title === title && other.body === body,
  );
}

interface NotificationChanges {
  obsoleteIds: string[];
  missingNotifications: LocalNotification[];
}

/** What to cancel and schedule so that the earliest of `expected` are pending. */
export function diffNotifications(
  pending: readonly LocalNotification[],
  expected: readonly LocalNotification[],
  now: number,
): NotificationChanges {
  const upcoming = expected
    .filter(({ time }) => time > now)
    .sort((a, b) => a.time - b.time)
    .slice(0, MAX_PENDING_COUNT);
  // Android can deliver late, so an expected notification stays pending after its time.
  const retained = [...expected.filter(({ time }) => time <= now), ...upcoming];
  return {
    obsoleteIds: pending
      .filter((notification) => !includesNotification(retained, notification))
      .map(({ id }) => id),
    missingNotifications: upcoming.filter(
      (notification) => !includesNotification(pending, notification),
    ),
  };
}
