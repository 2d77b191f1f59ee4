import { createContext } from 'react';

import type { Credentials, Session } from '@/api/account';

import { useRequiredContext } from './useRequiredContext';

interface SignInFlow {
  /** What earlier screens of the flow collected. Route parameters would expose the password. */
  draft: Credentials;
  setDraft: (draft: Credentials) => void;
  /** Asks any question that the session raises, starts it and leaves the flow. */
  completeSignIn: (session: Session) => Promise<void>;
}

export const SignInFlowContext = createContext<SignInFlow | null>(null);

export function useSignInFlow(): SignInFlow {
  return useRequiredContext(SignInFlowContext, 'SignInFlowContext');
}
