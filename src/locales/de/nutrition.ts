import type * as en from '@/locales/en/nutrition';

export const nutrition: typeof en.nutrition = {}; // SLOT
