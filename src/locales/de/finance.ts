import type * as en from '@/locales/en/finance';

export const finance: typeof en.finance = {}; // SLOT
