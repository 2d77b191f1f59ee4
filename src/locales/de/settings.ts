import type * as en from '@/locales/en/settings';

export const settings: typeof en.settings = { title: 'Einstellungen' }; // SLOT
