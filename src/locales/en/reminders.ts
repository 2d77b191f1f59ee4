export const reminders = {}; // SLOT
