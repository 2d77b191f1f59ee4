import type { SeedContext } from './seeding';

export function seedGoals(_context: SeedContext): void {} // SLOT
