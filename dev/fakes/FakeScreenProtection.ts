import type { ScreenProtection } from '@/services/screenProtection';

export type FakeScreenProtection = ScreenProtection;
export const createFakeScreenProtection = (..._args: unknown[]): FakeScreenProtection => ({}); // SLOT
