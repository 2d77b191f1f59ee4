import type { Notifier } from '@/services/notifier';

export const createDeviceNotifier = (): Notifier => ({}); // SLOT
