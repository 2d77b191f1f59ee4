import * as HealthConnect from 'react-native-health-connect';

import type { HealthSource } from '@/services/healthSource';

import { createHealthConnectSource } from './health/healthConnectSource';

export function createDeviceHealthSource(): HealthSource {
  return createHealthConnectSource(HealthConnect);
}
