import { getTrailingRange, listDates } from '@/domain/dates';
import type { Language } from '@/domain/profile';
import type { Store } from '@/storage/store';

import { createRandom } from '../random';
import { seedFinance } from './seedFinance';
import { seedGoals } from './seedGoals';
import { seedHabits } from './seedHabits';
import { seedHealth } from './seedHealth';
import type { SeedContext } from './seeding';
import { seedNutrition } from './seedNutrition';
import { seedPlan } from './seedPlan';

const AREA_SEEDERS: ((context: SeedContext) => void)[] = [
  seedNutrition,
  seedHealth,
  seedFinance,
  seedGoals,
  seedHabits,
  seedPlan,
];

interface HistoryOptions {
  language: Language;
  today: string;
  dayCount: number;
  seed: number;
}

/** Writes `dayCount` believable days, ending today, in every area. */
export function seedHistory(
  store: Store,
  { language, today, dayCount, seed }: HistoryOptions,
): void {
  const dates = listDates(getTrailingRange(today, dayCount));
  store.runTransaction(() => {
    for (const seedArea of AREA_SEEDERS) {
      seedArea({ store, language, today, dates, random: createRandom(seed) });
    }
  });
}
