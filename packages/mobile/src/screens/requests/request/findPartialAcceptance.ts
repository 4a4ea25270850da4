import { addDays } from '../../../i18n';
import type { RideRequest } from '../../../services/api';

interface PartialAcceptance {
  acceptedDates: string[];
  unacceptedDates: string[];
}

/** Splits the meeting dates of a request that was accepted for only some of them. */
export function findPartialAcceptance(request: RideRequest): PartialAcceptance | undefined {
  const { status, rideDates, rides, meetDayOffset } = request;
  const acceptedDates = rides.map(({ rideDate }) => addDays(rideDate, meetDayOffset));
  const unacceptedDates = rideDates
    .map(rideDate => addDays(rideDate, meetDayOffset))
    .filter(date => !acceptedDates.includes(date));
  const isPartial = status === 'accepted' && unacceptedDates.length > 0;
  return isPartial ? { acceptedDates, unacceptedDates } : undefined;
}
