import type { HealthSource } from '@/services/healthSource';

export type FakeHealthSource = HealthSource;
export const createFakeHealthSource = (..._args: unknown[]): FakeHealthSource => ({}); // SLOT
