import type * as en from '@/locales/en/finance';

export const finance: typeof en.finance = {
  categoryNames: {
    food: 'Lebensmittel',
    transport: 'Mobilität',
    leisure: 'Freizeit',
    housing: 'Wohnen',
    health: 'Gesundheit',
    eatingOut: 'Essen gehen',
    shopping: 'Shopping',
    subscriptions: 'Abos',
    insurance: 'Versicherung',
    travel: 'Reisen',
    otherExpenses: 'Sonstiges',
    salary: 'Gehalt',
    gifts: 'Geschenke',
    refunds: 'Erstattungen',
    otherIncome: 'Sonstige Einnahmen',
  },
  unknownCategory: 'Unbekannte Kategorie',
  validation: {
    categoryRequired: 'Wähle eine Kategorie',
    duplicateName: 'Eine Kategorie mit diesem Namen gibt es schon',
  },
};
