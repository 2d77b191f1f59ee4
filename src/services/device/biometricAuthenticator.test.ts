import { AuthenticationType, SecurityLevel } from 'expo-local-authentication';

import { toAuthenticationResult, toUnlockMethod } from './biometricAuthenticator';

const { FACIAL_RECOGNITION, FINGERPRINT, IRIS } = AuthenticationType;
const { NONE, SECRET, BIOMETRIC_WEAK, BIOMETRIC_STRONG } = SecurityLevel;

it.each([
  ['none', 'ios', NONE, [FACIAL_RECOGNITION]],
  ['passcode', 'ios', SECRET, [FACIAL_RECOGNITION]],
  ['faceId', 'ios', BIOMETRIC_STRONG, [FACIAL_RECOGNITION]],
  ['touchId', 'ios', BIOMETRIC_STRONG, [FINGERPRINT]],
  ['face', 'android', BIOMETRIC_WEAK, [FACIAL_RECOGNITION]],
  ['fingerprint', 'android', BIOMETRIC_STRONG, [FINGERPRINT]],
  ['biometrics', 'android', BIOMETRIC_STRONG, [FINGERPRINT, FACIAL_RECOGNITION]],
  ['biometrics', 'android', BIOMETRIC_STRONG, [IRIS]],
] as const)('offers %s on %s at level %i with sensors %j', (expected, platform, level, types) => {
  expect(toUnlockMethod(level, [...types], platform)).toBe(expected);
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'app_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'unknown' }, 'failed'],
] as const)('maps %j to %s', (result, expected) => {
  expect(toAuthenticationResult(result)).toBe(expected);
});
