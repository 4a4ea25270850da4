// Valid API responses. By default Jordan, the current user, rides with Marisol.

import polyline from '@mapbox/polyline';

import type * as Api from '../src/services/api';

const createFactory =
  <Value>(defaults: Value) =>
  (overrides: Partial<Value> = {}): Value => ({ ...defaults, ...overrides });

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export const buildErrorBody = createFactory<Api.ErrorBody>({
  code: 'conflict',
  message: 'That day is full.',
  field: null,
});

export const buildProfile = createFactory<Api.Profile>({
  firstName: 'Jordan',
  photoUrl: null,
  homeLabel: 'York Blvd & Avenue 54',
  homeArea: 'Highland Park',
  homeLat: 34.12,
  homeLng: -118.2,
  carMake: null,
  carModel: null,
  carColor: null,
  licensePlate: null,
  mpg: null,
  seats: null,
});

export const buildAccount = createFactory<Api.Account>({
  id: 'user-jordan',
  email: 'jordan@example.com',
  locale: 'en',
  fuelPricePerGal: '4.80',
  profile: buildProfile(),
});

export const buildPublicUser = createFactory<Api.PublicUser>({
  id: 'user-marisol',
  firstName: 'Marisol',
  photoUrl: null,
  carMake: 'Honda',
  carModel: 'CR-V',
  carColor: 'silver',
  joinedMonth: '2026-03-01',
  completedRideCount: 86,
  ridesTogetherCount: 12,
  isActiveThisWeek: true,
});

export const buildBadges = createFactory<Api.Badges>({ pendingRequestCount: 0, unreadChats: [] });

const AREAS = { originArea: 'Highland Park', destArea: 'Santa Monica' };

const ROUTE_AND_SCHEDULE = {
  ...AREAS,
  originLat: 34.12,
  originLng: -118.2,
  destLat: 34.03,
  destLng: -118.47,
  polyline: polyline.encode([
    [34.12, -118.2],
    [34.03, -118.47],
  ]),
  distanceMiles: 22.9,
  windowStart: '07:00',
  windowEnd: '07:30',
  days: [1, 2, 3, 4, 5],
  date: null,
};

const STOPS = {
  meetLabel: 'York Blvd & Avenue 50',
  meetLat: 34.1215,
  meetLng: -118.2065,
  dropOffLabel: null,
  dropOffLat: null,
  dropOffLng: null,
};

export const buildTrip = createFactory<Api.Trip>({
  ...ROUTE_AND_SCHEDULE,
  id: 'trip-jordan',
  ownerId: 'user-jordan',
  role: 'rider',
  originLabel: 'York Blvd & Avenue 54',
  destLabel: 'Colorado Ave & 26th St',
  seatsTotal: null,
  status: 'open',
  outboundTripId: null,
  upcomingRideCount: 0,
  pendingRequestCount: 0,
  isRouteLocked: false,
  createdAt: '2027-01-04T18:00:00Z',
});

export const buildPublicTrip = createFactory<Api.PublicTrip>({
  ...ROUTE_AND_SCHEDULE,
  id: 'trip-marisol',
  role: 'driver',
});

export const buildMatch = createFactory<Api.Match>({
  myTripId: 'trip-jordan',
  trip: buildPublicTrip(),
  neighbor: buildPublicUser(),
  originDistance: 'under_one_mile',
  destDistance: 'under_one_mile',
  seatsFree: 2,
  maxShare: '3.34',
});

export const buildMatchDetail = createFactory<Api.MatchDetail>({
  ...buildMatch(),
  sharedWindowStart: '07:00',
  sharedWindowEnd: '07:30',
  driverWindowStart: '07:00',
  dateOptions: [
    { rideDate: '2027-01-12', availability: 'available' },
    { rideDate: '2027-01-13', availability: 'full' },
    { rideDate: '2027-01-14', availability: 'available' },
  ],
  pendingRequest: null,
});

export const buildRideRequest = createFactory<Api.RideRequest>({
  ...AREAS,
  ...STOPS,
  id: 'request-1',
  replacedById: null,
  fromUserId: 'user-jordan',
  toUserId: 'user-marisol',
  fromTripId: 'trip-jordan',
  toTripId: 'trip-marisol',
  fromRole: 'rider',
  direction: 'outgoing',
  neighbor: buildPublicUser(),
  meetTime: '07:10',
  meetDayOffset: 0,
  note: '',
  rideDates: ['2027-01-12', '2027-01-14'],
  fullDates: [],
  bookedDates: [],
  maxShare: '3.34',
  status: 'pending',
  rides: [],
  createdAt: '2027-01-11T04:42:00Z',
});

