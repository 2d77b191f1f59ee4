import type { CrashReporter } from '@/services/crashReporter';

import { createFakeState, type FakeState } from './FakeState';

export interface FakeCrashReporter extends CrashReporter {
  /** Oldest first. */
  errors: FakeState<unknown[]>;
  lastRoutePattern: FakeState<string | null>;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors = createFakeState<unknown[]>([]);
  const lastRoutePattern = createFakeState<string | null>(null);
  return {
    errors,
    lastRoutePattern,
    reportError: (error) => errors.setValue([...errors.getValue(), error]),
    recordNavigation: lastRoutePattern.setValue,
  };
}
