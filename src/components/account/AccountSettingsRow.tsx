export const AccountSettingsRow = (): null => null; // SLOT
