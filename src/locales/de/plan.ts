import type * as en from '@/locales/en/plan';

export const plan: typeof en.plan = {}; // SLOT
