import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/context/services';
import { openStore } from '@/storage/openStore';
import type { Store } from '@/storage/store';

import { DEFAULT_NOW } from './dates';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryDevice, type FakeDevice } from '../../dev/fakes/FakeDevice';
import { applyScenario, type Scenario } from '../../dev/scenarios/applyScenario';

// The router's testing library installs Reanimated's mock, which lacks hooks that the app uses.
jest.dontMock('react-native-reanimated');

interface Options {
  path?: string;
  scenario?: Scenario;
  now?: string;
  device?: Partial<FakeDevice>;
  /** Writes data and sets up fakes before the first render. */
  arrange?: (store: Store, services: FakeServices) => unknown;
}

/** Runs `action`, then lets promises and query notifications reach the screen. */
export async function runAndFlush(action?: () => unknown) {
  await act(async () => {
    await action?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(1));
}

async function mountApp(services: FakeServices, initialUrl: string) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  renderRouter('./src/app', { initialUrl, wrapper });
  await runAndFlush();
}

/** Renders the whole app on fake services and a real SQLite engine. Timers are fake. */
export async function renderApp({
  path = '/',
  scenario = 'onboarded',
  now = DEFAULT_NOW,
  ...options
}: Options = {}) {
  const device = await createMemoryDevice(options.device);
  const services = createFakeServices(device);
  services.clock.setTime(Date.parse(now));
  await applyScenario(services, scenario);
  const store = await openStore(services);
  await options.arrange?.(store, services);
  await mountApp(services, path);

  /** Starts the app again from what the device has stored. */
  async function restartApp(restartPath = '/') {
    screen.unmount();
    await services.databases.flushWrites();
    const restartedServices = createFakeServices(device);
    await mountApp(restartedServices, restartPath);
    return restartedServices;
  }

  return { services, store, restartApp };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

/** Picks `date`, in the current month, in a form's date field that shows today. */
export async function pickDate(date: string) {
  await pressControl('Date, Today');
  await pressControl(date, 'radio');
  await pressControl('Done');
}
