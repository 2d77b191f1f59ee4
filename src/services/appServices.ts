import type { DeviceLocale } from '@/domain/profile';

import type { AppStateSource } from './appState';
import type { BiometricAuthenticator } from './biometricAuthenticator';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Databases } from './databases';
import type { DateTimePicker } from './dateTimePicker';
import type { FileSharing } from './fileSharing';
import type { HealthSource } from './healthSource';
import type { KeyValueStore } from './keyValueStore';
import type { NetworkStatus } from './networkStatus';
import type { NotesDatabase } from './notesDatabase';
import type { Notifier } from './notifier';
import type { ScreenProtection } from './screenProtection';
import type { SystemUi } from './systemUi';
import type { WatchTransport } from './watchTransport';

/** Whatever needs a device or the outside. The entry point passes the implementations in. */
export interface AppServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appState: AppStateSource;
  biometricAuthenticator: BiometricAuthenticator;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  createId: () => string;
  databases: Databases;
  dateTimePicker: DateTimePicker;
  fileSharing: FileSharing;
  getLocale: () => DeviceLocale;
  healthSource: HealthSource;
  networkStatus: NetworkStatus;
  notesDatabase: NotesDatabase;
  notifier: Notifier;
  screenProtection: ScreenProtection;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  systemUi: SystemUi;
  watchTransport: WatchTransport;
}
