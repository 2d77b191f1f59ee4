import type { User } from '@/api/account';
import { defineDeviceValue } from '@/storage/deviceState';
import type { Store } from '@/storage/store';

export interface LinkedAccount extends User {
  sessionStatus: 'active' | 'expired' | 'signedOut';
}

/** The account with which this phone's data was last synced. It outlasts a sign-out. */
export const linkedAccount = defineDeviceValue<LinkedAccount | null>('linkedAccount', null);

/** The server's sequence number up to which every change has been stored. */
export const syncCursor = defineDeviceValue('syncCursor', 0);

export const lastSyncedAt = defineDeviceValue<number | null>('lastSyncedAt', null);

export const tokenIssuedAt = defineDeviceValue('tokenIssuedAt', 0);

export function hasActiveSession(store: Store): boolean {
  return linkedAccount.getValue(store)?.sessionStatus === 'active';
}

export function setSessionStatus(store: Store, sessionStatus: 'expired' | 'signedOut'): void {
  const account = linkedAccount.getValue(store);
  if (!account || account.sessionStatus === 'signedOut') return;
  linkedAccount.setValue(store, { ...account, sessionStatus });
}
