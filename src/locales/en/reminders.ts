export const reminders = {
  title: 'Reminders',
  plan: 'Plan items',
  planDetail: 'For items with a time',
  leadTime: 'When',
  atStart: 'At the start',
  beforeStart: '{{duration}} before',
  habits: 'Habits',
  habitsDetail: 'Once a day, while any are open',
  time: 'Time',
  notPermitted:
    'Rundum is not allowed to send notifications. Your reminders appear once you allow them.',
  allow: 'Allow notifications',
  openHabits_one: '{{count}} habit is open today',
  openHabits_other: '{{count}} habits are open today',
};
