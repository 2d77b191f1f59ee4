import type { AppServices } from '@/services/appServices';

import { createFakeAppState, type FakeAppState } from './FakeAppState';
import {
  createFakeBiometricAuthenticator,
  type FakeBiometricAuthenticator,
} from './FakeBiometricAuthenticator';
import { createFakeCamera, type FakeCamera } from './FakeCamera';
import { createFakeClock, type FakeClock } from './FakeClock';
import { createFakeCrashReporter, type FakeCrashReporter } from './FakeCrashReporter';
import { createFakeDatabases, type FakeDatabases } from './FakeDatabases';
import { createFakeDateTimePicker } from './FakeDateTimePicker';
import type { FakeDevice } from './FakeDevice';
import { createFakeFileSharing, type FakeFileSharing } from './FakeFileSharing';
import { createFakeHealthSource, type FakeHealthSource } from './FakeHealthSource';
import { createFakeKeyValueStore } from './FakeKeyValueStore';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './FakeNetworkStatus';
import { createFakeNotesDatabase, type FakeNotesDatabase } from './FakeNotesDatabase';
import { createFakeNotifier, type FakeNotifier } from './FakeNotifier';
import { createFakeScreenProtection, type FakeScreenProtection } from './FakeScreenProtection';
import { createFakeSystemUi, type FakeSystemUi } from './FakeSystemUi';
import { createFakeWatchTransport, type FakeWatchTransport } from './FakeWatchTransport';

/** `AppServices`, with the controls of each fake. */
export interface FakeServices extends AppServices {
  appState: FakeAppState;
  biometricAuthenticator: FakeBiometricAuthenticator;
  camera: FakeCamera;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  databases: FakeDatabases;
  fileSharing: FakeFileSharing;
  healthSource: FakeHealthSource;
  networkStatus: FakeNetworkStatus;
  notesDatabase: FakeNotesDatabase;
  notifier: FakeNotifier;
  screenProtection: FakeScreenProtection;
  systemUi: FakeSystemUi;
  watchTransport: FakeWatchTransport;
}

export function createFakeServices(device: FakeDevice): FakeServices {
  const clock = createFakeClock(device);
  const databases = createFakeDatabases(device);
  return {
    apiUrl: device.apiUrl,
    appState: createFakeAppState(),
    biometricAuthenticator: createFakeBiometricAuthenticator(device),
    camera: createFakeCamera(device),
    clock,
    crashReporter: createFakeCrashReporter(),
    createId: () => crypto.randomUUID(),
    databases,
    dateTimePicker: createFakeDateTimePicker(),
    fileSharing: createFakeFileSharing(),
    getLocale: () => device.locale,
    healthSource: createFakeHealthSource(device, clock),
    networkStatus: createFakeNetworkStatus(device),
    notesDatabase: createFakeNotesDatabase(device, databases),
    notifier: createFakeNotifier(device),
    screenProtection: createFakeScreenProtection(),
    secureStore: createFakeKeyValueStore(device, 'secure'),
    settingsStore: createFakeKeyValueStore(device, 'settings'),
    systemUi: createFakeSystemUi(),
    watchTransport: createFakeWatchTransport(device, clock),
  };
}
