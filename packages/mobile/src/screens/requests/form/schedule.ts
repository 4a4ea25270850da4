// The dates and meeting times that the request form offers.

import { addDays, addMinutes, countMinutesBetween, groupByWeek, parseTime } from '../../../i18n';
import type { DateOption, MatchDetail } from '../../../services/api';

const MEET_TIME_STEP_MINUTES = 5;

export interface MeetDateOption extends DateOption {
  /** The calendar date of the meeting; `rideDate` is the date of the driver's trip. */
  meetDate: string;
}

/** Returns both ends of the shared window and every multiple of five minutes between them. */
export function listMeetTimes({ sharedWindowStart, sharedWindowEnd }: MatchDetail): string[] {
  const minuteCount = countMinutesBetween(sharedWindowStart, sharedWindowEnd);
  const times = Array.from({ length: minuteCount + 1 }, (_, offset) =>
    addMinutes(sharedWindowStart, offset),
  );
  return times.filter(
    (time, offset) =>
      offset === 0 ||
      offset === minuteCount ||
      parseTime(time).minute() % MEET_TIME_STEP_MINUTES === 0,
  );
}

/** A `meetTime` before `windowStart` is after midnight, on the day after `tripDate`. */
export function getMeetDate(tripDate: string, windowStart: string, meetTime: string): string {
  return meetTime < windowStart ? addDays(tripDate, 1) : tripDate;
}

export function listAvailableDates({ dateOptions }: MatchDetail): string[] {
  return dateOptions
    .filter(({ availability }) => availability === 'available')
    .map(({ rideDate }) => rideDate);
}

/** Groups the date options by the Sunday-to-Saturday week of their meeting. */
export function groupDatesByWeek(match: MatchDetail, meetTime: string): MeetDateOption[][] {
  const options = match.dateOptions.map(option => ({
    ...option,
    meetDate: getMeetDate(option.rideDate, match.driverWindowStart, meetTime),
  }));
  return [...groupByWeek(options, option => option.meetDate).values()];
}
