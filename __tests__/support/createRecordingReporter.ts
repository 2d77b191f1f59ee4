import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from '@/services/device/crashReporter';

/** The transport replaces the network, so nothing is sent to this address. */
const TEST_DSN = 'https://key@sentry.invalid/1';

/** The real Sentry SDK, on a transport that records the envelopes it would send. */
export function createRecordingReporter({ dsn = TEST_DSN, isReachable = true } = {}) {
  const envelopes: unknown[] = [];
  const events: Sentry.ErrorEvent[] = [];
  Sentry.getCurrentScope().clearBreadcrumbs();
  Sentry.getIsolationScope().clearBreadcrumbs();

  const reporter = createSentryCrashReporter({
    dsn,
    release: 'rundum@1.0.0',
    transport: () => ({
      flush: async () => true,
      send: async (envelope) => {
        envelopes.push(envelope);
        for (const [, payload] of envelope[1]) events.push(JSON.parse(JSON.stringify(payload)));
        if (!isReachable) throw new TypeError('Network request failed');
        return { statusCode: 200 };
      },
    }),
  });
  return { reporter, envelopes, events };
}
