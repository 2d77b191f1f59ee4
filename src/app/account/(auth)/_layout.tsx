import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInFlow } from '@/components/account/auth/SignInFlow';

export default function AuthLayout(): ReactElement {
  return (
    <SignInFlow>
      <Stack screenOptions={{ headerShown: false }} />
    </SignInFlow>
  );
}
