import type { BiometricAuthenticator } from '@/services/biometricAuthenticator';

export const createDeviceBiometricAuthenticator = (): BiometricAuthenticator => ({}); // SLOT
