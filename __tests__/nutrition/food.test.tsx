import { screen } from '@testing-library/react-native';

import { DEFAULT_TARGETS } from '@/domain/targets';
import { addFoodEntry, listFoodEntries } from '@/storage/nutrition/foodEntries';
import { listRankedFoods } from '@/storage/nutrition/foods';
import { saveTargets } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';

import { TODAY } from '../support/dates';
import { addTestFood } from '../support/foods';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const YESTERDAY = '2027-01-21';

const logBread = (store: Store, date: string, amountG = 90) =>
  addFoodEntry(store, addTestFood(store), { date, meal: 'dinner', amountG });
const logBreadToday = (store: Store) => logBread(store, TODAY);
const logBreadYesterday = (store: Store) => logBread(store, YESTERDAY);

describe('from Today', () => {
  it('logs the last amount of a frequent food in two taps', async () => {
    const { store } = await renderApp({ arrange: logBreadYesterday });

    await pressControl('Add food');
    await pressControl('Add 90 g of Rye bread');

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ meal: 'lunch', kcal: 225 }]);
  });

  it('shows 30 days of calories in two taps', async () => {
    await renderApp({
      arrange: (store) => [logBread(store, '2027-01-05', 800), logBread(store, YESTERDAY, 720)],
    });

    await pressControl(/^Calories:/);
    await pressControl('30 days of calories');

    const name = 'Calories, 24 Dec – 22 Jan. Daily average 1,900 kcal, highest 2,000 kcal.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('measures a past day against the target that it had', async () => {
    await renderApp({
      arrange: (store) => {
        logBread(store, YESTERDAY, 800);
        saveTargets(store, TODAY, { ...DEFAULT_TARGETS, kcalTarget: 1600 });
      },
    });

    await pressControl('Previous day');

    expect(screen.getByLabelText('Calories: 2,000 of 2,000 kcal, 100%')).toBeOnTheScreen();
  });
});

describe('Add food', () => {
  const path = '/add-food';

  it("prefills a new food's name with the search", async () => {
    await renderApp({ path, arrange: logBreadYesterday });
    await typeText('Search your foods', ' Pizza ');

    await pressControl('Enter it as a new food');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pizza');
  });

  it('keeps the rows in their order while foods are logged', async () => {
    await renderApp({
      path,
      arrange: (store) => [logBreadYesterday(store), addTestFood(store, { name: 'Skyr' })],
    });

    await pressControl('Add 100 g of Skyr');
    await pressControl('Add 100 g of Skyr');

    expect(screen.getAllByLabelText(/^Add \d+ g/)[0]).toHaveAccessibleName('Add 90 g of Rye bread');
  });

  it.each([
    { time: '2027-01-22T22:10:00', expectedMeal: 'Dinner' },
    { time: '2027-01-23T07:00:00', expectedMeal: 'Breakfast' },
  ])(
    'opened at 21:50, selects $expectedMeal on resuming at $time',
    async ({ time, expectedMeal }) => {
      const { services } = await renderApp({ path, now: '2027-01-22T21:50:00' });
      await runAndFlush(() => services.clock.setTime(Date.parse(time)));

      await runAndFlush(() => services.appState.setStatus('active'));

      expect(screen.getByRole('radio', { name: expectedMeal })).toBeChecked();
    },
  );

  it('previews the typed amount', async () => {
    await renderApp({ path, arrange: logBreadYesterday });
    await pressControl(/^Rye bread/);

    await typeText('Amount', '200');

    expect(screen.getByText('500 kcal')).toBeOnTheScreen();
    expect(screen.getByText('17 g protein')).toBeOnTheScreen();
  });

  it('logs the corrected values of a food that was just edited', async () => {
    const { store } = await renderApp({ path, arrange: logBreadYesterday });
    await pressControl(/^Rye bread/);
    await pressControl('Edit food');
    await typeText('Calories per 100 g', '300');
    await pressControl('Save');

    await pressControl('Add to lunch');

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ kcal: 270 }]);
  });

  it('deletes a food and keeps its entries', async () => {
    const { store } = await renderApp({ path, arrange: logBreadYesterday });
    await pressControl(/^Rye bread/);
    await pressControl('Edit food');

    await pressControl('Delete');
    await pressControl('Delete food');

    expect(screen.getByText('No foods yet')).toBeOnTheScreen();
    expect(listFoodEntries(store, YESTERDAY)).toHaveLength(1);
  });

  it('names the limit and saves no food for 5001 g', async () => {
    const { store } = await renderApp({ path });
    await pressControl('New food');
    await typeText('Name', 'Pizza');
    await typeText('Calories per 100 g', '260');
    await typeText('Protein per 100 g', '11');
    await typeText('Amount', '5001');

    await pressControl('Add to lunch');

    expect(screen.getByRole('alert', { name: 'Enter up to 5,000 g' })).toBeOnTheScreen();
    expect(listRankedFoods(store)).toEqual([]);
  });
});

describe('Nutrition', () => {
  const path = '/nutrition';

  it('preselects the meal of the card', async () => {
    await renderApp({ path });

    await pressControl('Add to breakfast');

    expect(screen.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  });

  it('logs on the past day that is shown', async () => {
    const { store } = await renderApp({ path, arrange: logBreadToday });
    await pressControl('Previous day');

    await pressControl('Add to breakfast');
    await pressControl('Add 90 g of Rye bread');

    expect(listFoodEntries(store, YESTERDAY)).toHaveLength(1);
  });

  it("changes an entry's amount and meal", async () => {
    const { store } = await renderApp({ path, arrange: logBreadToday });
    await pressControl(/^Rye bread/);

    await pressControl('Increase');
    await pressControl('Snack', 'radio');
    await pressControl('Save');

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ meal: 'snack', amountG: 100 }]);
  });

  it('counts the entry being edited once in the preview', async () => {
    await renderApp({ path, arrange: logBreadToday });
    await pressControl(/^Rye bread/);

    await typeText('Amount', '200');

    expect(screen.getByText('1,500 left after')).toBeOnTheScreen();
  });

  it('undoes a delete in one tap', async () => {
    const { store } = await renderApp({ path, arrange: logBreadToday });
    await pressControl(/^Rye bread/);
    await pressControl('Delete');

    await pressControl('Undo');

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ meal: 'dinner', kcal: 225 }]);
  });

  it("copies yesterday's meal once", async () => {
    const { store } = await renderApp({ path, arrange: logBreadYesterday });

    await pressControl('Copy from yesterday: Dinner');

    expect(listFoodEntries(store, TODAY)).toMatchObject([{ meal: 'dinner', kcal: 225 }]);
    expect(screen.queryByLabelText(/^Copy from/)).toBeNull();
  });

  it('undoes every entry of a copied meal', async () => {
    const { store } = await renderApp({
      path,
      arrange: (store) => [logBreadYesterday(store), logBreadYesterday(store)],
    });
    await pressControl('Copy from yesterday: Dinner');

    await pressControl('Undo');

    expect(listFoodEntries(store, TODAY)).toEqual([]);
  });
});

it('opens a day from the list of a metric', async () => {
  await renderApp({ path: '/metrics/protein', arrange: logBreadYesterday });

  await pressControl('Yesterday, 8 g');

  expect(screen.getByLabelText('Rye bread, 90 g · 7.7 g protein, 225 kcal')).toBeOnTheScreen();
});
