export const dataExport = {}; // SLOT
