import type * as en from '@/locales/en/health';

export const health: typeof en.health = {}; // SLOT
