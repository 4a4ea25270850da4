// Date and time arithmetic in the service area's time zone, independent of the device's zone.
// A date is "YYYY-MM-DD", a time is "HH:mm" and a timestamp is ISO 8601 or epoch milliseconds.

import moment, { type Moment } from 'moment-timezone';

const SERVICE_TIME_ZONE = 'America/Los_Angeles';

/** Weekday indexes; 0 is Sunday. */
export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const MINUTES_PER_DAY = 24 * 60;

export type Timestamp = string | number;

export function parseDate(date: string): Moment {
  return moment.utc(date, DATE_FORMAT);
}

export function parseTime(time: string): Moment {
  return moment.utc(time, TIME_FORMAT);
}

export function parseTimestamp(timestamp: Timestamp): Moment {
  return moment(timestamp).tz(SERVICE_TIME_ZONE);
}

/** Returns the Los Angeles date at `timestamp`, which defaults to the current time. */
export function getServiceDate(timestamp: Timestamp = Date.now()): string {
  return parseTimestamp(timestamp).format(DATE_FORMAT);
}

/** Returns the Los Angeles wall-clock time at `timestamp`, which defaults to the current time. */
export function getServiceTime(timestamp: Timestamp = Date.now()): string {
  return parseTimestamp(timestamp).format(TIME_FORMAT);
}

/** Returns the weekday index of `date`; 0 is Sunday. */
export function getWeekday(date: string): number {
  return parseDate(date).day();
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekday(date));
}

/** Groups `items` by the first date of their week, in their original order. */
export function groupByWeek<Item>(
  items: readonly Item[],
  getDate: (item: Item) => string,
): Map<string, Item[]> {
  const weeks = new Map<string, Item[]>();
  for (const item of items) {
    const weekStart = getWeekStart(getDate(item));
    weeks.set(weekStart, [...(weeks.get(weekStart) ?? []), item]);
  }
  return weeks;
}

/** Wraps around midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  return parseTime(time).add(minuteCount, 'minutes').format(TIME_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** An `endTime` before `startTime` falls on the next day. */
export function countMinutesBetween(startTime: string, endTime: string): number {
  const minuteCount = moment.duration(endTime).subtract(moment.duration(startTime)).asMinutes();
  return (minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
