import * as HealthKit from '@kingstinct/react-native-healthkit';

import type { HealthSource } from '@/services/healthSource';

import { createHealthKitSource } from './health/healthKitSource';

export function createDeviceHealthSource(): HealthSource {
  return createHealthKitSource(HealthKit);
}
