import type { CrashReporter } from '@/services/crashReporter';

export const createDeviceCrashReporter = (): CrashReporter => ({ reportError: () => undefined }); // SLOT
