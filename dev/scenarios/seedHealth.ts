import { getWeekday, MINUTE_MS, toInstant } from '@/domain/dates';
import { manualHealthSamples } from '@/storage/schema';

import { insertRows, type SeedContext } from './seeding';

const TUESDAY = 2;
const KCAL_PER_MINUTE = 5.64;

/** A manual strength workout every Tuesday. All other health values come from the fake platform. */
export function seedHealth({ store, dates, random }: SeedContext): void {
  const workoutDates = dates.filter((date) => getWeekday(date) === TUESDAY);
  insertRows(
    store,
    manualHealthSamples,
    workoutDates.map((date) => {
      const minutes = date === workoutDates.at(-1) ? 55 : random.pickItem([45, 50, 55, 60]);
      const start = toInstant(date, '12:15');
      return {
        id: store.createId(),
        type: 'workout' as const,
        date,
        start,
        end: start + minutes * MINUTE_MS,
        value: minutes,
        workoutType: 'strength' as const,
        kcal: Math.round(minutes * KCAL_PER_MINUTE),
      };
    }),
  );
}
