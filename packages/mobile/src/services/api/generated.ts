import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: queryArg => ({
        url: `/geocode`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    reverseGeocode: build.query<ReverseGeocodeApiResponse, ReverseGeocodeApiArg>({
      query: queryArg => ({
        url: `/geocode/reverse`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    listIntersections: build.query<ListIntersectionsApiResponse, ListIntersectionsApiArg>({
      query: queryArg => ({
        url: `/intersections`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    acknowledgeNotifications: build.mutation<
      AcknowledgeNotificationsApiResponse,
      AcknowledgeNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications/acknowledge`,
        method: 'POST',
        body: queryArg.notificationAcknowledgement,
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: queryArg => ({ url: `/devices`, method: 'POST', body: queryArg.deviceRegistration }),
    }),
    getPrefs: build.query<GetPrefsApiResponse, GetPrefsApiArg>({
      query: () => ({ url: `/prefs` }),
    }),
    updatePrefs: build.mutation<UpdatePrefsApiResponse, UpdatePrefsApiArg>({
      query: queryArg => ({ url: `/prefs`, method: 'PUT', body: queryArg.notificationPrefs }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SearchPlacesApiResponse = /** status 200 Successful Response */ GeocodeResultPage;
export type SearchPlacesApiArg = {
  q: string;
};
export type ReverseGeocodeApiResponse = /** status 200 Successful Response */ ReverseGeocodeResult;
export type ReverseGeocodeApiArg = {
  lat: number;
  lng: number;
};
export type ListIntersectionsApiResponse = /** status 200 Successful Response */ IntersectionPage;
export type ListIntersectionsApiArg = {
  lat: number;
  lng: number;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PushNotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  notificationAcknowledgement: NotificationAcknowledgement;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type GetPrefsApiResponse = /** status 200 Successful Response */ NotificationPrefs;
export type GetPrefsApiArg = void;
export type UpdatePrefsApiResponse = /** status 200 Successful Response */ NotificationPrefs;
export type UpdatePrefsApiArg = {
  notificationPrefs: NotificationPrefs;
};
export type GeocodePrecision = 'address' | 'intersection' | 'landmark' | 'street' | 'area' | 'zip';
export type GeocodeResult = {
  label: string;
  /** The neighborhood or city. It equals `label` when the result is that area itself. */
  area: string;
  lat: number;
  lng: number;
  precision: GeocodePrecision;
  /** The user must see the point on the map, to confirm or move it. */
  isApproximate: boolean;
  /** The point is only the middle of a street, area or ZIP code, so the user must place a pin. */
  needsPin: boolean;
};
export type GeocodeResultPage = {
  items: GeocodeResult[];
  nextCursor: string | null;
  /** The query names a known place outside the county. `items` may hold namesakes inside it. */
  isOutsideServiceArea: boolean;
};
export type ErrorBody = {
  code: string;
  message: string;
  field: string | null;
};
export type Intersection = {
  /** Two street names joined by ` & `, such as `York Blvd & Avenue 50`. */
  label: string;
  area: string;
  lat: number;
  lng: number;
  walkingMinutes: number;
  isApproximate: boolean;
};
export type ReverseGeocodeResult = {
  /** The nearest corner if one is near, else the area. Null outside the service area. */
  label: string | null;
  /** Null outside the service area. */
  area: string | null;
  nearestIntersection: Intersection | null;
  isInServiceArea: boolean;
};
export type IntersectionPage = {
  items: Intersection[];
  nextCursor: string | null;
};
export type NotificationType = 'match' | 'request' | 'response' | 'message' | 'setoff' | 'settled';
export type NotificationKind =
  | 'match_found'
  | 'request_received'
  | 'offer_received'
  | 'request_accepted'
  | 'request_declined'
  | 'request_cancelled'
  | 'request_expired'
  | 'ride_cancelled'
  | 'ride_unconfirmed'
  | 'message_received'
  | 'ride_started'
  | 'ride_settled'
  | 'settlement_undone';
export type NotificationSubject = 'match' | 'request' | 'chat' | 'ride' | 'settlement';
export type PushNotification = {
  id: string;
  type: NotificationType;
  kind: NotificationKind;
  title: string;
  body: string;
  subject: NotificationSubject;
  tripId: string | null;
  myTripId: string | null;
  requestId: string | null;
  rideId: string | null;
  createdAt: string;
};
export type PushNotificationPage = {
  items: PushNotification[];
  nextCursor: string | null;
};
export type NotificationAcknowledgement = {
  ids: string[];
};
export type DevicePlatform = 'android' | 'ios';
export type DeviceRegistration = {
  /** The app's installation ID. */
  token: string;
  platform: DevicePlatform;
};
export type NotificationPrefs = {
  match: boolean;
  request: boolean;
  response: boolean;
  message: boolean;
  setoff: boolean;
  settled: boolean;
  /** Whether notifications that no device acknowledges are mailed. */
  email: boolean;
};
