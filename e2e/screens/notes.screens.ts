import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

const LONG_TITLE = 'Donaudampfschifffahrtsgesellschaftskapitän '.repeat(3);

defineScreens('notes', async ({ app, t, captureScreen }) => {
  const { page } = app;
  await app.openScenario({ scenario: 'demo', path: '/notes' });
  await expect(app.getControl(/Mia/)).toBeVisible();
  await captureScreen('notes-list');

  await app.typeText(t('notes.search'), 'jonas');
  await captureScreen('notes-search');
  await app.typeText(t('notes.search'), 'xylophon');
  await captureScreen('notes-no-results');
  await app.pressControl(t('common.clearSearch'));

  await app.pressControl(/Mia/);
  await captureScreen('notes-editor');
  await app.pressControl(t('notes.delete'));
  await captureScreen('notes-delete');
  await app.pressControl(t('common.cancel'));

  await page.evaluate(() => window.rundum.databases.failure.setValue('write'));
  await app.typeText(t('notes.titleField'), LONG_TITLE);
  await app.typeText(t('notes.bodyField'), LONG_TITLE.repeat(20));
  await captureScreen('notes-save-failed');
  await page.evaluate(() => window.rundum.databases.failure.setValue('none'));
  await app.pressControl(t('common.retry'));
  await app.pressControl(t('common.back'));
  await captureScreen('notes-long-text');

  await page.evaluate(() => window.rundum.appState.setStatus('inactive'));
  await captureScreen('notes-covered');
});

defineScreens('notes lock', async ({ app, t, captureScreen }) => {
  const { page } = app;

  async function relockWith(changeFakes: () => unknown) {
    await page.evaluate(() => window.rundum.appState.setStatus('background'));
    await page.evaluate(changeFakes);
    await page.evaluate(() => window.rundum.appState.setStatus('active'));
  }

  await app.openScenario({ path: '/notes' });
  await expect(app.getText(t('notes.emptyTitle'))).toBeVisible();
  await captureScreen('notes-empty');
  await app.pressControl(t('notes.newNote'));
  await captureScreen('notes-new');

  await relockWith(() => window.rundum.biometricAuthenticator.unlockMethod.setValue('none'));
  await expect(app.getText(t('notes.problems.passcodeMissing.title'))).toBeVisible();
  await captureScreen('notes-no-passcode');

  await page.evaluate(() => window.rundum.biometricAuthenticator.unlockMethod.setValue('faceId'));
  await relockWith(() => window.rundum.notesDatabase.hasCipher.setValue(false));
  await expect(app.getText(t('notes.problems.cipherMissing.title'))).toBeVisible();
  await captureScreen('notes-no-cipher');

  await page.evaluate(() => window.rundum.notesDatabase.hasCipher.setValue(true));
  await relockWith(() => window.rundum.databases.failure.setValue('open'));
  await expect(app.getText(t('notes.problems.openFailed.title'))).toBeVisible();
  await captureScreen('notes-open-failed');

  await relockWith(() => window.rundum.secureStore.removeItem('notesKey'));
  await expect(app.getText(t('notes.problems.keyMissing.title'))).toBeVisible();
  await captureScreen('notes-no-key');
  await app.pressControl(t('notes.reset'));
  await captureScreen('notes-reset');

  await relockWith(() => window.rundum.biometricAuthenticator.promptAnswer.setValue('cancelled'));
  await captureScreen('notes-locked');
  await page.evaluate(() => window.rundum.biometricAuthenticator.promptAnswer.setValue('failed'));
  await app.pressControl(t('notes.unlockWith.faceId'));
  await captureScreen('notes-not-recognised');
});
