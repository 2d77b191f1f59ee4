import { defineScreens } from '../support/defineScreens';
import { BARCODES, LOOKUP_ROUTE, scanBarcode, setCameraPermission } from '../support/nutrition';

defineScreens('scanner', async ({ app, t, captureScreen }) => {
  async function captureResult(name: string, barcode: string) {
    await scanBarcode(app, barcode);
    await app.getText(t('scanner.barcode', { barcode })).waitFor();
    await captureScreen(name);
    await app.pressControl(t('common.close'));
  }

  await app.openScenario({ path: '/scanner' });
  await captureScreen('scanner-permission');
  await app.pressControl(t('common.continue'));
  await captureScreen('scanner');

  await captureResult('scanner-found', BARCODES.oatDrink);
  await captureResult('scanner-missing-nutrients', BARCODES.unknownNutrients);
  await captureResult('scanner-not-found', BARCODES.notInCatalog);

  // A handler that never answers keeps the lookup pending.
  await app.page.route(LOOKUP_ROUTE, () => {});
  await scanBarcode(app, BARCODES.oatDrink);
  await captureScreen('scanner-looking-up');

  await app.page.evaluate(() => window.rundum.networkStatus.setOnline(false));
  await app.restartApp('/scanner');
  await captureResult('scanner-offline', BARCODES.zeroNutrients);

  await setCameraPermission(app, 'blocked');
  await captureScreen('scanner-denied');
  await app.page.evaluate(() => window.rundum.camera.isAvailable.setValue(false));
  await setCameraPermission(app, 'granted');
  await captureScreen('scanner-unavailable');

  await app.pressControl(t('scanner.typeNumber'));
  await app.typeText(t('scanner.number'), '400123');
  await app.pressControl(t('scanner.lookUp'));
  await captureScreen('scanner-number-error');
});
