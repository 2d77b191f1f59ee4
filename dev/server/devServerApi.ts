import { createApiClient } from '@/api/client';

// The routes that only server/dev has.

export const TEST_LOGIN = { email: 'demo@rundum.test', password: 'rundum-demo-password' };

export const FAILURE_MODES = ['none', 'unauthorized', 'server-error', 'slow', 'drop-after-commit'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export interface Mail {
  subject: string;
  text: string;
}

/** Without `email`, the mode applies to every account. */
export async function setFailureMode(apiUrl: string, mode: FailureMode, email?: string): Promise<void> {
  await createApiClient(apiUrl).put('/dev/failure', { mode, email });
}

export async function getFailureMode(apiUrl: string): Promise<FailureMode> {
  return (await createApiClient(apiUrl).get<{ mode: FailureMode }>('/dev/failure')).data.mode;
}

/** Oldest first. */
export async function listMail(apiUrl: string, to: string): Promise<Mail[]> {
  return (await createApiClient(apiUrl).get<Mail[]>('/dev/mail', { params: { to } })).data;
}

export function findCode({ text }: Mail): string | undefined {
  return /\d{6}/.exec(text)?.[0];
}
