import { screen } from '@testing-library/react-native';

import { findProfile } from '@/storage/settings/profile';
import { listTargetHistory } from '@/storage/settings/targets';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it('applies a new target from today', async () => {
  const { store } = await renderApp({ path: '/settings' });
  await pressControl('Calories, 2,000 kcal');

  await typeText('Calories', '1600');
  await pressControl('Save');

  expect(listTargetHistory(store)).toMatchObject([
    { effectiveDate: '1970-01-01', kcalTarget: 2000 },
    { effectiveDate: '2027-01-22', kcalTarget: 1600 },
  ]);
});

it('shows the water target in the chosen unit', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('oz', 'radio');

  expect(screen.getByRole('button', { name: 'Water, 84.5 oz' })).toBeOnTheScreen();
});

it('says that a new currency converts no amounts', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Currency, EUR');

  expect(screen.getByText(/Amounts you have entered are not converted/)).toBeOnTheScreen();
});

it('stores a currency that was found by its name', async () => {
  const { store } = await renderApp({ path: '/settings' });
  await pressControl('Currency, EUR');

  await typeText('Search currencies', 'yen');
  await pressControl('Japanese Yen, JPY');

  expect(findProfile(store)?.currency).toBe('JPY');
});
