import { isAxiosError } from 'axios';

import type { components } from './schema.generated';

type Problem = components['schemas']['Problem'];

export type RequestFailure =
  | 'offline'
  | 'unreachable'
  | 'serverError'
  | 'unauthorized'
  | 'upgradeRequired'
  | 'invalidCredentials'
  | 'invalidCode'
  | 'invalidRequest'
  | 'rateLimited'
  /** A fault in the app or its storage. */
  | 'unexpected';

const FAILURES_BY_CODE: Partial<Record<Problem['code'], RequestFailure>> = {
  unauthorized: 'unauthorized',
  upgrade_required: 'upgradeRequired',
  invalid_credentials: 'invalidCredentials',
  invalid_code: 'invalidCode',
  invalid_request: 'invalidRequest',
  rate_limited: 'rateLimited',
};

/** Stands for a request that was not sent, because its `failure` was certain. */
export class UnsentRequestError extends Error {
  constructor(readonly failure: 'offline' | 'unauthorized') {
    super(`the request was not sent: ${failure}`);
  }
}

export function classifyFailure(error: unknown): RequestFailure {
  if (error instanceof UnsentRequestError) return error.failure;
  if (!isAxiosError<Problem | undefined>(error)) return 'unexpected';
  if (!error.response) return 'unreachable';
  // A proxy's error page has no code.
  const code = error.response.data?.code;
  return (code && FAILURES_BY_CODE[code]) ?? 'serverError';
}

/** The response's `Retry-After` in whole minutes, and at least 1. */
export function getRetryAfterMinutes(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return Math.ceil(seconds / 60) || 1;
}
