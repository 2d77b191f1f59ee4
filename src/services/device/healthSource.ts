import type { HealthSource } from '@/services/healthSource';

export const createDeviceHealthSource = (): HealthSource => ({}); // SLOT
