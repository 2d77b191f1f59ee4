import { number, object, string, type ObjectSchema } from 'yup';

import { getResponseStatus, type ApiClient } from './client';
import type { components } from './schema.generated';

type CatalogFood = components['schemas']['CatalogFood'];

/** A Wi-Fi sign-in page or a proxy can answer 200 with something else. */
const responseSchema: ObjectSchema<CatalogFood> = object({
  barcode: string().required(),
  name: string().required(),
  brand: string().nullable().defined(),
  kcalPer100: number().nullable().defined(),
  proteinPer100: number().nullable().defined(),
});

/** Resolves to null when the catalog does not have `barcode`, and rejects on any other failure. */
export async function fetchCatalogFood(
  client: ApiClient,
  barcode: string,
  signal: AbortSignal,
): Promise<CatalogFood | null> {
  try {
    const { data } = await client.get<unknown>(`/foods/barcode/${barcode}`, { signal });
    return responseSchema.validateSync(data);
  } catch (error) {
    if (getResponseStatus(error) === 404) return null;
    throw error;
  }
}
