import { readFile } from 'node:fs/promises';

import { sumValues } from '@/domain/numbers';

import type { App } from './support/App';
import { expect, test } from './support/test';
import { PANEL_VIEWPORT, Watch } from './support/Watch';

test.use({ viewport: PANEL_VIEWPORT });

async function sumExportedKcal(app: App, date: string) {
  await app.restartApp('/export');
  await app.pressControl(/^One file/, 'radio');
  const download = app.page.waitForEvent('download');
  await app.pressControl('Export and share');
  const { tables } = JSON.parse(await readFile(await (await download).path(), 'utf8')) as {
    tables: { food_entries: { date: string; kcal: number }[] };
  };
  return sumValues(tables.food_entries.filter((row) => row.date === date).map((row) => row.kcal));
}

test('calories agree on Today, in the tab, in the chart, on the watch and in the export', async ({
  app,
  page,
}) => {
  const ring = app.getControl('Calories: 1,571 of 2,000 kcal, 79%');
  await app.openScenario({ scenario: 'demo' });

  await app.pressControl('Add food');
  await app.pressControl('Add 60 g of Rolled oats');
  await app.pressControl('Back');

  await expect(ring).toBeVisible();
  await app.pressControl('Nutrition', 'tab');
  await app.getControl('Nutrition', 'heading').waitFor();
  await expect(ring).toBeVisible();
  await ring.click();
  await expect(app.getText('1,571')).toBeVisible();
  await expect(app.getText('kcal · 429 under target')).toBeVisible();
  await expect(new Watch(page).getRing('Calories 1,571')).toBeVisible();
  expect(Math.round(await sumExportedKcal(app, '2027-01-22'))).toBe(1571);
});
