import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { ServicesContext } from '@/context/services';
import type { AppServices } from '@/services/appServices';

/** Starts the app on the given services, optionally inside `Wrapper`. */
export function registerApp(
  createServices: () => AppServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  const services = createServices();
  const routes = require.context('./app');

  function App(): ReactElement {
    return (
      <Wrapper>
        <ServicesContext value={services}>
          <ExpoRoot context={routes} />
        </ServicesContext>
      </Wrapper>
    );
  }

  registerRootComponent(App);
}
