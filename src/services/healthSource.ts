export type HealthSource = object; // SLOT
