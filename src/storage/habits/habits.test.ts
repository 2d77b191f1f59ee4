import { habitChecks, tombstones } from '@/storage/schema';

import { deriveHabitCheckId, listDoneDates, saveHabitCheck } from './habitChecks';
import {
  addHabit,
  deleteHabitWithChecks,
  findHabit,
  listHabits,
  setHabitArchived,
  updateHabit,
} from './habits';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';
import { listQueueRows } from '../../../__tests__/support/syncedRows';

const READING = { title: 'Read', weekdays: [1, 3, 5] };

it('lists habits in the order of their first date', async () => {
  const { store } = await createTestStore();
  addHabit(store, { ...READING, title: 'Cycle' }, TODAY);
  addHabit(store, { ...READING, title: 'Stretch' }, '2027-01-01');

  const titles = listHabits(store, 'active').map((habit) => habit.title);

  expect(titles).toEqual(['Stretch', 'Cycle']);
});

it('lists an archived habit only in the archive', async () => {
  const { store } = await createTestStore();
  const { id } = addHabit(store, READING, TODAY);

  setHabitArchived(store, id, true);

  expect(listHabits(store, 'active')).toEqual([]);
  expect(listHabits(store, 'archived')).toMatchObject([{ title: 'Read' }]);
});

it('applies changed weekdays from today', async () => {
  const { store } = await createTestStore();
  const { id } = addHabit(store, READING, '2027-01-01');

  updateHabit(store, id, { title: 'Read', weekdays: [6, 7] }, TODAY);

  expect(findHabit(store, id)?.schedules).toEqual([
    { effectiveDate: '2027-01-01', weekdays: [1, 3, 5] },
    { effectiveDate: '2027-01-22', weekdays: [6, 7] },
  ]);
});

describe('deleteHabitWithChecks', () => {
  async function createCheckedHabit() {
    const { store } = await createTestStore('2027-01-22T13:00:00Z');
    const { id } = addHabit(store, READING, TODAY);
    saveHabitCheck(store, id, TODAY, true);
    return { store, id, checkId: deriveHabitCheckId(id, TODAY) };
  }

  it('removes the habit and its checks', async () => {
    const { store, id } = await createCheckedHabit();

    deleteHabitWithChecks(store, id);

    expect(findHabit(store, id)).toBeNull();
    expect(store.database.select().from(habitChecks).all()).toEqual([]);
  });

  it('keeps the checks of other habits', async () => {
    const { store, id } = await createCheckedHabit();
    const otherHabit = addHabit(store, READING, TODAY);
    saveHabitCheck(store, otherHabit.id, TODAY, true);

    deleteHabitWithChecks(store, id);

    expect(listDoneDates(store, otherHabit.id, TODAY)).toEqual(['2027-01-22']);
  });

  it('replaces the queued upsert of each check with a newer delete', async () => {
    const { store, id, checkId } = await createCheckedHabit();

    deleteHabitWithChecks(store, id);

    expect(listQueueRows(store)).toContainEqual({
      tableName: 'habit_checks',
      rowId: checkId,
      op: 'delete',
      updatedAt: 1_800_622_800_001,
      attempts: 0,
      rejection: null,
    });
  });

  it('leaves a tombstone for each check', async () => {
    const { store, id, checkId } = await createCheckedHabit();

    deleteHabitWithChecks(store, id);

    expect(store.database.select().from(tombstones).all()).toContainEqual({
      tableName: 'habit_checks',
      rowId: checkId,
      updatedAt: 1_800_622_800_001,
    });
  });
});
