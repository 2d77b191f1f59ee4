import { setHealthPlatform } from './support/healthPlatform';
import { expect, test } from './support/test';

test('shows 8,000 recorded steps in the ring when Today loads with access granted', async ({
  app,
}) => {
  await app.openScenario({ path: '/health' });
  await setHealthPlatform(app, { dataset: 'empty' });
  await app.pressControl('Connect to Apple Health');
  await expect(app.getText('No health data yet')).toBeVisible();
  await app.page.evaluate(() =>
    window.rundum.healthSource.dayOverrides.setValue({ '2027-01-22': { steps: 8000 } }),
  );

  await app.restartApp();

  await expect(app.getControl('Steps: 8,000 of 10,000')).toBeVisible();
});

test('logs a weight with three taps from Today', async ({ app }) => {
  await app.openScenario();

  await app.pressControl('Health', 'tab');
  await app.pressControl('Log weight');
  await app.typeText('Weight', '72,4');
  await app.pressControl('Save');

  await expect(app.getControl('Weight, 72.4 kg, Today · trend 72.4')).toBeVisible();
});
