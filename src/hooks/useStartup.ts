import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { createDefaultProfile, type Appearance } from '@/domain/profile';
import type { AppServices } from '@/services/appServices';
import { openHealthCache } from '@/storage/health/openHealthCache';
import { openStore } from '@/storage/openStore';
import { loadAppearance } from '@/storage/settings/appearance';
import type { Store } from '@/storage/store';

interface StartupResult {
  appearance: Appearance;
  /** Null when the database failed to open. */
  store: Store | null;
  /** Null when it failed to open. The app runs without it. */
  healthCache: Store | null;
}

async function runStartup(services: AppServices): Promise<StartupResult> {
  function reportFailure(error: unknown): null {
    services.crashReporter.reportError(error);
    return null;
  }
  const fonts = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  };
  const [store, healthCache, appearance] = await Promise.all([
    openStore(services).catch(reportFailure),
    openHealthCache(services).catch(reportFailure),
    loadAppearance(services.settingsStore).catch(reportFailure),
    loadAsync(fonts).catch(reportFailure),
  ]);
  return {
    store,
    healthCache,
    appearance: appearance ?? createDefaultProfile(services.getLocale()),
  };
}

/** Loads what the first frame needs: fonts, appearance and the databases. */
export function useStartup(): { result: StartupResult | null; retryStartup: () => void } {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);
  const retryStartup = useCallback(() => void runStartup(services).then(setResult), [services]);
  useEffect(retryStartup, [retryStartup]);
  return { result, retryStartup };
}
