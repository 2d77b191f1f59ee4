export const finance = {}; // SLOT
