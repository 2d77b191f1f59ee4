import type { ManualSampleInput, SampleFields } from '@/domain/health/samples';

import { TODAY } from './dates';

export function createSample(fields: Partial<SampleFields>): SampleFields {
  return { ...createWeightInput(80), id: 'sample', start: 0, end: 0, ...fields };
}

export function createWeightInput(value: number, date = TODAY): ManualSampleInput {
  return { type: 'weight', date, value, workoutType: null, kcal: null };
}
