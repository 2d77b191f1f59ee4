import type { BiometricAuthenticator } from '@/services/biometricAuthenticator';

export type FakeBiometricAuthenticator = BiometricAuthenticator;
export const createFakeBiometricAuthenticator = (
  ..._args: unknown[]
): FakeBiometricAuthenticator => ({}); // SLOT
