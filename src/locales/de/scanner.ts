import type * as en from '@/locales/en/scanner';

export const scanner: typeof en.scanner = {}; // SLOT
