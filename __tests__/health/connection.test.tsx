import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { addManualSample } from '@/storage/health/manualSamples';
import type { Store } from '@/storage/store';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { HEALTH_CACHE_FILE } from '../../dev/fakes/FakeDatabases';
import type { FakeHealthSource } from '../../dev/fakes/FakeHealthSource';
import { connectHealth } from '../../dev/scenarios/connectHealth';
import { createWeightInput } from '../support/healthSamples';
import { pressControl, renderApp, runAndFlush } from '../support/renderApp';

const MORE_STEPS = { '2027-01-22': { steps: 9500 } };

const arrangeConnection = (store: Store, services: FakeServices) =>
  connectHealth(services, store, 30);
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderHealthConnect(arrangeSource: (source: FakeHealthSource) => void) {
  return renderApp({
    path: '/health',
    arrange: (_store, { healthSource }) => {
      healthSource.simulatedPlatform.setValue('healthConnect');
      arrangeSource(healthSource);
    },
  });
}

it("shows last night's sleep with its times on Today", async () => {
  await renderApp({ arrange: arrangeConnection });

  expect(await findButton('Sleep, 7 h 24 min')).toBeVisible();
  expect(screen.getByText(/^23:08 – 0?6:41$/)).toBeVisible();
});

it('reads again on foreground', async () => {
  const { services } = await renderApp({ arrange: arrangeConnection });
  services.healthSource.dayOverrides.setValue(MORE_STEPS);

  await runAndFlush(() => services.appState.setStatus('active'));

  expect(await findButton('Steps: 9,500 of 10,000')).toBeVisible();
});

it('reads again on pull-to-refresh', async () => {
  const { services } = await renderApp({ path: '/health', arrange: arrangeConnection });
  services.healthSource.dayOverrides.setValue(MORE_STEPS);

  await runAndFlush(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await findButton('Steps, 9,500, today')).toBeVisible();
});

it('shows the cached values and a notice when a read fails', async () => {
  const { services, restartApp } = await renderApp({ arrange: arrangeConnection });
  services.healthSource.readResult.setValue('failure');

  await restartApp('/health');

  expect(await screen.findByRole('alert', { name: /could not be read/ })).toBeVisible();
  expect(await findButton('Steps, 8,000, today')).toBeVisible();
});

it('refills a cache that the system deleted', async () => {
  const { services, restartApp } = await renderApp({ arrange: arrangeConnection });
  services.databases.deleteDatabase(HEALTH_CACHE_FILE);

  await restartApp();

  expect(await findButton('Steps: 8,000 of 10,000')).toBeVisible();
});

it('says where to check the access when Apple Health reads as empty', async () => {
  const { services } = await renderApp({ path: '/health' });
  services.healthSource.permission.setValue('none');

  await pressControl('Connect to Apple Health');

  expect(await screen.findByText(/tap your picture, then Apps, then Rundum/)).toBeVisible();
});

it.each([
  { permission: 'some', expectedCount: 1 },
  { permission: 'all', expectedCount: 0 },
] as const)(
  'hints at a hidden denial $expectedCount times when Apple Health delivers $permission types',
  async ({ permission, expectedCount }) => {
    const { services } = await renderApp({ path: '/health' });
    services.healthSource.permission.setValue(permission);

    await pressControl('Connect to Apple Health');

    await findButton('Refresh');
    expect(screen.queryAllByText(/^Missing a value/)).toHaveLength(expectedCount);
  },
);

it('names the types that Health Connect does not share', async () => {
  await renderHealthConnect((source) => source.permission.setValue('some'));

  await pressControl('Connect to Health Connect');

  expect(await screen.findByText(/Active energy, Sleep, Body fat/)).toBeVisible();
});

it('leads to Google Play when Health Connect is missing', async () => {
  const { services } = await renderHealthConnect((source) =>
    source.availability.setValue('installRequired'),
  );

  await pressControl('Open Google Play');

  expect(services.systemUi.calls.getValue()).toContain(
    'open https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});

it('shows only the manual weight after disconnecting in Settings', async () => {
  const { store } = await renderApp({ path: '/settings', arrange: arrangeConnection });
  await runAndFlush(() => addManualSample(store, createWeightInput(79, '2027-01-10')));

  await pressControl('Apple Health, Connected');
  await pressControl('Disconnect');
  await pressControl('Disconnect');
  await pressControl('Back');

  expect(await findButton(/^Weight, 79.0 kg/)).toBeVisible();
});
