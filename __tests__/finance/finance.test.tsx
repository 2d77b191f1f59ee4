import { screen } from '@testing-library/react-native';

import { saveBudget } from '@/storage/finance/budgets';
import { listCategories } from '@/storage/finance/categories';
import type { Store } from '@/storage/store';

import { changeProfile } from '../support/changeProfile';
import {
  addExpense,
  addIncome,
  addRent,
  FOOD_ID,
  listAllTransactions,
  TRAVEL_ID,
} from '../support/finance';
import { pickDate, pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const listDates = (store: Store) => listAllTransactions(store).map(({ date }) => date);
const addFoodBudget = (store: Store, limitCents = 30_000) =>
  saveBudget(store, { categoryId: FOOD_ID, limitCents, scope: 'everyMonth' }, '2027-01');

async function saveTransaction(amount: string) {
  await pressControl('Add transaction');
  await typeText('Amount', amount);
  await pressControl('Save');
}

describe('month overview', () => {
  it('shows a balance of zero without a sign', async () => {
    await renderApp({
      path: '/finance',
      arrange: (store) => {
        addIncome(store, { amountCents: 30 });
        addExpense(store, { amountCents: 10 });
        addExpense(store, { amountCents: 20 });
      },
    });

    expect(screen.getByLabelText('Balance: €0.00')).toBeOnTheScreen();
  });

  it('opens the month’s transactions of a category from its share', async () => {
    await renderApp({
      path: '/finance',
      arrange: (store) => {
        addExpense(store, { amountCents: 3000 });
        addExpense(store, { date: '2026-12-01' });
        addExpense(store, { categoryId: TRAVEL_ID });
      },
    });

    await pressControl('Food, 75%, €30.00');

    expect(screen.getByText('1 transaction')).toBeOnTheScreen();
  });

  it('adds a transaction to the month that is shown', async () => {
    const { store } = await renderApp({ path: '/finance' });
    await pressControl('Previous month');

    await saveTransaction('5');

    expect(listDates(store)).toEqual(['2026-12-31']);
  });

  it('opens on the current month from Today after another month was shown', async () => {
    await renderApp({ path: '/finance' });
    await pressControl('Previous month');
    await pressControl('Today', 'tab');

    await pressControl('Spent today: €0.00');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('shows and counts a transaction whose category has not been synced yet', async () => {
    await renderApp({
      path: '/finance',
      arrange: (store) => addExpense(store, { categoryId: store.createId() }),
    });

    expect(getButton('Unknown category, Today, −€10.00')).toBeOnTheScreen();
    expect(getButton('Unknown category, 100%, €10.00')).toBeOnTheScreen();
  });
});

describe('transaction sheet', () => {
  it('names the limit and keeps what was typed', async () => {
    await renderApp({ path: '/finance' });

    await saveTransaction('10000001');

    expect(screen.getByRole('alert', { name: 'Enter up to 10,000,000' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10000001');
  });

  it('switches to an income category with the kind', async () => {
    await renderApp({ path: '/finance' });
    await pressControl('Add transaction');
    await typeText('Amount', '2850');

    await pressControl('Income', 'radio');
    await pressControl('Save');

    expect(getButton('Salary, Today, +€2,850.00')).toBeOnTheScreen();
  });

  it('shows yen without decimals in the list and the budget', async () => {
    await renderApp({
      path: '/finance',
      device: { locale: { languageCodes: ['en'], regionCode: 'JP', currencyCode: 'JPY' } },
      arrange: (store) => {
        changeProfile(store, { currency: 'JPY' });
        addFoodBudget(store, 1_000_500);
      },
    });

    await saveTransaction('1500');

    expect(getButton('Food, Today, −¥1,500')).toBeOnTheScreen();
    expect(getButton('Food, 15%, ¥1,500 of ¥10,005, ¥8,505 left, ¥850 a day')).toBeOnTheScreen();
  });

  it('edits a transaction', async () => {
    const { store } = await renderApp({
      path: '/finance/transactions',
      arrange: (store) => addExpense(store),
    });
    await pressControl('Food, −€10.00');

    await typeText('Note', ' Market ');
    await pressControl('Save');

    expect(listAllTransactions(store)).toMatchObject([{ amountCents: 1000, note: 'Market' }]);
  });

  it('restores a deleted transaction with Undo', async () => {
    await renderApp({ path: '/finance/transactions', arrange: (store) => addExpense(store) });
    await pressControl('Food, −€10.00');
    await pressControl('Delete');
    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getButton('Food, −€10.00')).toBeOnTheScreen();
  });

  it('says how many transactions a start in the past creates', async () => {
    const { store } = await renderApp();
    await pressControl('Add expense');
    await typeText('Amount', '15');
    await pickDate('2027-01-04');
    await pressControl('Repeat, Never');
    await pressControl('Weekly');

    await pressControl('Create 3 transactions');

    expect(listDates(store)).toEqual(['2027-01-04', '2027-01-11', '2027-01-18']);
  });
});

describe('budgets', () => {
  it('shows one cent over the limit on Today', async () => {
    await renderApp({
      arrange: (store) => {
        addFoodBudget(store);
        addExpense(store, { amountCents: 30_001 });
      },
    });

    expect(getButton('Food, 100%, €300.01 of €300.00, €0.01 over')).toBeOnTheScreen();
  });

  it('says which budget a new one replaces', async () => {
    await renderApp({ path: '/finance', arrange: (store) => addFoodBudget(store) });
    await pressControl('Add budget');

    await pressControl('Food', 'radio');

    expect(screen.getByText('This replaces the category’s budget of €300.00.')).toBeOnTheScreen();
  });

  it('restores a deleted budget with Undo', async () => {
    await renderApp({ path: '/finance', arrange: (store) => addFoodBudget(store) });
    await pressControl(/^Food, 0%/);
    await pressControl('Delete');
    expect(screen.getByText('Set a monthly limit for a category')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getButton(/^Food, 0%, €0.00 of €300.00/)).toBeOnTheScreen();
  });
});

describe('recurring entries', () => {
  it('creates a due transaction at midnight while the app is open', async () => {
    const { services } = await renderApp({
      now: '2027-01-30T23:59:00',
      arrange: (store) => addRent(store),
    });

    await runAndFlush(() => services.clock.setTime(Date.parse('2027-01-31T00:00:00')));

    expect(getButton('Spent today: €800.00')).toBeOnTheScreen();
  });

  it('creates a transaction on foreground that could not be written at midnight', async () => {
    const { services, store } = await renderApp({ arrange: (store) => addRent(store) });
    services.databases.failure.setValue('write');
    await runAndFlush(() => services.clock.setTime(Date.parse('2027-01-31T00:00:00')));
    await runAndFlush(() => services.appState.setStatus('background'));
    services.databases.failure.setValue('none');
    expect(listDates(store)).toEqual([]);

    await runAndFlush(() => services.appState.setStatus('active'));

    expect(listDates(store)).toEqual(['2027-01-31']);
  });

  it('lists the next due date again after a pause is resumed', async () => {
    await renderApp({ path: '/finance/recurring', arrange: (store) => addRent(store) });
    await pressControl(/^Rent/);
    await pressControl(/^Pause/);
    await pressControl('Rent, Monthly, −€800.00');

    await pressControl(/^Resume/);

    expect(getButton('Rent, Monthly · Next: 31 Jan, −€800.00')).toBeOnTheScreen();
  });

  it('deletes an entry after saying that its transactions stay', async () => {
    await renderApp({ path: '/finance/recurring', arrange: (store) => addRent(store) });
    await pressControl(/^Rent/);
    await pressControl('Delete');
    expect(screen.getByText(/The existing ones stay/)).toBeOnTheScreen();

    await pressControl('Delete');

    expect(screen.getByText('No recurring entries yet')).toBeOnTheScreen();
  });

  it('creates nothing for the past when an ended entry is extended', async () => {
    const { store } = await renderApp({
      path: '/finance/recurring',
      arrange: (store) => addRent(store, { date: '2026-10-01', endDate: '2026-10-31' }),
    });
    await pressControl(/^Rent/);
    await pressControl('Edit');

    await pressControl('Remove End date');
    await pressControl('Save');

    expect(getButton('Rent, Monthly · Next: 1 Feb, −€800.00')).toBeOnTheScreen();
    expect(listDates(store)).toEqual(['2026-10-01']);
  });
});

describe('categories', () => {
  it('keeps a built-in category translated when only its icon changes', async () => {
    const { store } = await renderApp({ path: '/finance/categories' });
    await pressControl('Food');

    await pressControl('Cutlery', 'radio');
    await pressControl('Save');

    expect(listCategories(store)[0]).toMatchObject({ name: null, icon: 'restaurant' });
  });

  it('renames a category', async () => {
    await renderApp({ path: '/finance/categories' });
    await pressControl('Food');

    await typeText('Name', 'Groceries');
    await pressControl('Save');

    expect(getButton('Groceries')).toBeOnTheScreen();
  });
});
