export type ScreenProtection = object; // SLOT
