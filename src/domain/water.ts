import { object, string, type ObjectSchema } from 'yup';

import type { Language, VolumeUnit } from './profile';
import type { Origin, SyncedRow } from './rows';
import { convertToMl } from './units';
import { createVolumeSchema } from './validation';

export interface WaterEntry extends SyncedRow {
  date: string;
  amountMl: number;
  createdAt: number;
  origin: Origin;
}

export const MAX_WATER_ENTRY_ML = 3000;

/** A glass and a bottle, in round figures of the display unit. */
export const QUICK_WATER_AMOUNTS_ML: Record<VolumeUnit, readonly [number, number]> = {
  ml: [250, 500],
  oz: [convertToMl(8, 'oz'), convertToMl(16, 'oz')],
};

export function createWaterEntrySchema(
  language: Language,
  unit: VolumeUnit,
): ObjectSchema<{ amount: number; date: string }> {
  return object({
    amount: createVolumeSchema(language, unit, MAX_WATER_ENTRY_ML),
    date: string().defined(),
  });
}
