import { useDeviceValue } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { isOnboardingComplete } from '@/storage/settings/profile';

export function useIsOnboardingComplete(): boolean {
  return useDeviceValue(isOnboardingComplete);
}

export function useCompleteOnboarding(): () => boolean {
  const writeStore = useStoreWrite();
  return () => writeStore((store) => isOnboardingComplete.setValue(store, true));
}
