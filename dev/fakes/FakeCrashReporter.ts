import type { CrashReporter } from '@/services/crashReporter';

export type FakeCrashReporter = CrashReporter;
export const createFakeCrashReporter = (..._args: unknown[]): FakeCrashReporter => ({
  reportError: () => undefined,
}); // SLOT
