import { useLayoutEffect } from 'react';

import { useAppearance } from '@/context/appearance';
import { useServices } from '@/context/services';
import { createDefaultProfile, type Profile } from '@/domain/profile';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { profiles } from '@/storage/schema';
import { findProfile, saveProfile } from '@/storage/settings/profile';

/** The stored profile, or the defaults for the device's locale until one is stored. */
export function useProfile(): Profile {
  const { getLocale } = useServices();
  return useStoreQuery(
    ['profile'],
    [profiles],
    (store) => findProfile(store) ?? createDefaultProfile(getLocale()),
  );
}

export function useUpdateProfile(): (changes: Partial<Profile>) => boolean {
  const profile = useProfile();
  const writeStore = useStoreWrite();
  return (changes) =>
    writeStore((store) => saveProfile(store, { ...(findProfile(store) ?? profile), ...changes }));
}

/** Applies the profile's language and theme, whether this phone or a sync changed them. */
export function useProfileAppearance(): void {
  const { language, theme } = useProfile();
  const { setLanguage, setTheme } = useAppearance();
  useLayoutEffect(() => {
    setLanguage(language);
    setTheme(theme);
  }, [language, theme, setLanguage, setTheme]);
}
