export const LANGUAGES = ['de', 'en'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const VOLUME_UNITS = ['ml', 'oz'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Theme = (typeof THEMES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

/** Each language names itself, so that a reader of either finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English' };

export interface Appearance {
  language: Language;
  theme: Theme;
}

export interface Units {
  unitWeight: WeightUnit;
  unitVolume: VolumeUnit;
  /** ISO 4217 code. */
  currency: string;
}

export type Profile = Appearance & Units;

export interface DeviceLocale {
  /** ISO 639 codes, in order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
}

export function isLanguage(value: string | null): value is Language {
  return LANGUAGES.some((language) => language === value);
}

export function isTheme(value: string | null): value is Theme {
  return THEMES.some((theme) => theme === value);
}

export function createDefaultProfile(locale: DeviceLocale): Profile {
  const usesCustomaryUnits = locale.regionCode === 'US';
  return {
    language: locale.languageCodes.find(isLanguage) ?? 'en',
    theme: 'system',
    unitWeight: usesCustomaryUnits ? 'lb' : 'kg',
    unitVolume: usesCustomaryUnits ? 'oz' : 'ml',
    currency: locale.currencyCode ?? 'EUR',
  };
}

/** Combines the app's language with the phone's region into a BCP 47 tag. */
export function getLocaleTag(language: Language, regionCode: string | null): string {
  return regionCode ? `${language}-${regionCode}` : language;
}
