import type { SeedContext } from './seeding';

export function seedNutrition(_context: SeedContext): void {} // SLOT
