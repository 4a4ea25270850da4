// The trip form's values, and their conversion from and to the API's types.

import { addDays, addMinutes, getServiceDate } from '../../../i18n';
import type {
  MatchSuggestion,
  Profile,
  Role,
  Trip,
  TripSchedule,
  TripUpdate,
} from '../../../services/api';
import { getHomePlace, type Place } from '../../places';
import { DEFAULT_SEAT_COUNT } from '../seats';

export type TripWindow = Pick<TripSchedule, 'windowStart' | 'windowEnd'>;

export interface TripFormValues {
  role: Role;
  origin: Place | null;
  destination: Place | null;
  window: TripWindow;
  recurrence: 'weekly' | 'once';
  days: number[];
  date: string;
  seatsTotal: number;
  /** Null without a return trip. */
  returnWindow: TripWindow | null;
  /** Whether an edit also applies to the other direction of a round trip. */
  updateLinkedTrip: boolean;
}

const DEFAULT_WINDOW: TripWindow = { windowStart: '07:00', windowEnd: '07:30' };
const DEFAULT_DAYS = [1, 2, 3, 4, 5];
const RETURN_OFFSET_MINUTES = 10 * 60;
const RETURN_WINDOW_MINUTES = 45;

function buildScheduleValues({ windowStart, windowEnd, days, date }: TripSchedule) {
  return {
    window: { windowStart, windowEnd },
    recurrence: date ? 'once' : 'weekly',
    days: days ?? DEFAULT_DAYS,
    date: date ?? addDays(getServiceDate(), 1),
    returnWindow: null,
    updateLinkedTrip: true,
  } as const;
}

export function buildNewTripValues(profile: Profile | null | undefined): TripFormValues {
  const hasCar = Boolean(profile?.carMake ?? profile?.carModel ?? profile?.seats);
  return {
    ...buildScheduleValues({ ...DEFAULT_WINDOW, days: DEFAULT_DAYS, date: null }),
    role: hasCar ? 'driver' : 'rider',
    origin: profile ? getHomePlace(profile) : null,
    destination: null,
    seatsTotal: profile?.seats ?? DEFAULT_SEAT_COUNT,
  };
}

export function buildExistingTripValues(trip: Trip, suggestion?: MatchSuggestion): TripFormValues {
  return {
    ...buildScheduleValues(suggestion?.schedule ?? trip),
    role: suggestion?.role ?? trip.role,
    origin: {
      label: trip.originLabel,
      area: trip.originArea,
      lat: trip.originLat,
      lng: trip.originLng,
    },
    destination: {
      label: trip.destLabel,
      area: trip.destArea,
      lat: trip.destLat,
      lng: trip.destLng,
    },
    seatsTotal: trip.seatsTotal ?? DEFAULT_SEAT_COUNT,
  };
}

/** Returns a window one commute and one workday after `outboundWindow`. */
export function buildReturnWindow(outboundWindow: TripWindow): TripWindow {
  const windowStart = addMinutes(outboundWindow.windowStart, RETURN_OFFSET_MINUTES);
  return { windowStart, windowEnd: addMinutes(windowStart, RETURN_WINDOW_MINUTES) };
}

export function isReturnOnNextDay(outboundWindow: TripWindow, returnWindow: TripWindow): boolean {
  return returnWindow.windowStart <= outboundWindow.windowStart;
}

export function buildTripUpdate(values: TripFormValues): TripUpdate {
  const { role, origin, destination, recurrence } = values;
  if (!origin || !destination) {
    throw new Error('values.origin and values.destination must be validated before a submit');
  }
  return {
    ...values.window,
    role,
    originLabel: origin.label,
    originLat: origin.lat,
    originLng: origin.lng,
    destLabel: destination.label,
    destLat: destination.lat,
    destLng: destination.lng,
    days: recurrence === 'weekly' ? values.days : null,
    date: recurrence === 'once' ? values.date : null,
    seatsTotal: role === 'driver' ? values.seatsTotal : null,
  };
}
