import { HEALTH_TYPES, type HealthType } from './samples';

/** "installRequired": Health Connect is missing or outdated. */
export type HealthAvailability = 'available' | 'installRequired' | 'unsupported';

export type HealthStatus =
  | 'unsupported'
  | 'installRequired'
  | 'disconnected'
  | 'denied'
  | 'failed'
  | 'loading'
  | 'empty'
  | 'partial'
  | 'connected';

export interface HealthStatusInput {
  availability: HealthAvailability;
  /** Null while the user has not connected. */
  grantedTypes: readonly HealthType[] | null;
  hasReadFailed: boolean;
  hasCompletedRead: boolean;
  hasCachedSamples: boolean;
}

export function getHealthStatus(input: HealthStatusInput): HealthStatus {
  if (input.availability !== 'available') return input.availability;
  if (input.grantedTypes === null) return 'disconnected';
  if (input.grantedTypes.length === 0) return 'denied';
  if (input.hasReadFailed) return 'failed';
  if (!input.hasCompletedRead) return 'loading';
  if (!input.hasCachedSamples) return 'empty';
  return input.grantedTypes.length < HEALTH_TYPES.length ? 'partial' : 'connected';
}
