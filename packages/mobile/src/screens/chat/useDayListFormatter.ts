import { getWeekday, parseDate, useFormatters, useLanguage } from '../../i18n';

/** Returns a function that writes one request's dates as "Mon 11, Tue 12 and Thu 14". */
export function useDayListFormatter(): (dates: readonly string[]) => string {
  const { formatList, formatWeekday } = useFormatters();
  // The Spanish abbreviation in "mar 5" also reads as March.
  const weekdayWidth = useLanguage() === 'es' ? 'long' : 'short';
  const formatDay = (date: string): string =>
    `${formatWeekday(getWeekday(date), weekdayWidth)}\u00A0${parseDate(date).date()}`;
  return dates => formatList(dates.map(formatDay));
}
