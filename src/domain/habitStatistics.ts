import { groupItems } from './collections';
import { getMonth } from './dates';
import { listCountedDates, type HabitHistory } from './habits';

export interface HabitStatistics {
  streak: number;
  bestStreak: number;
  doneCount: number;
  scheduledCount: number;
  /** 0 to 1. A month without scheduled dates has no entry. */
  completionByMonth: ReadonlyMap<string, number>;
}

/** `history.doneDates` must hold every check of the habit. */
export function calculateHabitStatistics(history: HabitHistory): HabitStatistics {
  const { schedules, doneDates } = history;
  const countedDates = listCountedDates(history, schedules[0]?.effectiveDate);
  const countDoneDates = (dates: readonly string[]): number =>
    dates.filter((date) => doneDates.has(date)).length;

  let streak = 0;
  let bestStreak = 0;
  for (const date of countedDates) {
    streak = doneDates.has(date) ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }

  const completionByMonth = new Map<string, number>();
  for (const [month, dates] of groupItems(countedDates, getMonth)) {
    completionByMonth.set(month, countDoneDates(dates) / dates.length);
  }

  return {
    streak,
    bestStreak,
    completionByMonth,
    doneCount: countDoneDates(countedDates),
    scheduledCount: countedDates.length,
  };
}
