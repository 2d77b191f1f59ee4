import { create, isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;

/** With a `token`, the client sends it as a bearer header on every call. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** The HTTP status of a failed request, or null when no response arrived. */
export function getResponseStatus(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}
