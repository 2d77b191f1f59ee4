import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/profile';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    currencyCode: locales[0].currencyCode,
  };
}
