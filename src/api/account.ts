import type { ApiClient } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Session = Schemas['Session'];
export type User = Schemas['User'];
export type Credentials = Schemas['SignInRequest'];
export type CodePurpose = Schemas['CodePurpose'];
export type NewPasswordRequest = Schemas['NewPasswordRequest'];

export async function requestCode(client: ApiClient, body: Schemas['CodeRequest']): Promise<void> {
  await client.post('/auth/codes', body);
}

export async function signUp(client: ApiClient, body: NewPasswordRequest): Promise<Session> {
  return (await client.post<Session>('/auth/sign-up', body)).data;
}

export async function signIn(client: ApiClient, body: Credentials): Promise<Session> {
  return (await client.post<Session>('/auth/sign-in', body)).data;
}

export async function resetPassword(client: ApiClient, body: NewPasswordRequest): Promise<Session> {
  return (await client.post<Session>('/auth/reset-password', body)).data;
}

export async function refreshSession(client: ApiClient): Promise<Session> {
  return (await client.post<Session>('/auth/refresh')).data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}
