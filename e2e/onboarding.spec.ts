import type { App } from './support/App';
import { expect, test } from './support/test';

test.use({ locale: 'de-DE' });

async function completeOnboarding(app: App) {
  for (const label of ['Weiter', 'Weiter', 'Weiter', 'Später', 'Später']) {
    await app.pressControl(label);
  }
}

test('starts onboarding in German on a German phone', async ({ app }) => {
  await app.openScenario({ scenario: 'fresh-install' });

  await expect(app.getText('Rundum berät weder medizinisch noch finanziell.')).toBeVisible();
});

test('shows an empty Today after onboarding', async ({ app }) => {
  await app.openScenario({ scenario: 'fresh-install' });

  await completeOnboarding(app);

  for (const text of [
    '2.000 kcal übrig',
    'Noch nichts geplant',
    'Gesundheitsdaten verbinden',
    '0,00 €',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('does not repeat onboarding after a restart', async ({ app }) => {
  await app.openScenario({ scenario: 'fresh-install' });
  await completeOnboarding(app);

  await app.restartApp();

  await expect(app.getControl('Heute', 'heading')).toBeVisible();
});
