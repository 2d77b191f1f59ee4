import { clear, del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DeviceLocale } from '@/domain/profile';

import { URL_PARAMETERS } from './urlParameters';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeStorage } from '../fakes/FakeDevice';
import { applyScenario, isScenario } from '../scenarios/applyScenario';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';
const CURRENCIES_BY_REGION: Record<string, string> = { US: 'USD', GB: 'GBP', CH: 'CHF', JP: 'JPY' };

const values: FakeStorage<string> = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
};

/** Files live in IndexedDB, because ten years of data exceed localStorage. */
async function loadFiles(): Promise<FakeStorage<Uint8Array>> {
  const files = new Map(await entries<string, Uint8Array>());
  return {
    get: (name) => files.get(name),
    set: (name, bytes) => {
      files.set(name, bytes);
      return set(name, bytes);
    },
    delete: (name) => {
      files.delete(name);
      return del(name);
    },
  };
}

function getBrowserLocale(): DeviceLocale {
  const { language, region } = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  return {
    languageCodes: [language],
    regionCode: region ?? null,
    currencyCode: CURRENCIES_BY_REGION[region ?? ''] ?? 'EUR',
  };
}

/** Creates the fakes on the browser's storage and applies the URL parameters in dev/README.md. */
export async function startBrowserServices(): Promise<FakeServices> {
  const { scenario, now, dayCount, seed } = URL_PARAMETERS;
  const apiUrl = URL_PARAMETERS.apiUrl ?? values.get('apiUrl') ?? DEFAULT_API_URL;

  if (isScenario(scenario)) {
    localStorage.clear();
    await clear();
  }
  values.set('apiUrl', apiUrl);

  const [sqlJs, files] = await Promise.all([initSqlJs({ locateFile: () => wasmUrl }), loadFiles()]);
  const services = createFakeServices({ sqlJs, files, values, apiUrl, locale: getBrowserLocale() });
  if (!Number.isNaN(now)) services.clock.setTime(now);
  if (isScenario(scenario)) await applyScenario(services, scenario, { dayCount, seed });

  document.addEventListener('visibilitychange', () =>
    services.appState.setStatus(document.hidden ? 'background' : 'active'),
  );
  window.addEventListener('online', () => services.networkStatus.setOnline(true));
  window.addEventListener('offline', () => services.networkStatus.setOnline(false));
  return services;
}
