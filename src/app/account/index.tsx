import type { ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/SignedInScreen';
import { SignedOutScreen } from '@/components/account/SignedOutScreen';
import { useAccount } from '@/hooks/account/useAccount';

export default function AccountScreen(): ReactElement {
  const account = useAccount();
  return account ? <SignedInScreen email={account.email} /> : <SignedOutScreen />;
}
