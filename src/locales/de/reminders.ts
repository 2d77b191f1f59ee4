import type * as en from '@/locales/en/reminders';

export const reminders: typeof en.reminders = {}; // SLOT
