import { sql } from 'drizzle-orm';

import { createDatabase } from './createDatabase';

function createFakeConnection() {
  const executeSync = jest.fn().mockReturnValue({ changes: 0, lastInsertRowId: 0 });
  return { executeSync, prepareSync: jest.fn().mockReturnValue({ executeSync }) };
}

it('prepares one statement for each SQL text', () => {
  const connection = createFakeConnection();
  const database = createDatabase(connection);

  database.run(sql`delete from foods where id = ${'a'}`);
  database.run(sql`delete from goals where id = ${'b'}`);
  database.run(sql`delete from foods where id = ${'c'}`);

  expect(connection.prepareSync.mock.calls).toEqual([
    ['delete from foods where id = ?'],
    ['delete from goals where id = ?'],
  ]);
});

it('runs a reused statement with the values of each query', () => {
  const connection = createFakeConnection();
  const database = createDatabase(connection);

  database.run(sql`delete from foods where id = ${'a'}`);
  database.run(sql`delete from foods where id = ${'b'}`);

  expect(connection.executeSync.mock.calls).toEqual([[['a']], [['b']]]);
});
