import {
  createContext,
  useLayoutEffect,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/colors';
import { getLocaleTag, type Appearance, type Language, type Theme } from '@/domain/profile';
import { createI18n } from '@/locales/i18n';
import { saveAppearance } from '@/storage/settings/appearance';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

interface AppearanceState extends Appearance {
  /** `theme`, with "system" resolved. */
  colorScheme: ColorScheme;
  localeTag: string;
  setLanguage: (language: Language) => void;
  setTheme: (theme: Theme) => void;
}

const AppearanceContext = createContext<AppearanceState | null>(null);

export function useAppearance(): AppearanceState {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}

export function useColors(): Palette {
  return PALETTES[useAppearance().colorScheme];
}

type Props = PropsWithChildren<{ initialAppearance: Appearance }>;

/** Holds language and theme outside the database, so that they also apply when it fails to open. */
export function AppearanceProvider({ initialAppearance, children }: Props): ReactElement {
  const { settingsStore, systemUi, getLocale, crashReporter } = useServices();
  const [language, setLanguage] = useState(initialAppearance.language);
  const [theme, setTheme] = useState(initialAppearance.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const localeTag = getLocaleTag(language, getLocale().regionCode);
  const i18n = useMemo(() => createI18n(localeTag), [localeTag]);

  useLayoutEffect(() => {
    systemUi.applyTheme(theme, PALETTES[colorScheme].background);
  }, [systemUi, theme, colorScheme]);

  useEffect(() => {
    saveAppearance(settingsStore, { language, theme }).catch(crashReporter.reportError);
  }, [settingsStore, crashReporter, language, theme]);

  const state = useMemo(
    () => ({ language, theme, colorScheme, localeTag, setLanguage, setTheme }),
    [language, theme, colorScheme, localeTag],
  );

  return (
    <AppearanceContext value={state}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </AppearanceContext>
  );
}
