import { DEFAULT_TARGETS, FIRST_EFFECTIVE_DATE } from '@/domain/targets';
import { createI18n } from '@/locales/i18n';
import { insertBuiltInCategories } from '@/storage/finance/categories';
import { addFoodEntry } from '@/storage/nutrition/foodEntries';
import { addFood } from '@/storage/nutrition/foods';
import { saveRow } from '@/storage/rows';
import { foods } from '@/storage/schema';
import { saveProfile } from '@/storage/settings/profile';
import { saveTargets } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';
import { eraseMainDatabase } from '@/storage/sync/erase';

import { applyWatchMessage } from './applyWatchMessage';
import { createPhoneMessage } from './createPhoneMessage';
import { TODAY } from '../../../__tests__/support/dates';
import {
  encodeMessage,
  ENGLISH,
  FOOD,
  getEntryId,
  PROFILE,
  saveExpenseCategory,
  saveSteps,
  startPhone,
} from '../../../__tests__/support/watch';
import erasedPhoneMessage from '../../../targets/watch-tests/Fixtures/phone-message-erased.json';
import phoneMessage from '../../../targets/watch-tests/Fixtures/phone-message.json';
import watchMessage from '../../../targets/watch-tests/Fixtures/watch-message.json';

const FOOD_FIELDS = {
  brand: null,
  barcode: null,
  kcalPer100: 380,
  proteinPer100: 12.5,
  source: 'manual',
} as const;

function logFood(store: Store, name: string, entryCount: number) {
  const food = addFood(store, { ...FOOD_FIELDS, name });
  for (let index = 0; index < entryCount; index++) {
    addFoodEntry(store, food, { date: TODAY, meal: 'lunch', amountG: 100 });
  }
}

describe('createPhoneMessage', () => {
  it('creates what the watch app expects', async () => {
    const { store, cache, stores } = await startPhone();
    saveTargets(store, FIRST_EFFECTIVE_DATE, DEFAULT_TARGETS);
    saveRow(store, foods, { ...FOOD_FIELDS, id: FOOD.food.id, name: 'Müsli' });
    saveExpenseCategory(store);
    saveSteps(cache, 8000);
    applyWatchMessage(store, encodeMessage(...watchMessage.entries, { id: getEntryId(4) }));

    expect(createPhoneMessage(stores, ENGLISH)).toEqual(phoneMessage);
  });

  it('has no summary after all data is erased', async () => {
    const { store, stores } = await startPhone();

    eraseMainDatabase(store);

    expect(createPhoneMessage(stores, ENGLISH)).toEqual(erasedPhoneMessage);
  });

  it('leaves the steps unknown without health data', async () => {
    const { stores } = await startPhone();

    expect(createPhoneMessage(stores, ENGLISH).summary?.totals.steps).toBeNull();
  });

  it('lists the five most used foods', async () => {
    const { store, stores } = await startPhone();
    const entryCounts = { Apple: 2, Bread: 6, Curry: 1, Dates: 4, Eggs: 3, Feta: 5 };
    for (const [name, entryCount] of Object.entries(entryCounts)) logFood(store, name, entryCount);

    const actual = createPhoneMessage(stores, ENGLISH).summary?.foods.map(({ name }) => name);

    expect(actual).toEqual(['Bread', 'Feta', 'Dates', 'Eggs', 'Apple']);
  });

  it("names built-in categories in the app's language", async () => {
    const { store, stores } = await startPhone();
    insertBuiltInCategories(store);

    const { summary } = createPhoneMessage(stores, { localeTag: 'de', t: createI18n('de').t });

    expect(summary?.categories[0]).toMatchObject({ name: 'Lebensmittel', symbolName: 'cart.fill' });
  });

  it('offers 8 and 16 oz of water to a user of ounces', async () => {
    const { store, stores } = await startPhone();

    saveProfile(store, { ...PROFILE, unitVolume: 'oz' });

    expect(createPhoneMessage(stores, ENGLISH).summary?.quickWaterAmountsMl).toEqual([237, 473]);
  });

  it('tells the watch that yen have no decimals', async () => {
    const { store, stores } = await startPhone();

    saveProfile(store, { ...PROFILE, currency: 'JPY' });

    expect(createPhoneMessage(stores, ENGLISH).summary?.settings).toMatchObject({
      currency: 'JPY',
      currencyFractionDigits: 0,
    });
  });
});
