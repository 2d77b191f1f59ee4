/** What the system prompt offers first. "none" is a phone without a passcode. */
export const UNLOCK_METHODS = [
  'faceId',
  'touchId',
  'face',
  'fingerprint',
  'biometrics',
  'passcode',
  'none',
] as const;
export type UnlockMethod = (typeof UNLOCK_METHODS)[number];

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface BiometricAuthenticator {
  getUnlockMethod: () => Promise<UnlockMethod>;
  /** The system counts failed attempts and offers the passcode; the app sees only the outcome. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
}
