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

export interface HealthFacts {
  availability: HealthAvailability;
  /** Null while the user has not connected. */
  grantedTypes: readonly HealthType[] | null;
  hasReadFailed: boolean;
  hasCompletedRead: boolean;
  hasCachedSamples: boolean;
}

export function getHealthStatus(facts: HealthFacts): HealthStatus {
  if (facts.availability !== 'available') return facts.availability;
  if (facts.grantedTypes === null) return 'disconnected';
  if (facts.grantedTypes.length === 0) return 'denied';
  if (facts.hasReadFailed) return 'failed';
  if (!facts.hasCompletedRead) return 'loading';
  if (!facts.hasCachedSamples) return 'empty';
  return facts.grantedTypes.length < HEALTH_TYPES.length ? 'partial' : 'connected';
}
