import type { ReactElement } from 'react';

import { AppShell } from '@/components/root/AppShell';
import { CrashBoundary } from '@/components/root/CrashBoundary';
import { DatabaseErrorScreen } from '@/components/root/DatabaseErrorScreen';
import { ThemedRoot } from '@/components/root/ThemedRoot';
import { AppearanceProvider } from '@/context/appearance';
import { HealthProvider } from '@/context/health';
import { useServices } from '@/context/services';
import { StoreProvider } from '@/context/store';
import { useStartup } from '@/hooks/useStartup';

export default function RootLayout(): ReactElement | null {
  const { crashReporter } = useServices();
  const { result, retryStartup } = useStartup();
  // The splash stays up meanwhile, so the first frame already has the stored theme.
  if (!result) return null;

  return (
    <AppearanceProvider initialAppearance={result.appearance}>
      <ThemedRoot>
        <CrashBoundary onError={crashReporter.reportError}>
          {result.store ? (
            <StoreProvider store={result.store}>
              <HealthProvider initialCache={result.healthCache}>
                <AppShell />
              </HealthProvider>
            </StoreProvider>
          ) : (
            <DatabaseErrorScreen onRetry={retryStartup} />
          )}
        </CrashBoundary>
      </ThemedRoot>
    </AppearanceProvider>
  );
}
