import { useProfile } from '@/hooks/settings/useProfile';
import { useDeviceValue } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { findProfile, isOnboardingComplete, saveProfile } from '@/storage/settings/profile';

export function useIsOnboardingComplete(): boolean {
  return useDeviceValue(isOnboardingComplete);
}

/** Also stores the default profile if the user changed none of it. */
export function useCompleteOnboarding(): () => boolean {
  const profile = useProfile();
  const writeStore = useStoreWrite();
  return () =>
    writeStore((store) => {
      if (!findProfile(store)) saveProfile(store, profile);
      isOnboardingComplete.setValue(store, true);
    });
}
