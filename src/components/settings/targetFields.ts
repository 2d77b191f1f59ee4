import type { Metric } from '@/constants/metrics';
import type { VolumeUnit } from '@/domain/profile';
import type { TargetsInput } from '@/domain/targets';

interface TargetField {
  name: keyof TargetsInput;
  metric: Metric;
  unit?: string;
}

export function listTargetFields(unitVolume: VolumeUnit): TargetField[] {
  return [
    { name: 'kcalTarget', metric: 'calories', unit: 'kcal' },
    { name: 'proteinTargetG', metric: 'protein', unit: 'g' },
    { name: 'waterTarget', metric: 'water', unit: unitVolume },
    { name: 'stepTarget', metric: 'steps' },
  ];
}
