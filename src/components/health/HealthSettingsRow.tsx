export const HealthSettingsRow = (): null => null; // SLOT
