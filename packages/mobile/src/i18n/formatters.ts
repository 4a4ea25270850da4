// Formatters bound to a language. Components call useFormatters; other code calls getFormatters.

import { useTranslation } from 'react-i18next';

import type { PublicUser } from '../services/api/generated';
import { getServiceDate, getWeekday, parseDate } from './calendar';
import { capitalizeText, createDateFormatters } from './dateFormatters';
import { i18n } from './instance';
import type { Language } from './types';
import { useClockValue } from './useClockValue';

export { capitalizeText };

type CarDescription = Partial<Pick<PublicUser, 'carMake' | 'carModel' | 'carColor'>>;

/** Returns the street names of a label such as "York Blvd & Avenue 50". */
export function splitIntersectionLabel(label: string): string[] {
  return label.split(' & ');
}

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const dateFormatters = createDateFormatters(language, t);
  const locale = `${language}-US`;
  const currencyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  /** "$1.46" from the API's decimal string. */
  const formatMoney = (amount: string): string => currencyFormat.format(Number(amount));

  /** "1,204.5" */
  const formatNumber = (value: number | string): string => numberFormat.format(Number(value));

  /** "22.9 mi" */
  const formatDistance = (miles: number | string): string => `${formatNumber(miles)} mi`;

  /** "Ana, Jordan and Luis" */
  const formatList = (items: readonly string[]): string => {
    const last = items.at(-1) ?? '';
    if (items.length < 2) return last;
    const leading = items.slice(0, -1).join(', ');
    // Spanish "y" becomes "e" before the vowel sound /i/: "Ana e Isabel".
    const key = /^h?[ií](?![aeo])/i.test(last) ? 'list.beforeVowelI' : 'list.default';
    return t(key, { leading, last });
  };

  /** "Weekdays", "Every day", "Mon, Tue and Thu" */
  const formatWeekdays = (weekdays: readonly number[]): string => {
    const sortedWeekdays = [...weekdays].sort((left, right) => left - right);
    const pattern = sortedWeekdays.join('');
    if (pattern === '0123456') return t('time.everyDay');
    if (pattern === '12345') return t('time.weekdays');
    if (pattern === '06') return t('time.weekends');
    return capitalizeText(formatList(sortedWeekdays.map(day => dateFormatters.formatWeekday(day))));
  };

  /** "Mon 11, Tue 12 and Thu 14", for the dates of one request. */
  const formatDayList = (dates: readonly string[]): string => {
    // The Spanish abbreviation in "mar 5" also reads as March.
    const weekdayWidth = language === 'es' ? 'long' : 'short';
    const formatDay = (date: string): string =>
      `${dateFormatters.formatWeekday(getWeekday(date), weekdayWidth)}\u00A0${parseDate(date).date()}`;
    return formatList(dates.map(formatDay));
  };

  /** "York Blvd & Avenue 50", "York Blvd y Avenue 50" */
  const formatIntersection = (label: string): string =>
    splitIntersectionLabel(label).join(t('intersectionSeparator'));

  /** "Silver Honda CR-V", "Honda CR-V plateado"; empty when no field is set. */
  const formatCar = ({ carMake, carModel, carColor }: CarDescription): string => {
    const color = carColor && t(`carColors.${carColor}`);
    const name = [carMake, carModel].filter(Boolean).join(' ');
    if (!color) return capitalizeText(name);
    return capitalizeText(
      t('carDescription', { color: color.toLowerCase(), name: name || t('car') }),
    );
  };

  return {
    ...dateFormatters,
    formatMoney,
    formatNumber,
    formatDistance,
    formatList,
    formatWeekdays,
    formatDayList,
    formatIntersection,
    formatCar,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLanguage = { en: createFormatters('en'), es: createFormatters('es') };

export function getFormatters(language: Language): Formatters {
  return formattersByLanguage[language];
}

/** Returns the current language outside React. */
export function getLanguage(): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}

/** Re-renders the caller when the Los Angeles date changes, since relative dates depend on it. */
export function useFormatters(): Formatters {
  useClockValue(getServiceDate);
  return getFormatters(useLanguage());
}
