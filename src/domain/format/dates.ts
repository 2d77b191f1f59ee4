import type { TFunction } from 'i18next';

import { countDaysBetween, toLocalTime, type DateRange } from '@/domain/dates';

const DATE_STYLES = {
  /** Friday, 22 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri, 22 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 22 Jan */
  short: { day: 'numeric', month: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const DATE_PARTS = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  dayAndMonth: DATE_STYLES.short,
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DatePart = keyof typeof DATE_PARTS;

export interface DateFormatter {
  /** Adds the year when it is not the current one. */
  formatDate: (date: string, style?: DateStyle) => string;
  /** "Today", "Yesterday" or "Tomorrow", otherwise as `formatDate`. */
  formatRelativeDate: (date: string, style?: DateStyle) => string;
  formatDatePart: (dateOrMonth: string, part: DatePart) => string;
  formatDateRange: (range: DateRange) => string;
  /** Takes an instant, or a time of day as `HH:mm`. */
  formatTime: (time: number | string) => string;
  formatDuration: (minutes: number) => string;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function createDateFormatter(localeTag: string, today: string, t: TFunction): DateFormatter {
  // Parsing and formatting both use UTC, so a cached format survives a change of time zone.
  function formatIsoText(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = localeTag + JSON.stringify(options);
    const dateFormat =
      dateFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(new Date(isoText));
  }

  function formatDate(date: string, style: DateStyle = 'long'): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatIsoText(
      date,
      isCurrentYear ? DATE_STYLES[style] : { ...DATE_STYLES[style], year: 'numeric' },
    );
  }

  return {
    formatDate,
    formatRelativeDate: (date, style) => {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 1) return t('common.tomorrow');
      return formatDate(date, style);
    },
    formatDatePart: (dateOrMonth, part) => formatIsoText(dateOrMonth, DATE_PARTS[part]),
    formatDateRange: ({ startDate, endDate }) =>
      `${formatIsoText(startDate, DATE_PARTS.dayAndMonth)} – ${formatDate(endDate, 'short')}`,
    formatTime: (time) => {
      const timeOfDay = typeof time === 'number' ? toLocalTime(time) : time;
      return formatIsoText(`1970-01-01T${timeOfDay}:00Z`, { hour: 'numeric', minute: '2-digit' });
    },
    formatDuration: (totalMinutes) => {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      if (minutes === 0) return t('common.hours', { hours });
      return t('common.hoursAndMinutes', { hours, minutes });
    },
  };
}
