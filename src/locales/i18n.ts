import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * The tag's language selects the texts; its region formats `{{value, number}}`. i18next passes all
 * values of such a text to Intl.NumberFormat as options, so none may be named `unit` or `style`.
 */
export function createI18n(localeTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: localeTag,
    fallbackLng: 'en',
    resources: { de: { translation: de }, en: { translation: en } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
