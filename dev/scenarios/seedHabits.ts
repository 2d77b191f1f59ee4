import { getWeekday } from '@/domain/dates';
import { ALL_WEEKDAYS } from '@/domain/habitSchedules';
import { deriveHabitCheckId } from '@/storage/habits/habitChecks';
import { habitChecks, habits } from '@/storage/schema';

import { insertRows, type SeedContext } from './seeding';

const COMPLETION_PROBABILITY = 0.86;

/** `streak` is the same for every seed and history length, so benchmarks compare equal work. */
const HABITS = [
  { en: 'Stretch', de: 'Dehnen', weekdays: ALL_WEEKDAYS, streak: 12, isDoneToday: true },
  { en: 'Read 20 pages', de: '20 Seiten lesen', weekdays: [1, 3, 5], streak: 3 },
  { en: 'Practise Spanish', de: 'Spanisch üben', weekdays: [1, 2, 3, 4], streak: 34 },
  { en: 'Cycle to work', de: 'Mit dem Rad zur Arbeit', weekdays: [2, 4], streak: 6 },
  { en: 'Long walk', de: 'Großer Spaziergang', weekdays: [6, 7], streak: 9 },
];

export function seedHabits({ store, language, today, dates, random }: SeedContext): void {
  const updatedAt = store.getTime();
  HABITS.forEach(({ weekdays, streak, isDoneToday = false, ...titles }, habitIndex) => {
    const habitId = store.createId();
    // Habits are listed by their first date, so each starts one day after the previous one.
    const effectiveDate = dates[habitIndex] ?? today;
    const schedules = [{ effectiveDate, weekdays }];
    insertRows(store, habits, [
      { id: habitId, updatedAt, title: titles[language], schedules, archived: false },
    ]);

    const dueDates = dates
      .slice(habitIndex, isDoneToday ? undefined : -1)
      .filter((date) => weekdays.includes(getWeekday(date)));
    const datesBeforeLastMiss = dueDates.slice(0, -streak - 1);
    const doneDates = [
      ...datesBeforeLastMiss.filter(() => random.getBoolean(COMPLETION_PROBABILITY)),
      ...dueDates.slice(-streak),
    ];
    insertRows(
      store,
      habitChecks,
      doneDates.map((date) => ({
        id: deriveHabitCheckId(habitId, date),
        updatedAt,
        habitId,
        date,
        done: true,
      })),
    );
  });
}
