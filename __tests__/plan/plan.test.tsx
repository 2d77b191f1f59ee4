import { fireEvent, screen } from '@testing-library/react-native';

import { addPlanItem, listPlanItems } from '@/storage/plan/planItems';
import type { Store } from '@/storage/store';

import { TODAY } from '../support/dates';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

function addItems(store: Store) {
  addPlanItem(store, { date: TODAY, title: 'Dentist', startTime: '14:30', durationMin: 45 });
  addPlanItem(store, { date: TODAY, title: 'Books', startTime: null, durationMin: null });
}

const listTitles = (store: Store, date = TODAY) =>
  listPlanItems(store, date).map((item) => item.title);

it('adds a timed item to an empty plan', async () => {
  await renderApp();
  await pressControl('Add to plan');
  await typeText('Title', 'Dentist');
  await pressControl('Start, Any time');
  await pressControl('Done');
  await pressControl('30 min', 'radio');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Dentist, 15:00 – 15:30, Up next' })).toBeOnTheScreen();
});

it('asks for a title', async () => {
  await renderApp();
  await pressControl('Add to plan');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
});

it('completes an item with one tap', async () => {
  await renderApp({ arrange: addItems });

  await pressControl('Books', 'checkbox');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('marks an item as current when its time comes', async () => {
  const { services } = await renderApp({ arrange: addItems });

  await runAndFlush(() => services.clock.setTime(Date.parse('2027-01-22T14:30:00')));

  expect(screen.getByRole('button', { name: 'Dentist, 14:30 – 15:15, Now' })).toBeOnTheScreen();
});

it('removes the duration with the start time', async () => {
  const { store } = await renderApp({ arrange: addItems });
  await pressControl(/^Dentist/);

  await pressControl('Remove Start');
  await pressControl('Save');

  expect(listPlanItems(store, TODAY)[0]).toMatchObject({ startTime: null, durationMin: null });
});

it('moves an item to tomorrow', async () => {
  const { store } = await renderApp({ arrange: addItems });
  await pressControl('Books');

  await pressControl('Tomorrow', 'radio');
  await pressControl('Save');

  expect(listTitles(store, '2027-01-23')).toEqual(['Books']);
});

it('restores a deleted item at its position with Undo', async () => {
  const { store } = await renderApp({ arrange: addItems });
  await pressControl(/^Dentist/);
  await pressControl('Delete');

  await pressControl('Undo');

  expect(listTitles(store)).toEqual(['Dentist', 'Books']);
});

it('reorders with the arrow buttons', async () => {
  const { store } = await renderApp({ arrange: addItems });
  await pressControl('Reorder plan');

  await pressControl('Move down: Dentist');

  expect(listTitles(store)).toEqual(['Books', 'Dentist']);
});

it('reorders with an accessibility action', async () => {
  const { store } = await renderApp({ arrange: addItems });
  const row = screen.getByRole('button', { name: 'Books' });

  await runAndFlush(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );

  expect(listTitles(store)).toEqual(['Books', 'Dentist']);
});

it('offers the last item no action to move down', async () => {
  await renderApp({ arrange: addItems });

  expect(screen.getByRole('button', { name: 'Books' })).toHaveProp('accessibilityActions', [
    { name: 'moveUp', label: 'Move up' },
  ]);
});
