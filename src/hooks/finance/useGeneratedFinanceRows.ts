export function useGeneratedFinanceRows(): void {} // SLOT
