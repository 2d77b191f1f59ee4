import type { CrashReporter } from '@/services/crashReporter';

import { createFakeState, type FakeState } from './FakeState';

export interface FakeCrashReporter extends CrashReporter {
  /** Oldest first. */
  errors: FakeState<unknown[]>;
  lastRoutePattern: FakeState<string | null>;
  /** Throws once inside React on the next navigation, which shows the crash screen. */
  shouldCrash: FakeState<boolean>;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors = createFakeState<unknown[]>([]);
  const lastRoutePattern = createFakeState<string | null>(null);
  const shouldCrash = createFakeState(false);
  return {
    errors,
    lastRoutePattern,
    shouldCrash,
    reportError: (error) => errors.setValue([...errors.getValue(), error]),
    recordNavigation: (routePattern) => {
      lastRoutePattern.setValue(routePattern);
      if (!shouldCrash.getValue()) return;
      shouldCrash.setValue(false);
      throw new Error('simulated crash');
    },
  };
}
