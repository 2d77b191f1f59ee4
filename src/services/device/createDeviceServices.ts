import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/services/appServices';
import { createClock } from '@/services/clock';

import { getApiUrl } from './apiUrl';
import { createDeviceAppState } from './appState';
import { createDeviceBiometricAuthenticator } from './biometricAuthenticator';
import { createDeviceCamera } from './camera';
import { createDeviceCrashReporter } from './crashReporter';
import { createDeviceDatabases } from './databases';
import { createDeviceDateTimePicker } from './dateTimePicker';
import { createDeviceFileSharing } from './fileSharing';
import { createDeviceHealthSource } from './healthSource';
import { getDeviceLocale } from './locale';
import { createDeviceNetworkStatus } from './networkStatus';
import { createDeviceNotesDatabase } from './notesDatabase';
import { createDeviceNotifier } from './notifier';
import { createDeviceScreenProtection } from './screenProtection';
import { createDeviceSecureStore } from './secureStore';
import { createDeviceSystemUi } from './systemUi';
import { createDeviceWatchTransport } from './watchTransport';

export function createDeviceServices(): AppServices {
  const crashReporter = createDeviceCrashReporter();
  return {
    apiUrl: getApiUrl(),
    appState: createDeviceAppState(),
    biometricAuthenticator: createDeviceBiometricAuthenticator(),
    camera: createDeviceCamera(),
    clock: createClock(Date.now),
    crashReporter,
    createId: randomUUID,
    databases: createDeviceDatabases(),
    dateTimePicker: createDeviceDateTimePicker(),
    fileSharing: createDeviceFileSharing(),
    getLocale: getDeviceLocale,
    healthSource: createDeviceHealthSource(),
    networkStatus: createDeviceNetworkStatus(),
    notesDatabase: createDeviceNotesDatabase(),
    notifier: createDeviceNotifier(),
    screenProtection: createDeviceScreenProtection(),
    secureStore: createDeviceSecureStore(),
    settingsStore: AsyncStorage,
    systemUi: createDeviceSystemUi(crashReporter.reportError),
    watchTransport: createDeviceWatchTransport(),
  };
}
