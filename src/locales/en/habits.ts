export const habits = {}; // SLOT
