import type { App } from './support/App';
import {
  BARCODES,
  fillFoodForm,
  LOOKUP_ROUTE,
  scanBarcode,
  setCameraPermission,
} from './support/nutrition';
import { expect, test } from './support/test';

const NOT_FOUND_MESSAGE = 'Product not found – enter it manually';

const getField = (app: App, label: string) => app.getControl(label, 'textbox');

test.describe('with camera access', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario({ path: '/nutrition' });
    await app.pressControl('Scan barcode');
    await app.pressControl('Continue');
  });

  test('a known barcode prefills name and nutrients with one request', async ({ app, page }) => {
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await scanBarcode(app, BARCODES.oatDrink);

    await expect(getField(app, 'Name')).toHaveValue('Oat drink');
    await expect(getField(app, 'Calories per 100 g')).toHaveValue('45');
    await expect(getField(app, 'Protein per 100 g')).toHaveValue('1');
    await expect(app.getControl('Source: Open Food Facts', 'link')).toBeVisible();
    expect(requestUrls.filter((url) => url.includes('/foods/barcode/'))).toHaveLength(1);
  });

  test('airplane mode opens the manual form with the barcode', async ({ app, context }) => {
    await context.setOffline(true);
    await app.page.waitForFunction(() => !window.rundum.networkStatus.isOnline());

    await scanBarcode(app, BARCODES.oatDrink);

    await expect(app.getText(NOT_FOUND_MESSAGE)).toBeVisible();
    await expect(app.getText(/will not be looked up/)).toBeVisible();
    await expect(app.getText('Barcode 4001234567890')).toBeVisible();
    await expect(getField(app, 'Name')).toHaveValue('');
  });

  test('the next scan finds a product that was entered manually', async ({ app }) => {
    await scanBarcode(app, BARCODES.notInCatalog);
    await expect(app.getText(NOT_FOUND_MESSAGE)).toBeVisible();
    await fillFoodForm(app, { name: 'Pretzel', kcalPer100: '300', proteinPer100: '9' });
    await app.pressControl('Add to lunch');

    await app.pressControl('Scan barcode');
    await scanBarcode(app, BARCODES.notInCatalog);

    await expect(app.getControl('Pretzel', 'dialog')).toBeVisible();
  });

  test('a corrected catalog value is logged', async ({ app }) => {
    await scanBarcode(app, BARCODES.oatDrink);

    await fillFoodForm(app, { kcalPer100: '60', amount: '250' });
    await app.pressControl('Add to lunch');

    await expect(app.getControl('Oat drink, 250 g · 2.5 g protein, 150 kcal')).toBeVisible();
  });

  test('catalog energy prefills as converted, as 0 or not at all', async ({ app }) => {
    for (const [barcode, expected] of [
      [BARCODES.convertedFromKilojoules, '410.4'],
      [BARCODES.zeroNutrients, '0'],
      [BARCODES.unknownNutrients, ''],
    ] as const) {
      await scanBarcode(app, barcode);

      await expect(getField(app, 'Calories per 100 g')).toHaveValue(expected);
      await app.pressControl('Close');
    }
  });

  test('Cancel aborts a pending lookup and opens no form', async ({ app, page }) => {
    await page.route(LOOKUP_ROUTE, () => {});
    await Promise.all([page.waitForRequest(LOOKUP_ROUTE), scanBarcode(app, BARCODES.oatDrink)]);

    await Promise.all([page.waitForEvent('requestfailed'), app.pressControl('Cancel')]);

    await expect(app.getControl('Type the number')).toBeVisible();
  });
});

test.describe('with camera access denied', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario({ path: '/add-food' });
    await setCameraPermission(app, 'blocked');
    await app.pressControl('Scan barcode');
  });

  test('an explainer leads to the system settings', async ({ app, page }) => {
    await expect(app.getText('Camera access is off')).toBeVisible();

    await app.pressControl('Open settings');

    const systemCalls = await page.evaluate(() => window.rundum.systemUi.calls.getValue());
    expect(systemCalls).toContain('open settings');
  });

  test('the camera starts on returning with access granted', async ({ app }) => {
    await app.pressControl('Open settings');

    await setCameraPermission(app, 'granted');

    await expect(app.getText('Hold the barcode inside the frame')).toBeVisible();
  });
});
