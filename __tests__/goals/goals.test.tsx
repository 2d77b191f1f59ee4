import { screen } from '@testing-library/react-native';

import { addGoalEntry } from '@/storage/goals/goalEntries';
import { addGoal, listGoals, setGoalArchived } from '@/storage/goals/goals';
import type { Store } from '@/storage/store';

import { SAVINGS_GOAL } from '../support/goals';
import { pressControl, renderApp, typeText } from '../support/renderApp';

function addSavingsGoal(store: Store, savedAmount = 3200) {
  const { id } = addGoal(store, SAVINGS_GOAL);
  addGoalEntry(store, id, { date: '2027-01-21', kind: 'delta', value: savedAmount });
  return id;
}

const renderGoalsTab = (arrange: (store: Store) => unknown = addSavingsGoal) =>
  renderApp({ path: '/goals', arrange: (store) => arrange(store) });

const getCard = (values: string) =>
  screen.getByRole('button', { name: `Emergency fund, ${values}` });

async function saveNewGoal(startValue: string, targetValue: string) {
  await pressControl('Add goal');
  await typeText('Title', ' Emergency fund ');
  await typeText('Start', startValue);
  await typeText('Target', targetValue);
  await typeText('Unit (optional)', '€');
  await pressControl('Save');
}

async function saveEntry(mode: string, amount: string) {
  await pressControl('Update Emergency fund');
  await pressControl(mode, 'radio');
  await typeText('Value', amount);
  await pressControl('Save');
}

async function chooseFromDetailMenu(label: string) {
  await pressControl(/^Emergency fund,/);
  await pressControl('More');
  await pressControl(label);
}

it('shows a new goal at 0%', async () => {
  await renderApp({ path: '/goals' });

  await saveNewGoal('0', '5,000');

  expect(getCard('€0 of €5,000, 0%')).toBeOnTheScreen();
});

it('reverts an update with Undo', async () => {
  await renderGoalsTab();
  await saveEntry('Add', '500');

  await pressControl('Undo');

  expect(getCard('€3,200 of €5,000, 64%')).toBeOnTheScreen();
});

it('explains that the target must differ from the start, and saves nothing', async () => {
  const { store } = await renderApp({ path: '/goals' });

  await saveNewGoal('80', '80.0');

  expect(screen.getByRole('alert')).toHaveTextContent('The target must differ from the start');
  expect(listGoals(store, 'active')).toEqual([]);
});

it.each([
  ['Add', '€3,500 of €5,000, 70%'],
  ['Subtract', '€2,900 of €5,000, 58%'],
  ['Set value', '€300 of €5,000, 6%'],
])('updates the card after "%s" with 300', async (mode, expectedValues) => {
  await renderGoalsTab();

  await saveEntry(mode, '300');

  expect(getCard(expectedValues)).toBeOnTheScreen();
});

it('keeps the typed value when saving fails', async () => {
  const { services } = await renderGoalsTab();
  services.databases.failure.setValue('write');

  await saveEntry('Add', '300');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('300');
});

it('celebrates the entry that reaches the target', async () => {
  await renderGoalsTab();

  await saveEntry('Add', '1800');

  expect(screen.getByText('Goal achieved')).toBeOnTheScreen();
});

it('does not celebrate a further entry of an achieved goal', async () => {
  await renderGoalsTab((store) => addSavingsGoal(store, 5000));

  await saveEntry('Add', '100');

  expect(screen.queryByText('Goal achieved')).toBeNull();
});

it('makes an achieved goal active again when its entry is corrected', async () => {
  await renderGoalsTab((store) => addSavingsGoal(store, 32_000));
  await pressControl(/^Emergency fund,/);

  await pressControl(/^Yesterday,/);
  await typeText('Value', '3200');
  await pressControl('Save');

  expect(screen.queryByText('Achieved')).toBeNull();
  expect(screen.getByText('€79.25 a week until 30 Jun')).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
  await renderGoalsTab();
  await pressControl(/^Emergency fund,/);
  await pressControl(/^Yesterday,/);
  await pressControl('Delete');

  await pressControl('Undo');

  expect(screen.getByText('+€3,200')).toBeOnTheScreen();
});

it('shows an edited target on the card', async () => {
  await renderGoalsTab();

  await chooseFromDetailMenu('Edit');
  await typeText('Target', '6400');
  await pressControl('Save');
  await pressControl('Back');

  expect(getCard('€3,200 of €6,400, 50%')).toBeOnTheScreen();
});

it('removes an archived goal from the tab', async () => {
  await renderGoalsTab();

  await chooseFromDetailMenu('Move to archive');

  expect(screen.getByText('No goals yet')).toBeOnTheScreen();
});

it('restores a goal with its entries from the archive', async () => {
  await renderGoalsTab((store) => setGoalArchived(store, addSavingsGoal(store), true));
  await pressControl('More');
  await pressControl(/^Archive,/);

  await pressControl('Restore Emergency fund');
  await pressControl('Back');

  expect(getCard('€3,200 of €5,000, 64%')).toBeOnTheScreen();
});

it.each([
  [0, 'Delete'],
  [1, 'Cancel'],
])(
  'leaves a goal count of %i after "%s" in the confirmation',
  async (expectedGoalCount, answer) => {
    const { store } = await renderGoalsTab();
    await chooseFromDetailMenu('Delete');

    await pressControl(answer);

    expect(listGoals(store, 'active')).toHaveLength(expectedGoalCount);
  },
);

it('shows the not-found screen for an unknown goal', async () => {
  await renderApp({ path: '/goals/unknown' });

  expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
});
