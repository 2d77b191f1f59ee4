export function useAutomaticHealthRefresh(): void {} // SLOT
