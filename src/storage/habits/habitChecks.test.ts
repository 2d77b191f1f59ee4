import fc from 'fast-check';

import { getTrailingRange, listDates } from '@/domain/dates';
import { calculateHabitStreak } from '@/domain/habits';
import { ALL_WEEKDAYS } from '@/domain/habitSchedules';
import { habitChecks } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { listHabitStatuses, saveHabitCheck } from './habitChecks';
import { addHabit } from './habits';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';

function addCheckedHabit(store: Store, doneDates: string[], weekdays = ALL_WEEKDAYS) {
  const habit = addHabit(store, { title: 'Stretch', weekdays }, '2020-01-01');
  doneDates.forEach((date) => saveHabitCheck(store, habit.id, date, true));
  return habit;
}

const listTrailingDates = (dayCount: number) => listDates(getTrailingRange(TODAY, dayCount));

it('keeps one row for a date that is checked, unchecked and checked again', async () => {
  const { store } = await createTestStore();
  const { id } = addCheckedHabit(store, [TODAY]);

  saveHabitCheck(store, id, TODAY, false);
  saveHabitCheck(store, id, TODAY, true);

  expect(store.database.select().from(habitChecks).all()).toMatchObject([{ done: true }]);
});

it('treats an unchecked row as a miss', async () => {
  const { store } = await createTestStore();
  const { id } = addCheckedHabit(store, listTrailingDates(5));

  saveHabitCheck(store, id, '2027-01-20', false);

  expect(listHabitStatuses(store, TODAY)).toMatchObject([{ isDone: true, streak: 2 }]);
});

it.each([15, 16, 17, 64, 65, 400])('counts a streak of %i days', async (dayCount) => {
  const { store } = await createTestStore();
  addCheckedHabit(store, listTrailingDates(dayCount));

  expect(listHabitStatuses(store, TODAY)).toMatchObject([{ streak: dayCount }]);
});

it('stops reading a long history after the first miss', async () => {
  const { store } = await createTestStore();
  addCheckedHabit(
    store,
    listTrailingDates(400).filter((date) => date !== '2027-01-19'),
  );

  const [status] = listHabitStatuses(store, TODAY);

  expect(status?.recentDoneDates).toHaveLength(16);
});

it('reports the streak as it was on a past date', async () => {
  const { store } = await createTestStore();
  addCheckedHabit(store, listTrailingDates(5));

  expect(listHabitStatuses(store, '2027-01-20')).toMatchObject([{ streak: 3 }]);
});

it('finds the same streak as a calculation over the whole history', async () => {
  const dates = listTrailingDates(90);
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
      fc.subarray(dates, { maxLength: 4 }),
      async (weekdays, missedDates) => {
        const { store } = await createTestStore();
        const doneDates = new Set(dates.filter((date) => !missedDates.includes(date)));
        const { schedules } = addCheckedHabit(store, [...doneDates], weekdays);
        const expectedStreak = calculateHabitStreak({ schedules, doneDates, today: TODAY });

        expect(listHabitStatuses(store, TODAY)).toMatchObject([{ streak: expectedStreak }]);
      },
    ),
    { numRuns: 20 },
  );
});
