import { isLanguage, isTheme, type Appearance } from '@/domain/profile';
import type { KeyValueStore } from '@/services/keyValueStore';

export async function loadAppearance(settingsStore: KeyValueStore): Promise<Appearance | null> {
  const [language, theme] = await Promise.all([
    settingsStore.getItem('language'),
    settingsStore.getItem('theme'),
  ]);
  return isLanguage(language) && isTheme(theme) ? { language, theme } : null;
}

export async function saveAppearance(
  settingsStore: KeyValueStore,
  { language, theme }: Appearance,
): Promise<void> {
  await Promise.all([
    settingsStore.setItem('language', language),
    settingsStore.setItem('theme', theme),
  ]);
}
