export type Camera = object; // SLOT
