import { createDefaultProfile } from '@/domain/profile';
import type { QuickEntry } from '@/domain/watch/messages';
import { createI18n } from '@/locales/i18n';
import { replaceCachedSamples } from '@/storage/health/cache';
import { saveRow } from '@/storage/rows';
import { categories } from '@/storage/schema';
import { saveProfile } from '@/storage/settings/profile';
import type { Store } from '@/storage/store';

import { createTestServices } from './createTestServices';
import { TODAY } from './dates';
import { ENGLISH_LOCALE, type FakeDevice } from '../../dev/fakes/FakeDevice';
import phoneMessage from '../../targets/watch-tests/Fixtures/phone-message.json';

export const PROFILE = createDefaultProfile(ENGLISH_LOCALE);
export const ENGLISH = { localeTag: 'en-GB', t: createI18n('en-GB').t };

export const WATER = { kind: 'water', amountMl: 250 } as const;
export const FOOD = { kind: 'food', food: phoneMessage.summary.foods[0]! } as const;
export const EXPENSE = {
  kind: 'expense',
  amountCents: 450,
  categoryId: phoneMessage.summary.categories[0]!.id,
} as const;

export function getEntryId(sequence: number) {
  return `e0000000-0000-4000-a000-${String(sequence).padStart(12, '0')}`;
}

/** 250 ml at 08:15 today, unless `overrides` says otherwise. */
export function createEntry(sequence: number, overrides?: Partial<QuickEntry>): QuickEntry {
  return {
    id: getEntryId(sequence),
    sequence,
    date: TODAY,
    time: '08:15',
    createdAt: Date.parse(`${TODAY}T08:15:00`),
    content: WATER,
    ...overrides,
  };
}

export function encodeMessage(...entries: unknown[]) {
  return JSON.stringify({ entries });
}

export function saveExpenseCategory(store: Store, { archived = false } = {}) {
  const id = EXPENSE.categoryId;
  saveRow(store, categories, { id, name: 'Market', kind: 'expense', icon: 'cart', archived });
}

export function saveSteps(cache: Store, value: number) {
  const day = { start: Date.parse(`${TODAY}T00:00:00`), end: Date.parse(`${TODAY}T24:00:00`) };
  replaceCachedSamples(cache, ['steps'], day, [
    { ...day, id: 'steps', type: 'steps', date: TODAY, value, workoutType: null, kcal: null },
  ]);
}

/** The databases and fakes of a phone with a profile. Given its `device`, this is a restart. */
export async function startPhone(existingDevice?: FakeDevice) {
  const phone = await createTestServices(existingDevice);
  saveProfile(phone.store, PROFILE);
  return { ...phone, transport: phone.services.watchTransport };
}
