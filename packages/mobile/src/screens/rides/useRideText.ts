import { useTranslation } from 'react-i18next';

import { useUserName } from '../../hooks';
import { getServiceDate, parseTimestamp, useFormatters, type Timestamp } from '../../i18n';
import type { PublicUser, Ride } from '../../services/api';

/** Joins the non-empty `parts` of a one-line summary. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The `rides` translations, the app's formatters, and the phrases that several screens share. */
export function useRideText() {
  const { t } = useTranslation(['rides', 'common']);
  const formatters = useFormatters();
  const getUserName = useUserName();

  /** "Ana" or "a former member". Pass a sentence that can start with it to `capitalizeText`. */
  const getNameInSentence = (user: PublicUser | null): string =>
    user?.firstName ?? t('formerMember');

  /** `count` is the hour, because Spanish says "a la 1:10" but "a las 7:10". */
  const getTimeOptions = (timestamp: Timestamp): { time: string; count: number } => ({
    time: formatters.formatTimestampTime(timestamp),
    count: parseTimestamp(timestamp).hour() % 12,
  });

  return {
    ...formatters,
    t,
    getUserName,
    getNameInSentence,
    getTimeOptions,
    /** "at 7:10 AM" */
    formatAtTime: (timestamp: Timestamp): string => t('atTime', getTimeOptions(timestamp)),
    /** "Mon, Jan 11" */
    formatDay: (timestamp: Timestamp): string => formatters.formatDate(getServiceDate(timestamp)),
    /** "Tomorrow" */
    formatRelativeDay: (timestamp: Timestamp): string =>
      formatters.formatRelativeDate(getServiceDate(timestamp)),
    /** "Ana and Jordan" */
    formatNames: (rides: readonly Ride[]): string =>
      formatters.formatList(rides.map(ride => getUserName(ride.neighbor))),
    /** "Ana and a former member" */
    formatNamesInSentence: (rides: readonly Ride[]): string =>
      formatters.formatList(rides.map(ride => getNameInSentence(ride.neighbor))),
  };
}
