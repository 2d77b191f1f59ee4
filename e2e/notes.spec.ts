import type { Page } from '@playwright/test';

import { expect, test } from './support/test';
import type { PromptAnswer } from '../dev/fakes/FakeBiometricAuthenticator';

function setPromptAnswer(page: Page, answer: PromptAnswer) {
  return page.evaluate(
    (value) => window.rundum.biometricAuthenticator.promptAnswer.setValue(value),
    answer,
  );
}

function getPromptCount(page: Page) {
  return page.evaluate(() => window.rundum.biometricAuthenticator.promptCount.getValue());
}

test('asks for biometrics again after the app was in the background', async ({ app, page }) => {
  await app.openScenario({ path: '/notes' });
  await app.pressControl('New note');
  await app.getControl('Text', 'textbox').pressSequentially('Spare key');
  await setPromptAnswer(page, 'pending');

  await page.evaluate(() => window.rundum.appState.setStatus('background'));
  await page.evaluate(() => window.rundum.appState.setStatus('active'));

  await expect(app.getText('Your notes are locked')).toBeVisible();
  await expect.poll(() => getPromptCount(page)).toBe(2);
  expect(await page.content()).not.toContain('Spare key');

  await setPromptAnswer(page, 'success');
  await expect(app.getControl('Text', 'textbox')).toHaveValue('Spare key');
});

test('locks on leaving Notes', async ({ app, page }) => {
  await app.openScenario({ path: '/settings' });
  await app.pressControl(/^Notes/);
  await expect(app.getText('No notes yet')).toBeVisible();
  await setPromptAnswer(page, 'cancelled');

  await app.pressControl('Back');
  await app.pressControl(/^Notes/);

  await expect(app.getControl('Unlock with Face ID')).toBeEnabled();
});

test('keeps a note after a restart', async ({ app }) => {
  await app.openScenario({ path: '/notes' });
  await app.pressControl('New note');
  await app.typeText('Title', 'Bike');

  await app.restartApp('/notes');

  await expect(app.getControl(/^Bike/)).toBeVisible();
});
