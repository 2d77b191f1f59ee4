export const dataExport = {
  title: 'Export',
  format: 'Format',
  formats: {
    csv: { title: 'Spreadsheets (CSV)', description: 'A zip file for Excel or Numbers' },
    json: { title: 'One file (JSON)', description: 'For your archive or other apps' },
  },
  contents: 'Entries included',
  contentsNote:
    'Your locked notes are never exported. The file is not encrypted, so anyone who has it can read it.',
  areas: {
    nutrition: 'Nutrition and water',
    health: 'Health',
    finance: 'Finance',
    goals: 'Goals and habits',
    plan: 'Plan',
    settings: 'Settings and daily targets',
  },
  healthUnavailable:
    'Values from your health app cannot be read right now and are left out. Your own entries are included.',
  start: 'Export and share',
  running: 'Creating your file',
  cancel: 'Cancel export',
  failed: 'The export did not work. Check that your phone has free storage.',
  shareTitle: 'Save or send your export',
};
