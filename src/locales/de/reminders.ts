import type * as en from '@/locales/en/reminders';

export const reminders: typeof en.reminders = {
  title: 'Erinnerungen',
  plan: 'Planeinträge',
  planDetail: 'Für Einträge mit Uhrzeit',
  leadTime: 'Wann',
  atStart: 'Zu Beginn',
  beforeStart: '{{duration}} vorher',
  habits: 'Gewohnheiten',
  habitsDetail: 'Einmal am Tag, wenn etwas offen ist',
  time: 'Uhrzeit',
  notPermitted:
    'Rundum darf keine Mitteilungen senden. Deine Erinnerungen erscheinen, sobald du sie erlaubst.',
  allow: 'Mitteilungen erlauben',
  openHabits_one: 'Heute ist noch {{count}} Gewohnheit offen',
  openHabits_other: 'Heute sind noch {{count}} Gewohnheiten offen',
};
