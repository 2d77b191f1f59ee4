import type { App } from './App';
import type { FakeHealthSource } from '../../dev/fakes/FakeHealthSource';
import type { FakeState } from '../../dev/fakes/FakeState';

type StateName =
  'simulatedPlatform' | 'availability' | 'permission' | 'dataset' | 'readResult' | 'dayOverrides';

type HealthPlatformState = {
  [Name in StateName]?: ReturnType<FakeHealthSource[Name]['getValue']>;
};

/** Changes the fake health platform and foregrounds the app, which makes it read. */
export async function setHealthPlatform(app: App, state: HealthPlatformState) {
  await app.page.evaluate((entries) => {
    const { healthSource, appState } = window.rundum;
    for (const [name, value] of entries) {
      (healthSource[name as StateName] as FakeState<unknown>).setValue(value);
    }
    appState.setStatus('active');
  }, Object.entries(state));
}
