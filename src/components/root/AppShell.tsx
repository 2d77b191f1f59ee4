import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui/sheets/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { SelectedDateProvider } from '@/context/selectedDate';
import { SheetProvider } from '@/context/sheets';
import { SyncProvider } from '@/context/sync';
import { ToastProvider } from '@/context/toast';
import { useIsOnboardingComplete } from '@/hooks/onboarding/useOnboarding';
import { useProfileAppearance } from '@/hooks/settings/useProfile';

/** The app on an open database: its providers, the root navigator, and the sheets and toast above it. */
export function AppShell(): ReactElement {
  const isOnboardingComplete = useIsOnboardingComplete();
  useProfileAppearance();
  return (
    <SelectedDateProvider>
      <ToastProvider>
        <SyncProvider>
          <SheetProvider>
            <SheetHost>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isOnboardingComplete}>
                  <Stack.Screen name="(main)" />
                </Stack.Protected>
                <Stack.Protected guard={!isOnboardingComplete}>
                  <Stack.Screen name="onboarding" />
                </Stack.Protected>
              </Stack>
            </SheetHost>
            <ToastHost />
          </SheetProvider>
        </SyncProvider>
      </ToastProvider>
    </SelectedDateProvider>
  );
}
