import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type {
  AuthenticationResult,
  BiometricAuthenticator,
  UnlockMethod,
} from '@/services/biometricAuthenticator';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export function toUnlockMethod(
  level: SecurityLevel,
  sensorTypes: AuthenticationType[],
  platform: typeof Platform.OS,
): UnlockMethod {
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  // Android lists its sensors, but not which of them is enrolled.
  if (sensorTypes.length > 1) return 'biometrics';
  switch (sensorTypes[0]) {
    case AuthenticationType.FACIAL_RECOGNITION:
      return platform === 'ios' ? 'faceId' : 'face';
    case AuthenticationType.FINGERPRINT:
      return platform === 'ios' ? 'touchId' : 'fingerprint';
    default:
      return 'biometrics';
  }
}

export function toAuthenticationResult(result: LocalAuthenticationResult): AuthenticationResult {
  if (result.success) return 'success';
  return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export function createDeviceBiometricAuthenticator(): BiometricAuthenticator {
  return {
    getUnlockMethod: async () =>
      toUnlockMethod(
        await getEnrolledLevelAsync(),
        await supportedAuthenticationTypesAsync(),
        Platform.OS,
      ),
    authenticateUser: async (prompt) =>
      toAuthenticationResult(await authenticateAsync({ ...prompt, disableDeviceFallback: false })),
  };
}
