import { screen } from '@testing-library/react-native';

import { findProfile } from '@/storage/settings/profile';
import { listTargetHistory } from '@/storage/settings/targets';

import { pressControl, renderApp, typeText } from '../support/renderApp';

const US_DEVICE = { locale: { languageCodes: ['en'], regionCode: 'US', currencyCode: 'USD' } };

async function openTargetsStep(device = {}) {
  const app = await renderApp({ scenario: 'fresh-install', device });
  await pressControl('Continue');
  await pressControl('Continue');
  return app;
}

it('starts with onboarding even from a link into the app', async () => {
  await renderApp({ scenario: 'fresh-install', path: '/settings' });

  expect(screen.getByText('Rundum gives no medical or financial advice.')).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await renderApp({ scenario: 'fresh-install' });

  await pressControl('Deutsch', 'radio');

  expect(screen.getByRole('button', { name: 'Weiter' })).toBeOnTheScreen();
});

it("stores the region's units and currency", async () => {
  const { store } = await openTargetsStep(US_DEVICE);

  expect(findProfile(store)).toMatchObject({ unitWeight: 'lb', unitVolume: 'oz', currency: 'USD' });
});

it('suggests a round water target in ounces', async () => {
  await openTargetsStep(US_DEVICE);

  expect(screen.getByLabelText('Water')).toHaveDisplayValue('64');
});

it('applies the first targets to past days too', async () => {
  const { store } = await openTargetsStep();

  await typeText('Calories', '2,400');
  await pressControl('Continue');

  expect(listTargetHistory(store)).toMatchObject([
    { effectiveDate: '1970-01-01', kcalTarget: 2400 },
  ]);
});

it('names the limit of a target that is too high', async () => {
  await openTargetsStep();

  await typeText('Calories', '99999');
  await pressControl('Continue');

  expect(screen.getByRole('alert', { name: 'Enter up to 20,000 kcal' })).toBeOnTheScreen();
});

it('asks before going back discards typed targets', async () => {
  await openTargetsStep();
  await typeText('Calories', '2400');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
