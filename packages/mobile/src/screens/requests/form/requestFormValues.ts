// The request form's inputs and their initial values.

import type { MatchDetail, RideRequest, Trip } from '../../../services/api';
import { getDropOffPoint, getMeetingPoint, type Stop } from '../stops';
import { getMeetDate, listAvailableDates, listMeetTimes } from './schedule';

export interface RequestFormContext {
  match: MatchDetail;
  myTrip: Trip;
  /** The date of `myTrip` to preselect. */
  myTripDate?: string;
  /** The driver's offer that the request replaces. */
  offer?: RideRequest;
}

export interface RequestFormValues {
  /** Null until the user chooses; the first suggested intersection then applies. */
  meetingPoint: Stop | null;
  dropOffPoint: Stop | null;
  meetTime: string;
  rideDates: string[];
  note: string;
}

export function getDefaultValues(context: RequestFormContext): RequestFormValues {
  const { match, myTrip, myTripDate, offer } = context;
  if (offer) {
    return {
      meetingPoint: getMeetingPoint(offer),
      dropOffPoint: getDropOffPoint(offer),
      meetTime: offer.meetTime,
      rideDates: offer.rideDates,
      note: '',
    };
  }

  const meetTimes = listMeetTimes(match);
  const meetTime = meetTimes[Math.floor((meetTimes.length - 1) / 2)] ?? match.sharedWindowStart;
  const preferredMeetDate = myTripDate && getMeetDate(myTripDate, myTrip.windowStart, meetTime);
  const candidateDates = listAvailableDates(match).filter(
    rideDate =>
      !preferredMeetDate ||
      getMeetDate(rideDate, match.driverWindowStart, meetTime) === preferredMeetDate,
  );
  return {
    meetingPoint: null,
    dropOffPoint: null,
    meetTime,
    rideDates: candidateDates.slice(0, 1),
    note: '',
  };
}
