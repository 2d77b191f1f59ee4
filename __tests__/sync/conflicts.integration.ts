import { saveHabitCheck } from '@/storage/habits/habitChecks';
import { addHabit } from '@/storage/habits/habits';
import { deleteRow } from '@/storage/rows';
import { habitChecks, planItems } from '@/storage/schema';

import { createPhonePair, createSignedInPhone, syncInOrder } from '../support/server/phones';
import { addItem, listQueueRows, listTitles, renameItem } from '../support/syncedRows';

async function createPairWithItem() {
  const pair = await createPhonePair('2027-01-22T09:00:00');
  const id = addItem(pair.phoneA.store, 'Dentist');
  await syncInOrder(pair.phoneA, pair.phoneB);
  return { ...pair, id };
}

it('keeps the later of two offline edits, although it is pushed first', async () => {
  const { phoneA, phoneB, id } = await createPairWithItem();
  phoneA.setTime('2027-01-22T10:05:00');
  renameItem(phoneA.store, id, 'Later');
  phoneB.setTime('2027-01-22T10:00:00');
  renameItem(phoneB.store, id, 'Earlier');

  await syncInOrder(phoneA, phoneB, phoneA);

  expect([listTitles(phoneA.store), listTitles(phoneB.store)]).toEqual([['Later'], ['Later']]);
});

it('lets an edit beat the version it saw from a clock that is an hour fast', async () => {
  const { phoneA, phoneB, id } = await createPairWithItem();
  phoneA.setTime('2027-01-22T10:00:00');
  renameItem(phoneA.store, id, 'X');
  await syncInOrder(phoneA, phoneB);

  renameItem(phoneB.store, id, 'Y');
  await syncInOrder(phoneB, phoneA);

  expect([listTitles(phoneA.store), listTitles(phoneB.store)]).toEqual([['Y'], ['Y']]);
});

it('delivers a row stamped yesterday that is pushed after the last pull', async () => {
  const { phoneA, phoneB } = await createPairWithItem();
  phoneA.setTime('2027-01-21T09:00:00');
  addItem(phoneA.store, 'Yesterday');

  await syncInOrder(phoneA, phoneB);

  expect(listTitles(phoneB.store)).toEqual(['Dentist', 'Yesterday']);
});

it.each(['delete', 'edit'])(
  'lets a delete beat a later edit when the %s syncs first',
  async (firstChange) => {
    const { account, phoneA, phoneB, id } = await createPairWithItem();
    phoneA.setTime('2027-01-22T10:00:00');
    deleteRow(phoneA.store, planItems, id);
    phoneB.setTime('2027-01-22T10:05:00');
    renameItem(phoneB.store, id, 'Edited');

    const [firstPhone, secondPhone] =
      firstChange === 'delete' ? [phoneA, phoneB] : [phoneB, phoneA];
    await syncInOrder(firstPhone, secondPhone, firstPhone);
    const newPhone = await createSignedInPhone(account);

    expect([phoneA, phoneB, newPhone].map(({ store }) => listTitles(store))).toEqual([[], [], []]);
  },
);

it('ends checked after a habit is checked, unchecked and checked again', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  const habit = addHabit(phoneA.store, { title: 'Stretch', weekdays: [5] }, '2027-01-22');

  for (const [phone, isDone] of [
    [phoneA, true],
    [phoneB, false],
    [phoneA, true],
  ] as const) {
    saveHabitCheck(phone.store, habit.id, '2027-01-22', isDone);
    await syncInOrder(phone, phoneA, phoneB);
  }

  const actual = [phoneA, phoneB].map(({ store }) =>
    store.database.select().from(habitChecks).all(),
  );
  expect(actual).toMatchObject([[{ done: true }], [{ done: true }]]);
});

it('also sends an edit that is made while its row is being pushed', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  const id = addItem(phoneA.store, 'Draft');
  phoneA.onNextRequest('/sync/push', () => renameItem(phoneA.store, id, 'Final'));

  await syncInOrder(phoneA, phoneB);

  expect(listTitles(phoneB.store)).toEqual(['Final']);
});

it('takes the newer row that another phone pushes between its pull and its push', async () => {
  const { phoneA, phoneB, id } = await createPairWithItem();
  renameItem(phoneA.store, id, 'Earlier');
  phoneB.setTime('2027-01-22T10:00:00');
  renameItem(phoneB.store, id, 'Later');
  phoneA.onNextRequest('/sync/push', phoneB.runSync);

  await phoneA.runSync();

  expect(listTitles(phoneA.store)).toEqual(['Later']);
  expect(listQueueRows(phoneA.store)).toEqual([]);
});
