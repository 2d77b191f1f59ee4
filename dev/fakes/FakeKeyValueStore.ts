import type { KeyValueStore } from '@/services/keyValueStore';

import type { FakeDevice } from './FakeDevice';

export function createFakeKeyValueStore({ values }: FakeDevice, storeName: string): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(values.get(`${storeName}.${key}`) ?? null),
    setItem: async (key, value) => {
      await values.set(`${storeName}.${key}`, value);
    },
    removeItem: async (key) => {
      await values.delete(`${storeName}.${key}`);
    },
  };
}
