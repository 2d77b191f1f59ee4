import fc from 'fast-check';

import { updateRow } from '@/storage/rows';
import { planItems, syncQueue } from '@/storage/schema';

import { addPlanItem, listPlanItems, movePlanItem, updatePlanItem } from './planItems';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';
import { listQueueRows } from '../../../__tests__/support/syncedRows';

const TOMORROW = '2027-01-23';

async function createPlan() {
  const { store } = await createTestStore();
  const addItem = (title: string, startTime: string | null = null, date = TODAY) =>
    addPlanItem(store, { date, title, startTime, durationMin: null });
  return {
    store,
    addItem,
    run: addItem('Run', '07:00'),
    dentist: addItem('Dentist', '14:30'),
    books: addItem('Books'),
    listTitles: (date = TODAY) => listPlanItems(store, date).map((item) => item.title),
  };
}

it.each([
  ['12:00', ['Run', 'Lunch', 'Dentist', 'Books']],
  ['15:00', ['Run', 'Dentist', 'Lunch', 'Books']],
  [null, ['Run', 'Dentist', 'Books', 'Lunch']],
])('inserts a new item with the time %s in time order', async (startTime, expectedTitles) => {
  const { addItem, listTitles } = await createPlan();

  addItem('Lunch', startTime);

  expect(listTitles()).toEqual(expectedTitles);
});

it.each([
  ['06:00', ['Dentist', 'Run', 'Books']],
  ['16:00', ['Run', 'Dentist', 'Books']],
])('moves an item only as far as its new time %s requires', async (startTime, expectedTitles) => {
  const { store, dentist, listTitles } = await createPlan();

  updatePlanItem(store, dentist.id, { ...dentist, startTime });

  expect(listTitles()).toEqual(expectedTitles);
});

it('keeps a dragged position when the title is edited', async () => {
  const { store, run, listTitles } = await createPlan();
  movePlanItem(store, run.id, 2);

  updatePlanItem(store, run.id, { date: TODAY, title: 'Jog', startTime: '07:00', durationMin: 30 });

  expect(listTitles()).toEqual(['Dentist', 'Books', 'Jog']);
});

it('sorts an item by time into the date that it moves to', async () => {
  const { store, dentist, addItem, listTitles } = await createPlan();
  addItem('Cinema', '20:00', TOMORROW);

  updatePlanItem(store, dentist.id, { ...dentist, date: TOMORROW });

  expect(listTitles(TOMORROW)).toEqual(['Dentist', 'Cinema']);
});

it('queues only the moved item for sync', async () => {
  const { store, books } = await createPlan();
  store.database.delete(syncQueue).run();

  movePlanItem(store, books.id, 1);

  expect(listQueueRows(store)).toMatchObject([{ rowId: books.id }]);
});

it('moves an item between two items with the same sortIndex', async () => {
  const { store, run, dentist, books, listTitles } = await createPlan();
  updateRow(store, planItems, dentist.id, { sortIndex: run.sortIndex });

  movePlanItem(store, books.id, 1);

  expect(listTitles()[1]).toBe('Books');
});

it('matches an array after any sequence of moves', async () => {
  const { store, listTitles } = await createPlan();
  const indexArbitrary = fc.integer({ min: 0, max: 2 });

  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
      const { id, title } = listPlanItems(store, TODAY)[fromIndex]!;
      const expectedTitles = listTitles().toSpliced(fromIndex, 1).toSpliced(toIndex, 0, title);

      movePlanItem(store, id, toIndex);

      expect(listTitles()).toEqual(expectedTitles);
    }),
  );
});
