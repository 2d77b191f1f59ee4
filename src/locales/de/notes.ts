import type * as en from '@/locales/en/notes';

export const notes: typeof en.notes = {}; // SLOT
