import type { SeedContext } from './seeding';

export function seedPlan(_context: SeedContext): void {} // SLOT