export const buildRide = createFactory<Api.Ride>({
  ...AREAS,
  ...STOPS,
  id: 'ride-1',
  requestId: 'request-1',
  driverId: 'user-marisol',
  riderId: 'user-jordan',
  driverTripId: 'trip-marisol',
  myTripId: 'trip-jordan',
  role: 'rider',
  neighbor: buildPublicUser(),
  licensePlate: '8ABC123',
  rideDate: '2027-01-12',
  myTripDate: '2027-01-12',
  meetAt: '2027-01-12T15:10:00Z',
  earlyStartBefore: '2027-01-12T14:00:00Z',
  state: 'scheduled',
  startedAt: null,
  endedAt: null,
  cancelledByRole: null,
  needsConfirmation: false,
  isReturnRideMissing: false,
  distanceMiles: 10,
  costTotal: '2.92',
  shareEach: '1.46',
  costSplit: {
    mpg: 25,
    fuelPricePerGal: '4.80',
    wearPerMile: '0.10',
    fuelCost: '1.92',
    wearCost: '1.00',
    riderCount: 1,
    driverShare: '1.46',
    maxShare: '1.46',
  },
  settled: false,
  settledBy: null,
  settledAt: null,
});

export const buildRideDetail = createFactory<Api.RideDetail>({ ...buildRide(), otherRides: [] });

export const buildDriverLocation = createFactory<Api.DriverLocation>({
  rideId: 'ride-1',
  lat: 34.13,
  lng: -118.22,
  heading: 135,
  updatedAt: '2027-01-11T15:04:00Z',
  ageSeconds: 0,
  hasArrived: false,
  etaMinutes: 6,
  progress: 0.25,
  polyline: polyline.encode([
    [34.13, -118.22],
    [STOPS.meetLat, STOPS.meetLng],
  ]),
});

export const buildBalance = createFactory<Api.Balance>({
  id: 'user-marisol',
  neighbor: buildPublicUser(),
  amount: '-1.46',
  rides: [
    {
      id: 'ride-1',
      role: 'rider',
      meetAt: '2027-01-08T15:10:00Z',
      destArea: 'Santa Monica',
      shareEach: '1.46',
    },
  ],
});

export const buildChat = createFactory<Api.Chat>({
  requestId: 'request-1',
  requestStatus: 'accepted',
  myRole: 'rider',
  neighbor: buildPublicUser(),
  isReadOnly: false,
  meeting: {
    meetLabel: STOPS.meetLabel,
    meetAt: '2027-01-12T15:10:00Z',
    rideId: 'ride-1',
    rideState: 'scheduled',
  },
  events: [],
});

export const buildMessage = createFactory<Api.Message>({
  id: 'message-1',
  requestId: 'request-1',
  sequence: 1,
  senderId: 'user-marisol',
  body: 'On my way, see you soon',
  sentAt: '2027-01-11T15:02:00Z',
});

export const buildGeocodeResult = createFactory<Api.GeocodeResult>({
  label: 'York Blvd & Figueroa St',
  area: 'Highland Park',
  lat: 34.1165,
  lng: -118.1855,
  precision: 'intersection',
  isApproximate: false,
  needsPin: false,
});

export const buildIntersection = createFactory<Api.Intersection>({
  label: 'York Blvd & Avenue 50',
  area: 'Highland Park',
  lat: 34.1213,
  lng: -118.2065,
  walkingMinutes: 4,
  isApproximate: false,
});

export const buildChatEvent = createFactory<Api.ChatEvent>({
  id: 'ride_started:ride-1',
  kind: 'ride_started',
  occurredAt: '2027-01-11T15:01:00Z',
  actor: 'neighbor',
  rideDates: ['2027-01-11'],
  note: null,
  amount: null,
});

export const buildPushNotification = createFactory<Api.PushNotification>({
  id: 'notification-1',
  type: 'message',
  kind: 'message_received',
  title: 'Marisol sent you a message',
  body: 'On my way, see you soon',
  subject: 'chat',
  tripId: null,
  myTripId: null,
  requestId: 'request-1',
  rideId: null,
  createdAt: '2027-01-11T15:02:00Z',
});
