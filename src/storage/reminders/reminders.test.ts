import { ALL_WEEKDAYS } from '@/domain/habitSchedules';
import { DEFAULT_REMINDER_PREFERENCES, type ReminderPreferences } from '@/domain/reminders';
import { saveHabitCheck } from '@/storage/habits/habitChecks';
import { addHabit, setHabitArchived } from '@/storage/habits/habits';
import { addPlanItem } from '@/storage/plan/planItems';

import { listReminders, reminderPreferences } from './reminders';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';

const DENTIST = { date: TODAY, title: 'Dentist', startTime: '14:30', durationMin: 45 };
const STRETCHING = { title: 'Stretch', weekdays: ALL_WEEKDAYS };

async function createStoreWith(preferences: Partial<ReminderPreferences>) {
  const { store } = await createTestStore();
  reminderPreferences.setValue(store, { ...DEFAULT_REMINDER_PREFERENCES, ...preferences });
  return store;
}

it('lists no reminders by default', async () => {
  const { store } = await createTestStore();
  addPlanItem(store, DENTIST);
  addHabit(store, STRETCHING, TODAY);

  expect(listReminders(store)).toEqual([]);
});

it('lists no reminder for an untimed plan item', async () => {
  const store = await createStoreWith({ isPlanEnabled: true });
  addPlanItem(store, { ...DENTIST, startTime: null, durationMin: null });

  expect(listReminders(store)).toEqual([]);
});

it('subtracts the lead time from the start', async () => {
  const store = await createStoreWith({ isPlanEnabled: true, planLeadMin: 15 });
  addPlanItem(store, DENTIST);

  expect(listReminders(store)).toMatchObject([{ time: Date.parse('2027-01-22T14:15:00+01:00') }]);
});

it('uses the local time of a date in daylight saving time', async () => {
  const store = await createStoreWith({ isPlanEnabled: true });
  addPlanItem(store, { ...DENTIST, date: '2027-03-28' });

  expect(listReminders(store)).toMatchObject([{ time: Date.parse('2027-03-28T14:30:00+02:00') }]);
});

it('lists one habit reminder for each due date of the next two weeks', async () => {
  const store = await createStoreWith({ isHabitsEnabled: true });
  addHabit(store, { title: 'Read', weekdays: [5] }, TODAY);
  addHabit(store, { title: 'Swim', weekdays: [5] }, TODAY);

  expect(listReminders(store)).toMatchObject([
    { time: Date.parse('2027-01-22T20:00:00+01:00'), habitTitles: ['Read', 'Swim'] },
    { time: Date.parse('2027-01-29T20:00:00+01:00'), habitTitles: ['Read', 'Swim'] },
  ]);
});

it('starts the habit reminders tomorrow once every habit is checked', async () => {
  const store = await createStoreWith({ isHabitsEnabled: true });
  const { id } = addHabit(store, STRETCHING, TODAY);

  saveHabitCheck(store, id, TODAY, true);

  expect(listReminders(store)[0]?.id).toBe('habits/2027-01-23');
});

it('lists no reminder for an archived habit', async () => {
  const store = await createStoreWith({ isHabitsEnabled: true });
  const { id } = addHabit(store, STRETCHING, TODAY);

  setHabitArchived(store, id, true);

  expect(listReminders(store)).toEqual([]);
});
