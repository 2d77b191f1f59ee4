import type * as en from '@/locales/en/today';

export const today: typeof en.today = {
  food: 'Essen',
  addFood: 'Essen hinzufügen',
  ringLabel: '{{name}}: {{value}} von {{target}}',
};
