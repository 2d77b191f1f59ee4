import type { SeedContext } from './seeding';

export function seedHabits(_context: SeedContext): void {} // SLOT
