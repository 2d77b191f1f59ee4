import { useDeviceValue } from '@/hooks/useStoreQuery';
import { linkedAccount, type LinkedAccount } from '@/storage/sync/syncState';

/** The account with which this phone last synced, also after a sign-out. */
export function useLinkedAccount(): LinkedAccount | null {
  return useDeviceValue(linkedAccount);
}

/** Null while signed out. An expired session still has its account. */
export function useAccount(): LinkedAccount | null {
  const account = useLinkedAccount();
  return account?.sessionStatus === 'signedOut' ? null : account;
}
