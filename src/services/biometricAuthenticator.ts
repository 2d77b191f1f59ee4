export type BiometricAuthenticator = object; // SLOT
