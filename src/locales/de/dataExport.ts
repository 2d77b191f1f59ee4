import type * as en from '@/locales/en/dataExport';

export const dataExport: typeof en.dataExport = {}; // SLOT
