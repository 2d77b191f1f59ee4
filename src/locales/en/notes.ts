export const notes = {}; // SLOT
