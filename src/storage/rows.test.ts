import { createRow, deleteRow, findRow, insertGeneratedRow, saveRow, updateRow } from './rows';
import { waterEntries } from './schema';
import type { Store } from './store';
import { createTestStore } from '../../__tests__/support/createTestStore';
import { listQueueRows } from '../../__tests__/support/syncedRows';

const FIELDS = { date: '2027-01-22', amountMl: 250, createdAt: 1, origin: 'phone' } as const;

it('queues a created row', async () => {
  const { store } = await createTestStore();

  const { id } = createRow(store, waterEntries, FIELDS);

  expect(listQueueRows(store)).toMatchObject([
    { tableName: 'water_entries', rowId: id, op: 'upsert' },
  ]);
});

it('keeps only the last change of a row in the queue', async () => {
  const { store } = await createTestStore();
  const { id } = createRow(store, waterEntries, FIELDS);

  deleteRow(store, waterEntries, id);

  expect(listQueueRows(store)).toMatchObject([{ rowId: id, op: 'delete' }]);
});

it('raises the version of an edit when the clock has gone back', async () => {
  const { store, setTime } = await createTestStore('2027-01-22T14:00:00Z');
  const { id } = createRow(store, waterEntries, FIELDS);
  setTime('2027-01-22T13:00:00Z');

  updateRow(store, waterEntries, id, { amountMl: 300 });

  expect(findRow(store, waterEntries, id)?.updatedAt).toBe(Date.parse('2027-01-22T14:00:00.001Z'));
});

it('keeps a deleted row deleted when it is saved again', async () => {
  const { store } = await createTestStore();
  const row = createRow(store, waterEntries, FIELDS);
  deleteRow(store, waterEntries, row.id);

  saveRow(store, waterEntries, row);

  expect(findRow(store, waterEntries, row.id)).toBeUndefined();
});

it('never replaces an edited row with a generated one', async () => {
  const { store } = await createTestStore();
  const row = createRow(store, waterEntries, FIELDS);

  insertGeneratedRow(store, waterEntries, { ...row, amountMl: 999 });

  expect(findRow(store, waterEntries, row.id)?.amountMl).toBe(250);
});

describe('a failed transaction', () => {
  function runFailingTransaction(store: Store) {
    const write = () => {
      createRow(store, waterEntries, FIELDS);
      throw new Error('disk is full');
    };
    expect(() => store.runTransaction(write)).toThrow('disk is full');
  }

  it('stores neither the row nor its queue entry', async () => {
    const { store } = await createTestStore();

    runFailingTransaction(store);

    expect([...store.database.select().from(waterEntries).all(), ...listQueueRows(store)]).toEqual(
      [],
    );
  });

  it('notifies no listener', async () => {
    const { store } = await createTestStore();
    const listener = jest.fn();
    store.subscribe(listener);

    runFailingTransaction(store);

    expect(listener).not.toHaveBeenCalled();
  });
});
