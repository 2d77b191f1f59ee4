import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { DeviceLocale } from '@/domain/profile';

/** A `Map` in tests; the browser's storage in the preview. */
export interface FakeStorage<Value> {
  get: (key: string) => Value | undefined;
  /** May return a promise that resolves when the value is durable. */
  set: (key: string, value: Value) => unknown;
  delete: (key: string) => unknown;
}

/** What survives a restart of the app. Fake services on the same device see the same data. */
export interface FakeDevice {
  sqlJs: SqlJsStatic;
  files: FakeStorage<Uint8Array>;
  values: FakeStorage<string>;
  locale: DeviceLocale;
  apiUrl: string;
}

export const ENGLISH_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCode: 'EUR',
};

/** Has no server unless `overrides` gives an `apiUrl`. */
export async function createMemoryDevice(overrides?: Partial<FakeDevice>): Promise<FakeDevice> {
  return {
    sqlJs: await initSqlJs(),
    files: new Map(),
    values: new Map(),
    locale: ENGLISH_LOCALE,
    apiUrl: '',
    ...overrides,
  };
}
