import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './support/renderApp';

async function restartWithFailingDatabase() {
  const { services, restartApp } = await renderApp({ path: '/settings' });
  await pressControl('Deutsch', 'radio');
  services.databases.failure.setValue('open');
  return restartApp('/settings');
}

it('explains in the stored language that the database did not open', async () => {
  await restartWithFailingDatabase();

  expect(screen.getByText('Deine Daten lassen sich nicht öffnen')).toBeOnTheScreen();
});

it('opens the unchanged data on a retry', async () => {
  const services = await restartWithFailingDatabase();
  services.databases.failure.setValue('none');

  await pressControl('Erneut versuchen');

  expect(screen.getByRole('button', { name: /^Wasser.*2\.500 ml/ })).toBeOnTheScreen();
});

it('leads from an unknown link to Today', async () => {
  await renderApp({ path: '/unknown-route' });

  await pressControl('Go to Today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
