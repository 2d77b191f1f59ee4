import type {
  AuthenticationResult,
  BiometricAuthenticator,
  UnlockMethod,
} from '@/services/biometricAuthenticator';

import type { FakeDevice } from './FakeDevice';
import {
  createFakeState,
  createPersistentFakeState,
  waitUntilSettled,
  type FakeState,
} from './FakeState';

/** "pending" keeps the prompt open until another answer is set. */
export const PROMPT_ANSWERS = ['success', 'cancelled', 'failed', 'pending'] as const;
export type PromptAnswer = (typeof PROMPT_ANSWERS)[number];

export interface FakeBiometricAuthenticator extends BiometricAuthenticator {
  unlockMethod: FakeState<UnlockMethod>;
  promptAnswer: FakeState<PromptAnswer>;
  promptCount: FakeState<number>;
}

export function createFakeBiometricAuthenticator(device: FakeDevice): FakeBiometricAuthenticator {
  const unlockMethod = createPersistentFakeState<UnlockMethod>(device, 'unlockMethod', 'faceId');
  const promptAnswer = createPersistentFakeState<PromptAnswer>(device, 'promptAnswer', 'success');
  const promptCount = createFakeState(0);

  function authenticateUser(): Promise<AuthenticationResult> {
    promptCount.setValue(promptCount.getValue() + 1);
    return waitUntilSettled<AuthenticationResult>(promptAnswer);
  }

  return {
    unlockMethod,
    promptAnswer,
    promptCount,
    authenticateUser,
    getUnlockMethod: () => Promise.resolve(unlockMethod.getValue()),
  };
}
