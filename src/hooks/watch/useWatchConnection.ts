export function useWatchConnection(): void {} // SLOT
