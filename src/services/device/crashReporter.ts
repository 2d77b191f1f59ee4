import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReporter } from '@/services/crashReporter';

import {
  createErrorDescriptionIntegration,
  NAVIGATION_CATEGORY,
  rebuildEvent,
} from './crashEvents';

const DISABLED_REPORTER: CrashReporter = {
  reportError: () => undefined,
  recordNavigation: () => undefined,
};

/** Without a `dsn`, the SDK is never started. */
export function createSentryCrashReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'transport'>,
): CrashReporter {
  if (!options.dsn) return DISABLED_REPORTER;

  Sentry.init({
    ...options,
    // The native SDKs bypass `beforeSend`, and keep undeliverable events on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The default integrations record console arguments, request URLs and the device's name.
    defaultIntegrations: false,
    integrations: [
      createErrorDescriptionIntegration(),
      // Hermes reports unhandled rejections itself, so Promise needs no replacement.
      Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: rebuildEvent,
  });

  return {
    reportError: (error) => void Sentry.captureException(error),
    recordNavigation: (routePattern) =>
      Sentry.addBreadcrumb({ category: NAVIGATION_CATEGORY, message: routePattern }),
  };
}

export function createDeviceCrashReporter(): CrashReporter {
  return createSentryCrashReporter({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN?.trim(),
    release: `rundum@${Constants.expoConfig?.version}`,
  });
}
