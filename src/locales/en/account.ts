export const account = {}; // SLOT
