import type { TFunction } from 'i18next';

import { getCategoryName } from '@/domain/categories';
import { toLocalDate } from '@/domain/dates';
import { getCurrencyFractionDigits } from '@/domain/format/numbers';
import { calculateNutrients } from '@/domain/nutrition';
import { findTargets, type Targets } from '@/domain/targets';
import type { PhoneMessage, QuickFood, WatchSummary } from '@/domain/watch/messages';
import { getSymbolName } from '@/domain/watch/symbols';
import { QUICK_WATER_AMOUNTS_ML } from '@/domain/water';
import { listMostUsedCategories } from '@/storage/finance/categories';
import { findSteps, type HealthStores } from '@/storage/health/samples';
import { listRankedFoods } from '@/storage/nutrition/foods';
import { getDayTotals } from '@/storage/nutrition/totals';
import { findProfile } from '@/storage/settings/profile';
import { listTargetHistory } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';

import { listRecentReceipts } from './receipts';

const QUICK_FOOD_COUNT = 5;

export interface Localization {
  localeTag: string;
  t: TFunction;
}

function listQuickFoods(store: Store): QuickFood[] {
  return listRankedFoods(store)
    .slice(0, QUICK_FOOD_COUNT)
    .map(({ id, name, kcalPer100, proteinPer100, lastAmountG }) => {
      const food = { id, name, kcalPer100, proteinPer100, amountG: lastAmountG };
      return { ...food, ...calculateNutrients(food, lastAmountG) };
    });
}

function getTargets(store: Store, date: string): Targets {
  const targets = findTargets(listTargetHistory(store), date);
  const { kcalTarget, proteinTargetG, waterTargetMl, stepTarget } = targets;
  return { kcalTarget, proteinTargetG, waterTargetMl, stepTarget };
}

function createSummary(stores: HealthStores, { localeTag, t }: Localization): WatchSummary | null {
  const { store } = stores;
  const profile = findProfile(store);
  if (!profile) return null;

  const { unitVolume, currency } = profile;
  const currencyFractionDigits = getCurrencyFractionDigits(currency);
  const date = toLocalDate(store.getTime());
  return {
    date,
    totals: { ...getDayTotals(store, date, unitVolume), steps: findSteps(stores, date) },
    targets: getTargets(store, date),
    settings: { localeTag, unitVolume, currency, currencyFractionDigits },
    quickWaterAmountsMl: QUICK_WATER_AMOUNTS_ML[unitVolume],
    foods: listQuickFoods(store),
    categories: listMostUsedCategories(store, 'expense', date).map((category) => ({
      id: category.id,
      name: getCategoryName(category, t),
      symbolName: getSymbolName(category.icon),
    })),
  };
}

/** Reads the receipts from the database, so it can acknowledge only what has been committed. */
export function createPhoneMessage(stores: HealthStores, localization: Localization): PhoneMessage {
  return {
    receipts: listRecentReceipts(stores.store),
    summary: createSummary(stores, localization),
  };
}
