import type { AppServices } from '@/services/appServices';
import type { AppStateSource } from '@/services/appState';
import type { AuthenticationPrompt, AuthenticationResult } from '@/services/biometricAuthenticator';

const RESUME_TIMEOUT_MS = 3000;

function waitForForeground(appState: AppStateSource): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'background') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Android's passcode screen can report success just before the app resumes. After a longer time in
 * the background, someone else may hold the phone, so that success no longer counts.
 */
export async function authenticateInForeground(
  services: Pick<AppServices, 'appState' | 'biometricAuthenticator' | 'clock'>,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const { appState, biometricAuthenticator, clock } = services;
  const result = await biometricAuthenticator.authenticateUser(prompt);
  if (result !== 'success' || appState.getStatus() !== 'background') return result;

  const successTime = clock.getTime();
  await waitForForeground(appState);
  return Math.abs(clock.getTime() - successTime) <= RESUME_TIMEOUT_MS ? 'success' : 'cancelled';
}
