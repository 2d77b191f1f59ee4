export const goals = {}; // SLOT
