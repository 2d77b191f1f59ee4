import { screen } from '@testing-library/react-native';

import { saveHabitCheck } from '@/storage/habits/habitChecks';
import { addHabit, listHabits } from '@/storage/habits/habits';
import type { Store } from '@/storage/store';

import { pressControl, renderApp, typeText } from '../support/renderApp';

/** Today is Friday, 22 January, and Monday, 18 January is missed. */
function addReadingHabit(store: Store) {
  const { id } = addHabit(store, { title: 'Read', weekdays: [1, 3, 5] }, '2027-01-11');
  for (const date of ['2027-01-11', '2027-01-13', '2027-01-15', '2027-01-20']) {
    saveHabitCheck(store, id, date, true);
  }
}

async function renderHabitScreen() {
  const app = await renderApp({ arrange: addReadingHabit });
  await pressControl('Read, streak 1');
  return app;
}

it('checks a due habit with one tap on Today', async () => {
  await renderApp({ arrange: addReadingHabit });

  await pressControl('Read', 'checkbox');

  expect(screen.getByRole('button', { name: 'Read, streak 2' })).toBeOnTheScreen();
});

it('omits a habit that is not due from Today', async () => {
  await renderApp({ arrange: addReadingHabit, now: '2027-01-21T09:00:00' });

  expect(screen.getByText('None due on this day')).toBeOnTheScreen();
});

it('disables the check on a future date', async () => {
  await renderApp({ arrange: addReadingHabit, now: '2027-01-21T09:00:00' });

  await pressControl('Next day');

  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeDisabled();
});

it('asks for at least one weekday, and saves nothing', async () => {
  const { store } = await renderApp({ path: '/goals' });
  await pressControl('Add habit');
  await typeText('Title', 'Read');
  await pressControl('Weekends', 'radio');
  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  expect(listHabits(store, 'active')).toEqual([]);
});

it('summarises the completion chart for screen readers', async () => {
  await renderHabitScreen();

  expect(screen.getByLabelText('Completion by month, January 2027 80%')).toBeOnTheScreen();
});

it('shows the best streak and the days done', async () => {
  await renderHabitScreen();

  expect(screen.getByText('3 days')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5')).toBeOnTheScreen();
});

it('joins two streaks when the missed day is corrected in the calendar', async () => {
  await renderHabitScreen();

  await pressControl(/18 January/, 'checkbox');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Read, streak 5' })).toBeOnTheScreen();
});

it('offers no future month for the calendar', async () => {
  await renderHabitScreen();

  await pressControl('January 2027, Choose date');

  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
});

it('keeps the streak when the habit becomes daily', async () => {
  await renderHabitScreen();
  await pressControl('More');
  await pressControl('Edit');

  await pressControl('Every day', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Every day')).toBeOnTheScreen();
  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

it('returns an archived habit to Today with Undo', async () => {
  await renderHabitScreen();
  await pressControl('More');
  await pressControl('Move to archive');

  await pressControl('Undo');

  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeOnTheScreen();
});

it('deletes a habit after confirmation', async () => {
  const { store } = await renderHabitScreen();
  await pressControl('More');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(listHabits(store, 'active')).toEqual([]);
});
