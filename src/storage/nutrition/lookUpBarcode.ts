import { fetchCatalogFood } from '@/api/catalog';
import type { ApiClient } from '@/api/client';
import { findMissingField } from '@/domain/foodForms';
import { EMPTY_FOOD_DRAFT, type FoodDraft, type LookupResult } from '@/domain/foods';
import type { Store } from '@/storage/store';

import { findFoodByBarcode } from './foods';

interface LookupContext {
  store: Store;
  client: ApiClient;
  isOnline: boolean;
  signal: AbortSignal;
}

/** Looks in the user's foods, then in the server's catalog. Every draft keeps `barcode`. */
export async function lookUpBarcode(
  barcode: string,
  { store, client, isOnline, signal }: LookupContext,
): Promise<LookupResult> {
  const manualDraft = { ...EMPTY_FOOD_DRAFT, barcode };
  try {
    const food = findFoodByBarcode(store, barcode);
    if (food) return { status: 'saved', food };
    if (!isOnline) return { status: 'offline', draft: manualDraft };

    const catalogFood = await fetchCatalogFood(client, barcode, signal);
    if (!catalogFood) return { status: 'notFound', draft: manualDraft };

    const draft: FoodDraft = { ...catalogFood, barcode, source: 'lookup' };
    return { status: findMissingField(draft) ? 'incomplete' : 'found', draft };
  } catch {
    return { status: 'failed', draft: manualDraft };
  }
}
