import { createI18n } from '@/locales/i18n';

import { createDateFormatter } from './dates';

const createFormatter = (localeTag: string) =>
  createDateFormatter(localeTag, '2027-01-22', createI18n(localeTag).t);

it.each([
  ['2027-01-22', 'Freitag, 22. Januar'],
  ['2026-12-31', 'Donnerstag, 31. Dezember 2026'],
])('names the year only outside the current one: %s', (date, expected) => {
  expect(createFormatter('de-DE').formatDate(date)).toBe(expected);
});

it('calls the day before today "Yesterday"', () => {
  expect(createFormatter('en-GB').formatRelativeDate('2027-01-21')).toBe('Yesterday');
});

it.each([
  [45, '45 min'],
  [119.6, '2 h'],
  [444, '7 h 24 min'],
])('formats %d minutes', (minutes, expected) => {
  expect(createFormatter('en-GB').formatDuration(minutes)).toBe(expected);
});
