import type { HealthSource } from '@/services/healthSource';

/** Implemented in healthSource.ios.ts and healthSource.android.ts. */
export function createDeviceHealthSource(): HealthSource;
