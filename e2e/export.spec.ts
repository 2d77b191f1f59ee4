import { readFile } from 'node:fs/promises';

import { expect, test } from './support/test';
import { readArchive } from '../__tests__/support/readExport';

test('exports a zip with a CSV file for each table', async ({ app, page }) => {
  await app.openScenario({ scenario: 'demo', path: '/export' });
  const download = page.waitForEvent('download');

  await app.pressControl('Export and share');

  const files = readArchive(await readFile(await (await download).path()));
  expect(Object.keys(files)).toHaveLength(16);
  expect(files['health_samples.csv']).toMatch(/^2027-01-22,steps,.*,8000,count,/m);
});
