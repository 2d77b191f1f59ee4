import type * as en from '@/locales/en/onboarding';

export const onboarding: typeof en.onboarding = {
  tagline: 'Essen, Gesundheit, Geld und Ziele.\nDein ganzer Tag auf einen Blick.',
  disclaimer: 'Rundum berät weder medizinisch noch finanziell.',
  unitsMessage: 'Passend zu deiner Region. In den Einstellungen kannst du sie jederzeit ändern.',
  targetsTitle: 'Deine Tagesziele',
  targetsMessage:
    'Sie füllen deine vier Ringe. Die Zahlen sind Beispiele – trag deine eigenen ein.',
};
