import type * as en from '@/locales/en/habits';

export const habits: typeof en.habits = {}; // SLOT
