import type * as en from '@/locales/en/account';

export const account: typeof en.account = {}; // SLOT
