import { toLocalDate } from '@/domain/dates';
import { createDefaultProfile } from '@/domain/profile';
import { DEFAULT_TARGETS, FIRST_EFFECTIVE_DATE } from '@/domain/targets';
import { openStore } from '@/storage/openStore';
import { isOnboardingComplete, saveProfile } from '@/storage/settings/profile';
import { saveTargets } from '@/storage/settings/targets';

import { connectHealth } from './connectHealth';
import { seedHistory } from './seedHistory';
import { seedNotes } from './seedNotes';
import type { FakeServices } from '../fakes/createFakeServices';

export const SCENARIOS = ['fresh-install', 'onboarded', 'demo', 'ten-years'] as const;
export type Scenario = (typeof SCENARIOS)[number];

const DAY_COUNTS = { demo: 90, 'ten-years': 3653 };
const SCENARIO_TARGETS = { ...DEFAULT_TARGETS, proteinTargetG: 120, waterTargetMl: 2500 };

/** Overrides the length and the random values of a scenario's history. */
export interface HistoryOptions {
  dayCount?: number;
  seed?: number;
}

export function isScenario(value: string | null): value is Scenario {
  return SCENARIOS.some((scenario) => scenario === value);
}

/** Fills an empty device. The language follows its locale; units are metric and the currency is EUR. */
export async function applyScenario(
  services: FakeServices,
  scenario: Scenario,
  historyOptions: HistoryOptions = {},
): Promise<void> {
  if (scenario === 'fresh-install') return;

  const store = await openStore(services);
  saveProfile(store, {
    ...createDefaultProfile(services.getLocale()),
    unitWeight: 'kg',
    unitVolume: 'ml',
    currency: 'EUR',
  });
  saveTargets(store, FIRST_EFFECTIVE_DATE, SCENARIO_TARGETS);
  isOnboardingComplete.setValue(store, true);
  if (scenario === 'onboarded') return;

  const { language } = createDefaultProfile(services.getLocale());
  const { dayCount = DAY_COUNTS[scenario], seed = 1 } = historyOptions;
  seedHistory(store, { language, today: toLocalDate(store.getTime()), dayCount, seed });
  await connectHealth(services, store, dayCount);
  await seedNotes(services, language);
}
