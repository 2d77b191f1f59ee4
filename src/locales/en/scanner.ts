export const scanner = {}; // SLOT
