import { expect, test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(242, 242, 247)';

test.use({ colorScheme: 'light' });

test('restarts in the dark theme on a light system', async ({ app }) => {
  await app.openScenario({ path: '/settings' });
  await app.pressControl('Dark', 'radio');

  await app.restartApp();

  await expect(app.getControl('Today', 'heading')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
