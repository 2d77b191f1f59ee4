import { AxiosError, create, type AxiosAdapter } from 'axios';

import type { Store } from '@/storage/store';

import { lookUpBarcode } from './lookUpBarcode';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addTestFood } from '../../../__tests__/support/foods';

const BARCODE = '4001234567890';
const OAT_DRINK = {
  barcode: BARCODE,
  name: 'Oat drink',
  brand: 'Example',
  kcalPer100: 45,
  proteinPer100: 1,
};

function createFakeAdapter(status: number, data?: unknown): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: '', data, headers: {}, config };
    if (status !== 200) throw new AxiosError(`status ${status}`, undefined, config, null, response);
    return response;
  };
}

function runLookup(store: Store, adapter: AxiosAdapter, isOnline = true) {
  const { signal } = new AbortController();
  return lookUpBarcode(BARCODE, { store, client: create({ adapter }), isOnline, signal });
}

it("prefers the user's food to the catalog's", async () => {
  const { store } = await createTestStore();
  addTestFood(store, { name: 'My oat drink', barcode: BARCODE });

  const result = await runLookup(store, createFakeAdapter(200, OAT_DRINK));

  expect(result).toMatchObject({ status: 'saved', food: { name: 'My oat drink' } });
});

it('marks a catalog food with its source', async () => {
  const { store } = await createTestStore();

  const result = await runLookup(store, createFakeAdapter(200, OAT_DRINK));

  expect(result).toEqual({ status: 'found', draft: { ...OAT_DRINK, source: 'lookup' } });
});

it('keeps an unknown nutrient unknown', async () => {
  const { store } = await createTestStore();

  const result = await runLookup(store, createFakeAdapter(200, { ...OAT_DRINK, kcalPer100: null }));

  expect(result).toMatchObject({ status: 'incomplete', draft: { kcalPer100: null } });
});

it('sends no request while offline', async () => {
  const { store } = await createTestStore();
  const adapter = jest.fn();

  await runLookup(store, adapter, false);

  expect(adapter).not.toHaveBeenCalled();
});

it.each<[string, string, AxiosAdapter]>([
  ['an unknown product', 'notFound', createFakeAdapter(404)],
  ['the rate limit', 'failed', createFakeAdapter(429)],
  ['a server error', 'failed', createFakeAdapter(500)],
  ['a Wi-Fi sign-in page', 'failed', createFakeAdapter(200, '<html></html>')],
  ['a timeout', 'failed', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'))],
])('reports %s as %s and keeps the barcode', async (_description, status, adapter) => {
  const { store } = await createTestStore();

  const result = await runLookup(store, adapter);

  expect(result).toMatchObject({ status, draft: { barcode: BARCODE, name: '', source: 'manual' } });
});
