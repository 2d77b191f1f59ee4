export const nutrition = {}; // SLOT
