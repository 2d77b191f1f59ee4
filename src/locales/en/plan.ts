export const plan = {}; // SLOT
