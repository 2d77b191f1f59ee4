import type * as en from '@/locales/en/settings';

export const settings: typeof en.settings = {
  title: 'Einstellungen',
  language: 'Sprache',
  appearance: 'Darstellung',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  targets: 'Tagesziele',
  targetsNote: 'Neue Tagesziele gelten ab heute, nicht rückwirkend.',
  units: 'Einheiten und Währung',
  currency: 'Währung',
  currencyNote: 'Deine Beträge werden nicht umgerechnet. Nur das Währungszeichen ändert sich.',
  currencySearch: 'Währung suchen',
  currencyNoResults: 'Keine Währung gefunden',
  currencyNoResultsMessage: 'Suche nach dem Namen oder dem Kürzel, z. B. EUR.',
  data: 'Deine Daten',
  notes: 'Notizen',
  notesDetail: 'Gesperrt, nur auf dem Handy',
  export: 'Exportieren',
  exportDetail: 'Als JSON oder CSV',
  about: 'Über Rundum',
  credits: 'Quellen und Lizenzen',
  version: 'Version',
  disclaimer:
    'Rundum berät weder medizinisch noch finanziell. Die Zahlen zu Gesundheit und Finanzen dienen nur deiner eigenen Organisation.',
  creditDetails: {
    foodData: 'Produktdaten zu Barcodes',
    foodDatabaseLicence: 'Lizenz der Produktdatenbank',
    foodContentsLicence: 'Lizenz ihrer Inhalte',
    currencyNames: 'Währungsnamen · Unicode License',
    typeface: 'Schrift · SIL Open Font License',
    icons: 'Symbole · MIT License',
  },
};
