// Date and time formatters for one language. See calendar.ts for the argument formats.

import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/es-us';

import {
  countDaysBetween,
  getServiceDate,
  getServiceTime,
  parseDate,
  parseTime,
  type Timestamp,
} from './calendar';
import type { Language } from './types';

// Importing a moment locale also makes it the global default.
moment.locale('en');

const DATE_PATTERNS = {
  en: {
    short: 'ddd, MMM D',
    long: 'dddd, MMMM D',
    monthYear: 'MMMM YYYY',
    range: { date: 'ddd, MMM D', monthDay: 'MMM D', month: 'MMM' },
  },
  es: {
    short: 'ddd D [de] MMM',
    long: 'dddd D [de] MMMM',
    monthYear: 'MMMM [de] YYYY',
    // A range is a heading, and above a row of weekdays "mar" reads as Tuesday.
    range: { date: 'ddd D [de] MMMM', monthDay: 'D [de] MMMM', month: 'MMMM' },
  },
} as const;

/** Spanish weekday and month names are lowercase; use this where one starts a label. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(language: Language, t: TFunction) {
  const locale = language === 'es' ? 'es-us' : 'en';
  const patterns = DATE_PATTERNS[language];

  // moment ends Spanish abbreviations with a period, which es-US omits.
  const formatMoment = (value: moment.Moment, pattern: string): string =>
    value.locale(locale).format(pattern).replaceAll('.', '');
  const formatPattern = (date: string, pattern: string): string =>
    formatMoment(parseDate(date), pattern);
  const formatMeridiem = (time: string): string =>
    t(parseTime(time).hour() < 12 ? 'time.am' : 'time.pm');

  /** "7:10" */
  const formatClockTime = (time: string): string => parseTime(time).format('h:mm');

  /** "7:10 AM", "7:10 a. m.", with a no-break space so that the meridiem never starts a line. */
  const formatTime = (time: string): string =>
    `${formatClockTime(time)}\u00A0${formatMeridiem(time)}`;

  /** "7:00–7:30 AM", "11:30 PM–12:30 AM" */
  const formatTimeWindow = (start: string, end: string): string => {
    const isSameMeridiem = formatMeridiem(start) === formatMeridiem(end);
    return `${isSameMeridiem ? formatClockTime(start) : formatTime(start)}–${formatTime(end)}`;
  };

  /** "Mon, Jan 11", "lun 11 de ene" */
  const formatDate = (date: string): string => formatPattern(date, patterns.short);

  /** "Monday, January 11", "lunes 11 de enero" */
  const formatLongDate = (date: string): string => formatPattern(date, patterns.long);

  /** "Today", "Tomorrow", "Yesterday", otherwise the capitalized short date. */
  const formatRelativeDate = (date: string): string => {
    const dayOffset = countDaysBetween(getServiceDate(), date);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    if (dayOffset === -1) return t('time.yesterday');
    return capitalizeText(formatDate(date));
  };

  /** "Jan 11–15", "Jan 29–Feb 2", "11–15 de enero"; one date with its weekday when both dates are equal. */
  const formatDateRange = (start: string, end: string): string => {
    const { date, monthDay, month } = patterns.range;
    if (start === end) return formatPattern(start, date);
    if (!parseDate(start).isSame(parseDate(end), 'month')) {
      return `${formatPattern(start, monthDay)}–${formatPattern(end, monthDay)}`;
    }
    return t('time.dayRange', {
      month: formatPattern(start, month),
      startDay: formatPattern(start, 'D'),
      endDay: formatPattern(end, 'D'),
    });
  };

  /** "March" in the current year, otherwise "March 2026". Also accepts "YYYY-MM". */
  const formatMonth = (date: string): string => {
    const isCurrentYear = parseDate(date).isSame(parseDate(getServiceDate()), 'year');
    return formatPattern(date, isCurrentYear ? 'MMMM' : patterns.monthYear);
  };

  /** "M", "Mon" or "Monday" for a weekday index; 0 is Sunday. */
  const formatWeekday = (weekday: number, width: 'narrow' | 'short' | 'long' = 'short'): string => {
    const name = formatMoment(moment.utc().day(weekday), width === 'long' ? 'dddd' : 'ddd');
    return width === 'narrow' ? name.charAt(0).toUpperCase() : name;
  };

  /** "8:42 PM" */
  const formatTimestampTime = (timestamp: Timestamp): string =>
    formatTime(getServiceTime(timestamp));

  /** "8:42 PM" today, otherwise "Fri, Jan 8, 8:42 PM". */
  const formatTimestamp = (timestamp: Timestamp): string => {
    const date = getServiceDate(timestamp);
    const time = formatTimestampTime(timestamp);
    return date === getServiceDate() ? time : `${formatDate(date)}, ${time}`;
  };

  return {
    formatClockTime,
    formatTime,
    formatTimeWindow,
    formatDate,
    formatLongDate,
    formatRelativeDate,
    formatDateRange,
    formatMonth,
    formatWeekday,
    formatTimestampTime,
    formatTimestamp,
  };
}
