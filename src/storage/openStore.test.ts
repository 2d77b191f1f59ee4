import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getMonthOverview } from './finance/totals';
import { getDayTotals } from './nutrition/totals';
import { openStore } from './openStore';
import { isOnboardingComplete } from './settings/profile';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { MAIN_DATABASE_FILE } from '../../dev/fakes/FakeDatabases';
import { createMemoryDevice } from '../../dev/fakes/FakeDevice';

async function openFixture(fileName: string) {
  const bytes = readFileSync(path.join(__dirname, 'fixtures', fileName));
  const files = new Map<string, Uint8Array>([[MAIN_DATABASE_FILE, bytes]]);
  return openStore(createFakeServices(await createMemoryDevice({ files })));
}

describe('the database of release 1.0.0', () => {
  const FILE_NAME = 'rundum-1.0.0.db';

  it('keeps every row', async () => {
    const expected = {
      budgets: 3,
      categories: 15,
      daily_targets: 1,
      device_state: 4,
      food_entries: 53,
      foods: 18,
      goal_entries: 24,
      goals: 2,
      habit_checks: 15,
      habits: 5,
      manual_health_samples: 1,
      plan_items: 25,
      profiles: 1,
      recurring_entries: 5,
      sync_queue: 19,
      tombstones: 1,
      transactions: 24,
      watch_receipts: 1,
      water_entries: 39,
    };

    const { database } = await openFixture(FILE_NAME);

    const rowCounts = Object.keys(expected).map((tableName) => [
      tableName,
      database.all(sql`select 1 from ${sql.identifier(tableName)}`).length,
    ]);
    expect(Object.fromEntries(rowCounts)).toEqual(expected);
  });

  it("keeps a day's nutrition totals", async () => {
    const store = await openFixture(FILE_NAME);

    expect(getDayTotals(store, '2027-01-22', 'ml')).toEqual({
      kcal: 1342.7,
      proteinG: 98,
      waterMl: 1750,
    });
  });

  it("keeps a month's finance totals", async () => {
    const store = await openFixture(FILE_NAME);

    expect(getMonthOverview(store, '2027-01', '2027-01-22')).toMatchObject({
      incomeCents: 285_000,
      expenseCents: 101_671,
    });
  });

  it('does not repeat onboarding', async () => {
    const store = await openFixture(FILE_NAME);

    expect(isOnboardingComplete.getValue(store)).toBe(true);
  });
});
