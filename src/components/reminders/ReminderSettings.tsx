export const ReminderSettings = (): null => null; // SLOT
