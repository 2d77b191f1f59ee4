import type * as en from '@/locales/en/dataExport';

export const dataExport: typeof en.dataExport = {
  title: 'Exportieren',
  format: 'Format',
  formats: {
    csv: { title: 'Tabellen (CSV)', description: 'ZIP-Datei für Excel oder Numbers' },
    json: { title: 'Eine Datei (JSON)', description: 'Fürs Archiv oder andere Apps' },
  },
  contents: 'Enthaltene Einträge',
  contentsNote:
    'Deine gesperrten Notizen werden nie exportiert. Die Datei ist unverschlüsselt: Wer sie hat, kann sie lesen.',
  areas: {
    nutrition: 'Ernährung und Wasser',
    health: 'Gesundheit',
    finance: 'Finanzen',
    goals: 'Ziele und Gewohnheiten',
    plan: 'Plan',
    settings: 'Einstellungen und Tagesziele',
  },
  healthUnavailable:
    'Die Werte aus deiner Gesundheits-App sind gerade nicht lesbar und fehlen im Export. Deine eigenen Einträge sind dabei.',
  start: 'Exportieren und teilen',
  running: 'Datei wird erstellt',
  cancel: 'Export abbrechen',
  failed: 'Der Export hat nicht geklappt. Prüfe, ob auf deinem Handy Speicher frei ist.',
  shareTitle: 'Export speichern oder senden',
};
