import type { Notifier } from '@/services/notifier';

export type FakeNotifier = Notifier;
export const createFakeNotifier = (..._args: unknown[]): FakeNotifier => ({}); // SLOT
