import type * as en from '@/locales/en/water';

export const water: typeof en.water = {
  quickAdd: '{{amount}} Wasser hinzufügen',
  other: 'Andere',
  otherLabel: 'Andere Menge Wasser',
  addTitle: 'Wasser hinzufügen',
  editTitle: 'Wasser bearbeiten',
  amount: 'Menge',
  logged: '{{amount}} Wasser eingetragen',
  deleted: '{{amount}} Wasser gelöscht',
};
