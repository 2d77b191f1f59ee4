import { createI18n } from '@/locales/i18n';
import type { CameraPermission } from '@/services/camera';

import type { App } from './App';

/** Examples from the dev server's catalog. */
export const BARCODES = {
  oatDrink: '4001234567890',
  convertedFromKilojoules: '2000000000022',
  zeroNutrients: '2000000000039',
  unknownNutrients: '2000000000046',
  notInCatalog: '2000000000992',
};

export const LOOKUP_ROUTE = '**/foods/barcode/*';

const FOOD_FIELDS = ['name', 'kcalPer100', 'proteinPer100', 'amount'] as const;

export async function fillFoodForm(
  app: App,
  texts: Partial<Record<(typeof FOOD_FIELDS)[number], string>>,
  t = createI18n('en').t,
) {
  for (const field of FOOD_FIELDS) {
    const text = texts[field];
    if (text !== undefined) await app.typeText(t(`nutrition.${field}`), text);
  }
}

/** Leaves the app, changes the permission in the system settings and returns. */
export async function setCameraPermission(app: App, permission: CameraPermission) {
  await app.page.evaluate((value) => {
    const { appState, camera } = window.rundum;
    appState.setStatus('background');
    camera.permission.setValue(value);
    appState.setStatus('active');
  }, permission);
}

/** Waits until no sheet covers the viewfinder, then scans. */
export async function scanBarcode(app: App, barcode: string) {
  await app.page.locator('[role="dialog"]').waitFor({ state: 'detached' });
  await app.page.getByTestId('fake-camera-picture').waitFor();
  await app.page.evaluate((text) => window.rundum.camera.scanBarcode(text), barcode);
}
