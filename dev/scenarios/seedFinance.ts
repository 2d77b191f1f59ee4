import type { SeedContext } from './seeding';

export function seedFinance(_context: SeedContext): void {} // SLOT
