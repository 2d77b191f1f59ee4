import type { SeedContext } from './seeding';

export function seedHealth(_context: SeedContext): void {} // SLOT
