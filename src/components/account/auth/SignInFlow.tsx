import { Redirect, router, useNavigation } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import type { Session, User } from '@/api/account';
import { useServices } from '@/context/services';
import { useSheets } from '@/context/sheets';
import { SignInFlowContext } from '@/context/signInFlow';
import { useSyncClient } from '@/context/sync';
import { useLinkedAccount } from '@/hooks/account/useAccount';
import { revokeToken, startSession, type LocalEntriesAction } from '@/sync/session';

import { OtherAccountSheet } from './OtherAccountSheet';

/** Wraps the navigator of the sign-in screens, and closes all of them together. */
export function SignInFlow({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const { systemUi } = useServices();
  const { openSheet } = useSheets();
  const sync = useSyncClient();
  const previousAccount = useLinkedAccount();
  const [wasSignedIn] = useState(previousAccount?.sessionStatus === 'active');
  const [draft, setDraft] = useState({ email: previousAccount?.email ?? '', password: '' });

  /** Resolves to null when the user cancels. */
  function chooseEntriesAction({ id, email }: User): Promise<LocalEntriesAction | null> {
    if (!previousAccount || previousAccount.id === id) return Promise.resolve('keep');
    return new Promise((resolve) =>
      openSheet(
        <OtherAccountSheet
          email={email}
          previousEmail={previousAccount.email}
          onChoose={resolve}
        />,
      ),
    );
  }

  function leaveFlow(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/account');
  }

  async function completeSignIn(session: Session): Promise<void> {
    // Going back during the request cancels the sign-in.
    const action = navigation.isFocused() ? await chooseEntriesAction(session.user) : null;
    if (action) {
      await startSession(sync, session, action);
      systemUi.playHaptic('success');
    } else {
      revokeToken(sync, session.token);
    }
    if (navigation.isFocused()) leaveFlow();
  }

  if (wasSignedIn) return <Redirect href="/account" />;
  return (
    <SignInFlowContext value={{ draft, setDraft, completeSignIn }}>{children}</SignInFlowContext>
  );
}
