export function useReminderScheduling(): void {} // SLOT
