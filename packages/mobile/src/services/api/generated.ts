import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: queryArg => ({ url: `/auth/session`, method: 'POST', body: queryArg.sessionCreate }),
    }),
    deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: queryArg => ({ url: `/me`, method: 'PUT', body: queryArg.profileUpdate }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.accountUpdate }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: () => ({ url: `/me/photo`, method: 'DELETE' }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: queryArg => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/photo`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: queryArg => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: queryArg => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: queryArg => ({ url: `/reports`, method: 'POST', body: queryArg.reportCreate }),
    }),
    createRequestReport: build.mutation<CreateRequestReportApiResponse, CreateRequestReportApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/reports`,
        method: 'POST',
        body: queryArg.reportFields,
      }),
    }),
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
    listTrips: build.query<ListTripsApiResponse, ListTripsApiArg>({
      query: () => ({ url: `/trips` }),
    }),
    createTrip: build.mutation<CreateTripApiResponse, CreateTripApiArg>({
      query: queryArg => ({ url: `/trips`, method: 'POST', body: queryArg.tripCreate }),
    }),
    estimateTrip: build.query<EstimateTripApiResponse, EstimateTripApiArg>({
      query: queryArg => ({
        url: `/trips/estimate`,
        params: {
          originLat: queryArg.originLat,
          originLng: queryArg.originLng,
          destLat: queryArg.destLat,
          destLng: queryArg.destLng,
        },
      }),
    }),
    getTrip: build.query<GetTripApiResponse, GetTripApiArg>({
      query: queryArg => ({ url: `/trips/${encodeURIComponent(String(queryArg.tripId))}` }),
    }),
    updateTrip: build.mutation<UpdateTripApiResponse, UpdateTripApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
        method: 'PUT',
        body: queryArg.tripUpdate,
        params: {
          updateLinkedTrip: queryArg.updateLinkedTrip,
        },
      }),
    }),
    deleteTrip: build.mutation<DeleteTripApiResponse, DeleteTripApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
        method: 'DELETE',
      }),
    }),
    createReturnTrip: build.mutation<CreateReturnTripApiResponse, CreateReturnTripApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/return`,
        method: 'POST',
        body: queryArg.returnTripCreate,
      }),
    }),
    pauseTrip: build.mutation<PauseTripApiResponse, PauseTripApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/pause`,
        method: 'POST',
        params: {
          cancelRides: queryArg.cancelRides,
        },
      }),
    }),
    resumeTrip: build.mutation<ResumeTripApiResponse, ResumeTripApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/resume`,
        method: 'POST',
      }),
    }),
    listTripOccurrences: build.query<ListTripOccurrencesApiResponse, ListTripOccurrencesApiArg>({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/occurrences`,
      }),
    }),
    cancelTripOccurrence: build.mutation<
      CancelTripOccurrenceApiResponse,
      CancelTripOccurrenceApiArg
    >({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/occurrences/${encodeURIComponent(String(queryArg.rideDate))}/cancel`,
        method: 'POST',
      }),
    }),
    restoreTripOccurrence: build.mutation<
      RestoreTripOccurrenceApiResponse,
      RestoreTripOccurrenceApiArg
    >({
      query: queryArg => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/occurrences/${encodeURIComponent(String(queryArg.rideDate))}/restore`,
        method: 'POST',
      }),
    }),
    listMatches: build.query<ListMatchesApiResponse, ListMatchesApiArg>({
      query: queryArg => ({
        url: `/matches`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          tripId: queryArg.tripId,
          date: queryArg.date,
        },
      }),
    }),
    listMatchSuggestions: build.query<ListMatchSuggestionsApiResponse, ListMatchSuggestionsApiArg>({
      query: queryArg => ({
        url: `/matches/suggestions`,
        params: {
          tripId: queryArg.tripId,
        },
      }),
    }),
    getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.myTripId))}/${encodeURIComponent(String(queryArg.tripId))}`,
      }),
    }),
    listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
      query: queryArg => ({
        url: `/requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          direction: queryArg.direction,
        },
      }),
    }),
    createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
      query: queryArg => ({ url: `/requests`, method: 'POST', body: queryArg.rideRequestCreate }),
    }),
    listRepeatSuggestions: build.query<
      ListRepeatSuggestionsApiResponse,
      ListRepeatSuggestionsApiArg
    >({
      query: () => ({ url: `/requests/repeat-suggestions` }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: queryArg => ({ url: `/requests/${encodeURIComponent(String(queryArg.requestId))}` }),
    }),
    acceptRequest: build.mutation<AcceptRequestApiResponse, AcceptRequestApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/accept`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    declineRequest: build.mutation<DeclineRequestApiResponse, DeclineRequestApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: 'POST',
      }),
    }),
    cancelRequest: build.mutation<CancelRequestApiResponse, CancelRequestApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: 'POST',
      }),
    }),
    listRides: build.query<ListRidesApiResponse, ListRidesApiArg>({
      query: queryArg => ({
        url: `/rides`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          scope: queryArg.scope,
        },
      }),
    }),
    getRideSummary: build.query<GetRideSummaryApiResponse, GetRideSummaryApiArg>({
      query: () => ({ url: `/rides/summary` }),
    }),
    getRide: build.query<GetRideApiResponse, GetRideApiArg>({
      query: queryArg => ({ url: `/rides/${encodeURIComponent(String(queryArg.rideId))}` }),
    }),
    startRide: build.mutation<StartRideApiResponse, StartRideApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/start`,
        method: 'POST',
      }),
    }),
    endRide: build.mutation<EndRideApiResponse, EndRideApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/end`,
        method: 'POST',
        params: {
          scope: queryArg.scope,
        },
      }),
    }),
    cancelRide: build.mutation<CancelRideApiResponse, CancelRideApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/cancel`,
        method: 'POST',
        params: {
          scope: queryArg.scope,
        },
      }),
    }),
    confirmRideCompletion: build.mutation<
      ConfirmRideCompletionApiResponse,
      ConfirmRideCompletionApiArg
    >({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/confirm`,
        method: 'POST',
        body: queryArg.rideConfirmation,
      }),
    }),
    settleRide: build.mutation<SettleRideApiResponse, SettleRideApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/settle`,
        method: 'POST',
      }),
    }),
    unsettleRide: build.mutation<UnsettleRideApiResponse, UnsettleRideApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/unsettle`,
        method: 'POST',
      }),
    }),
    getDriverLocation: build.query<GetDriverLocationApiResponse, GetDriverLocationApiArg>({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/location`,
      }),
    }),
    updateDriverLocation: build.mutation<
      UpdateDriverLocationApiResponse,
      UpdateDriverLocationApiArg
    >({
      query: queryArg => ({
        url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/location`,
        method: 'PUT',
        body: queryArg.driverLocationUpdate,
      }),
    }),
    listBalances: build.query<ListBalancesApiResponse, ListBalancesApiArg>({
      query: () => ({ url: `/balances` }),
    }),
    settleBalance: build.mutation<SettleBalanceApiResponse, SettleBalanceApiArg>({
      query: queryArg => ({ url: `/balances/settle`, method: 'POST', body: queryArg.settlement }),
    }),
    unsettleBalance: build.mutation<UnsettleBalanceApiResponse, UnsettleBalanceApiArg>({
      query: queryArg => ({ url: `/balances/unsettle`, method: 'POST', body: queryArg.settlement }),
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
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          requestId: queryArg.requestId,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({ url: `/messages`, method: 'POST', body: queryArg.messageCreate }),
    }),
    getChat: build.query<GetChatApiResponse, GetChatApiArg>({
      query: queryArg => ({ url: `/chats/${encodeURIComponent(String(queryArg.requestId))}` }),
    }),
    markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>({
      query: queryArg => ({
        url: `/chats/${encodeURIComponent(String(queryArg.requestId))}/read`,
        method: 'POST',
        body: queryArg.chatReadMarker,
      }),
    }),
    getBadges: build.query<GetBadgesApiResponse, GetBadgesApiArg>({
      query: () => ({ url: `/badges` }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CreateSessionApiResponse = /** status 200 Successful Response */ SessionToken;
export type CreateSessionApiArg = {
  sessionCreate: SessionCreate;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Account;
export type GetMeApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Account;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type DeletePhotoApiResponse = /** status 200 Successful Response */ Account;
export type DeletePhotoApiArg = void;
export type GetPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type GetPhotoApiArg = {
  userId: string;
  token: string;
};
export type ListBlocksApiResponse = /** status 200 Successful Response */ BlockedUserPage;
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type CreateRequestReportApiResponse = unknown;
export type CreateRequestReportApiArg = {
  requestId: string;
  reportFields: ReportFields;
};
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
export type ListTripsApiResponse = /** status 200 Successful Response */ TripPage;
export type ListTripsApiArg = void;
export type CreateTripApiResponse = /** status 201 Successful Response */ Trip;
export type CreateTripApiArg = {
  tripCreate: TripCreate;
};
export type EstimateTripApiResponse = /** status 200 Successful Response */ TripEstimate;
export type EstimateTripApiArg = {
  originLat: number;
  originLng: number;
  destLat: number;
  destLng: number;
};
export type GetTripApiResponse = /** status 200 Successful Response */ Trip;
export type GetTripApiArg = {
  tripId: string;
};
export type UpdateTripApiResponse = /** status 200 Successful Response */ Trip;
export type UpdateTripApiArg = {
  tripId: string;
  updateLinkedTrip?: boolean;
  tripUpdate: TripUpdate;
};
export type DeleteTripApiResponse = unknown;
export type DeleteTripApiArg = {
  tripId: string;
};
export type CreateReturnTripApiResponse = /** status 201 Successful Response */ Trip;
export type CreateReturnTripApiArg = {
  tripId: string;
  returnTripCreate: ReturnTripCreate;
};
export type PauseTripApiResponse = /** status 200 Successful Response */ Trip;
export type PauseTripApiArg = {
  tripId: string;
  cancelRides?: boolean;
};
export type ResumeTripApiResponse = /** status 200 Successful Response */ Trip;
export type ResumeTripApiArg = {
  tripId: string;
};
export type ListTripOccurrencesApiResponse =
  /** status 200 Successful Response */ TripOccurrencePage;
export type ListTripOccurrencesApiArg = {
  tripId: string;
};
export type CancelTripOccurrenceApiResponse = unknown;
export type CancelTripOccurrenceApiArg = {
  tripId: string;
  rideDate: string;
};
export type RestoreTripOccurrenceApiResponse = unknown;
export type RestoreTripOccurrenceApiArg = {
  tripId: string;
  rideDate: string;
};
export type ListMatchesApiResponse = /** status 200 Successful Response */ MatchPage;
export type ListMatchesApiArg = {
  cursor?: string | null;
  limit?: number;
  /** One of the caller's trips; by default, all that are open. */
  tripId?: string | null;
  /** Only matches with a seat on this date of the caller's trip. */
  date?: string | null;
};
export type ListMatchSuggestionsApiResponse =
  /** status 200 Successful Response */ MatchSuggestionPage;
export type ListMatchSuggestionsApiArg = {
  tripId?: string | null;
};
export type GetMatchApiResponse = /** status 200 Successful Response */ MatchDetail;
export type GetMatchApiArg = {
  myTripId: string;
  tripId: string;
};
export type ListRequestsApiResponse = /** status 200 Successful Response */ RideRequestPage;
export type ListRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  direction?: RequestDirection | null;
};
export type CreateRequestApiResponse = /** status 201 Successful Response */ RideRequest;
export type CreateRequestApiArg = {
  rideRequestCreate: RideRequestCreate;
};
export type ListRepeatSuggestionsApiResponse =
  /** status 200 Successful Response */ RepeatSuggestionPage;
export type ListRepeatSuggestionsApiArg = void;
export type GetRequestApiResponse = /** status 200 Successful Response */ RideRequest;
export type GetRequestApiArg = {
  requestId: string;
};
export type AcceptRequestApiResponse = /** status 200 Successful Response */ RideRequest;
export type AcceptRequestApiArg = {
  requestId: string;
  body: RideRequestAcceptance | null;
};
export type DeclineRequestApiResponse = /** status 200 Successful Response */ RideRequest;
export type DeclineRequestApiArg = {
  requestId: string;
};
export type CancelRequestApiResponse = /** status 200 Successful Response */ RideRequest;
export type CancelRequestApiArg = {
  requestId: string;
};
export type ListRidesApiResponse = /** status 200 Successful Response */ RidePage;
export type ListRidesApiArg = {
  cursor?: string | null;
  limit?: number;
  scope?: RideListScope;
};
export type GetRideSummaryApiResponse = /** status 200 Successful Response */ RideSummary;
export type GetRideSummaryApiArg = void;
export type GetRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type GetRideApiArg = {
  rideId: string;
};
export type StartRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type StartRideApiArg = {
  rideId: string;
};
export type EndRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type EndRideApiArg = {
  rideId: string;
  scope?: RideActionScope;
};
export type CancelRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type CancelRideApiArg = {
  rideId: string;
  scope?: RideActionScope;
};
export type ConfirmRideCompletionApiResponse = /** status 200 Successful Response */ RideDetail;
export type ConfirmRideCompletionApiArg = {
  rideId: string;
  rideConfirmation: RideConfirmation;
};
export type SettleRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type SettleRideApiArg = {
  rideId: string;
};
export type UnsettleRideApiResponse = /** status 200 Successful Response */ RideDetail;
export type UnsettleRideApiArg = {
  rideId: string;
};
export type GetDriverLocationApiResponse =
  /** status 200 Successful Response */ DriverLocationStatus;
export type GetDriverLocationApiArg = {
  rideId: string;
};
export type UpdateDriverLocationApiResponse = unknown;
export type UpdateDriverLocationApiArg = {
  rideId: string;
  driverLocationUpdate: DriverLocationUpdate;
};
export type ListBalancesApiResponse = /** status 200 Successful Response */ BalancePage;
export type ListBalancesApiArg = void;
export type SettleBalanceApiResponse = unknown;
export type SettleBalanceApiArg = {
  settlement: Settlement;
};
export type UnsettleBalanceApiResponse = unknown;
export type UnsettleBalanceApiArg = {
  settlement: Settlement;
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
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  cursor?: string | null;
  limit?: number;
  requestId: string;
};
export type SendMessageApiResponse = /** status 201 Successful Response */ Message;
export type SendMessageApiArg = {
  messageCreate: MessageCreate;
};
export type GetChatApiResponse = /** status 200 Successful Response */ Chat;
export type GetChatApiArg = {
  requestId: string;
};
export type MarkChatReadApiResponse = /** status 200 Successful Response */ Badges;
export type MarkChatReadApiArg = {
  requestId: string;
  chatReadMarker: ChatReadMarker;
};
export type GetBadgesApiResponse = /** status 200 Successful Response */ Badges;
export type GetBadgesApiArg = void;
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type SessionToken = {
  token: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  field: string | null;
};
export type SessionCreate = {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonce: string;
};
export type Locale = 'en' | 'es';
export type CarColor =
  | 'white'
  | 'black'
  | 'silver'
  | 'gray'
  | 'blue'
  | 'red'
  | 'green'
  | 'brown'
  | 'beige'
  | 'yellow'
  | 'orange'
  | 'purple';
export type Profile = {
  firstName: string;
  /** A signed path under the API's address. */
  photoUrl: string | null;
  homeLabel: string;
  homeArea: string;
  homeLat: number;
  homeLng: number;
  carMake: string | null;
  carModel: string | null;
  carColor: CarColor | null;
  licensePlate: string | null;
  mpg: number | null;
  seats: number | null;
};
export type Account = {
  id: string;
  email: string;
  locale: Locale;
  /** US dollars, such as `1.46`. */
  fuelPricePerGal: string;
  /** Null until the profile is set up. */
  profile: Profile | null;
};
export type ProfileUpdate = {
  firstName: string;
  locale: Locale;
  homeLabel: string;
  homeLat: number;
  homeLng: number;
  carMake?: string | null;
  carModel?: string | null;
  carColor?: CarColor | null;
  licensePlate?: string | null;
  /** 5 to 150, as typed: `32`, `32,5` or `32 mpg`. */
  mpg?: string | number | null;
  seats?: number | null;
};
export type AccountUpdate = {
  locale?: Locale | null;
  /** 1 to 15 US dollars, as typed: `4.80`, `4,80` or `$4.80`. */
  fuelPricePerGal?: string | number | null;
};
export type BlockedUser = {
  userId: string;
  firstName: string;
  blockedAt: string;
};
export type BlockedUserPage = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type ReportReason =
  'unsafe_driving' | 'harassment' | 'no_show' | 'overcharging' | 'fake_profile' | 'other';
export type ReportCreate = {
  id: string;
  reason: ReportReason;
  details?: string;
  /** The user who is being reported. */
  userId: string;
};
export type ReportFields = {
  id: string;
  reason: ReportReason;
  details?: string;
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
  /** The nearest intersection if one is near, else the area. Null outside the service area. */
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
export type Role = 'driver' | 'rider';
export type TripStatus = 'open' | 'full' | 'paused' | 'archived';
export type Trip = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  days: number[] | null;
  date: string | null;
  originLat: number;
  originLng: number;
  destLat: number;
  destLng: number;
  role: Role;
  originLabel: string;
  destLabel: string;
  seatsTotal: number | null;
  id: string;
  ownerId: string;
  originArea: string;
  destArea: string;
  polyline: string;
  distanceMiles: number;
  status: TripStatus;
  /** Set on a return trip. */
  outboundTripId: string | null;
  upcomingRideCount: number;
  pendingRequestCount: number;
  /** Whether upcoming or live rides prevent a change of role or route. */
  isRouteLocked: boolean;
  createdAt: string;
};
export type TripPage = {
  items: Trip[];
  nextCursor: string | null;
};
export type ReturnTripCreate = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  id: string;
};
export type TripCreate = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  days?: number[] | null;
  date?: string | null;
  originLat: number;
  originLng: number;
  destLat: number;
  destLng: number;
  role: Role;
  originLabel: string;
  destLabel: string;
  seatsTotal?: number | null;
  id: string;
  returnTrip?: ReturnTripCreate | null;
};
export type TripEstimate = {
  distanceMiles: number;
  /** At the caller's mpg and fuel price. */
  costTotal: string;
};
export type TripUpdate = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  days?: number[] | null;
  date?: string | null;
  originLat: number;
  originLng: number;
  destLat: number;
  destLng: number;
  role: Role;
  originLabel: string;
  destLabel: string;
  seatsTotal?: number | null;
};
export type TripOccurrence = {
  rideDate: string;
  seatsBooked: number;
  seatsAvailable: number;
  isCancelled: boolean;
  /** The first names of the riders who are notified if the date is cancelled. */
  riderNames: string[];
};
export type TripOccurrencePage = {
  items: TripOccurrence[];
  nextCursor: string | null;
};
export type PublicTrip = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  days: number[] | null;
  date: string | null;
  id: string;
  role: Role;
  originArea: string;
  originLat: number;
  originLng: number;
  destArea: string;
  destLat: number;
  destLng: number;
  polyline: string;
  distanceMiles: number;
};
export type PublicUser = {
  id: string;
  firstName: string;
  photoUrl: string | null;
  carMake: string | null;
  carModel: string | null;
  carColor: CarColor | null;
  /** The first day of the month in which the account was created. */
  joinedMonth: string;
  completedRideCount: number;
  ridesTogetherCount: number;
  isActiveThisWeek: boolean;
};
export type DistanceBand = 'under_one_mile' | 'one_to_two_miles';
export type Match = {
  myTripId: string;
  trip: PublicTrip;
  neighbor: PublicUser;
  originDistance: DistanceBand;
  destDistance: DistanceBand;
  /** The driver's free seats on the first shared date that has any. */
  seatsFree: number;
  /** What a sole rider owes for one ride. */
  maxShare: string;
};
export type MatchPage = {
  items: Match[];
  nextCursor: string | null;
  totalCount: number;
};
export type MatchSuggestionKind = 'shift_window' | 'ride_instead';
export type TripSchedule = {
  /** Los Angeles wall time, such as `07:30`. */
  windowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  windowEnd: string;
  days: number[] | null;
  date: string | null;
};
export type MatchSuggestion = {
  myTripId: string;
  kind: MatchSuggestionKind;
  /** Negative is earlier. */
  shiftMinutes: number;
  neighborCount: number;
  role: Role;
  schedule: TripSchedule;
};
export type MatchSuggestionPage = {
  items: MatchSuggestion[];
  nextCursor: string | null;
};
export type DateAvailability = 'available' | 'full' | 'booked' | 'too_early';
export type DateOption = {
  rideDate: string;
  availability: DateAvailability;
};
export type PendingRequest = {
  id: string;
  isIncoming: boolean;
};
export type MatchDetail = {
  myTripId: string;
  trip: PublicTrip;
  neighbor: PublicUser;
  originDistance: DistanceBand;
  destDistance: DistanceBand;
  /** The driver's free seats on the first shared date that has any. */
  seatsFree: number;
  /** What a sole rider owes for one ride. */
  maxShare: string;
  /** Los Angeles wall time, such as `07:30`. */
  sharedWindowStart: string;
  /** Los Angeles wall time, such as `07:30`. */
  sharedWindowEnd: string;
  /** A meeting time earlier than this is on the day after `rideDate`. */
  driverWindowStart: string;
  dateOptions: DateOption[];
  pendingRequest: PendingRequest | null;
};
export type RequestDirection = 'incoming' | 'outgoing';
export type RequestStatus = 'pending' | 'accepted' | 'declined' | 'cancelled' | 'expired';
export type RideState = 'scheduled' | 'live' | 'ended' | 'cancelled';
export type BookedRide = {
  id: string;
  rideDate: string;
  state: RideState;
};
export type RideRequest = {
  meetLabel: string;
  meetLat: number;
  meetLng: number;
  dropOffLabel: string | null;
  dropOffLat: number | null;
  dropOffLng: number | null;
  id: string;
  fromUserId: string | null;
  toUserId: string | null;
  fromTripId: string | null;
  toTripId: string | null;
  /** `rider` asks for a seat; `driver` offers one. */
  fromRole: Role;
  direction: RequestDirection;
  neighbor: PublicUser | null;
  originArea: string;
  destArea: string;
  /** Los Angeles wall time, such as `07:30`. */
  meetTime: string;
  /** 1 when the meeting is after midnight, on the day after each of `rideDates`; otherwise 0. */
  meetDayOffset: number;
  note: string;
  /** While the request is pending, only the dates that have not expired. */
  rideDates: string[];
  /** The pending dates that cannot be accepted because no seat is left. */
  fullDates: string[];
  /** The pending dates that cannot be accepted because either user has a ride at that time. */
  bookedDates: string[];
  /** Set while the request is pending. */
  maxShare: string | null;
  status: RequestStatus;
  /** The request that cancelled this one and took over its chat. */
  replacedById: string | null;
  /** One for each accepted date, soonest first. */
  rides: BookedRide[];
  createdAt: string;
};
export type RideRequestPage = {
  items: RideRequest[];
  nextCursor: string | null;
};
export type RideRequestCreate = {
  meetLabel: string;
  meetLat: number;
  meetLng: number;
  dropOffLabel?: string | null;
  dropOffLat?: number | null;
  dropOffLng?: number | null;
  fromTripId: string;
  toTripId: string;
  /** Los Angeles wall time, such as `07:30`. */
  meetTime: string;
  /** Dates of the driver's trip. */
  rideDates: string[];
  id: string;
  note?: string;
  /** The driver's pending offer, or the sender's own pending request, that this one cancels. */
  replacesRequestId?: string | null;
};
export type RideRequestTerms = {
  meetLabel: string;
  meetLat: number;
  meetLng: number;
  dropOffLabel: string | null;
  dropOffLat: number | null;
  dropOffLng: number | null;
  fromTripId: string;
  toTripId: string;
  /** Los Angeles wall time, such as `07:30`. */
  meetTime: string;
  /** Dates of the driver's trip. */
  rideDates: string[];
};
export type RepeatSuggestion = {
  neighbor: PublicUser;
  /** The caller's role. */
  role: Role;
  destArea: string;
  meetDayOffset: number;
  terms: RideRequestTerms;
};
export type RepeatSuggestionPage = {
  items: RepeatSuggestion[];
  nextCursor: string | null;
};
export type RideRequestAcceptance = {
  /** By default, every date that has not expired. */
  rideDates?: string[] | null;
};
export type CostSplit = {
  mpg: number;
  /** US dollars, such as `1.46`. */
  fuelPricePerGal: string;
  /** US dollars, such as `1.46`. */
  wearPerMile: string;
  /** US dollars, such as `1.46`. */
  fuelCost: string;
  /** US dollars, such as `1.46`. */
  wearCost: string;
  riderCount: number;
  /** US dollars, such as `1.46`. */
  driverShare: string;
  /** What the rider owes if every other rider cancels before the ride starts. */
  maxShare: string;
};
export type Ride = {
  meetLabel: string;
  meetLat: number;
  meetLng: number;
  dropOffLabel: string | null;
  dropOffLat: number | null;
  dropOffLng: number | null;
  id: string;
  requestId: string;
  /** The date of the driver's window. Display `meetAt`, which can be after midnight. */
  rideDate: string;
  meetAt: string;
  originArea: string;
  destArea: string;
  state: RideState;
  startedAt: string | null;
  endedAt: string | null;
  cancelledByRole: Role | null;
  distanceMiles: number;
  /** US dollars, such as `1.46`. */
  costTotal: string;
  /** US dollars, such as `1.46`. */
  shareEach: string;
  settledAt: string | null;
  driverId: string | null;
  driverTripId: string | null;
  riderId: string | null;
  /** The caller's role. */
  role: Role;
  neighbor: PublicUser | null;
  /** The driver's plate, for the rider of a scheduled or live ride. */
  licensePlate: string | null;
  myTripId: string | null;
  myTripDate: string;
  /** The app asks for confirmation before it starts the ride earlier than this. */
  earlyStartBefore: string;
  needsConfirmation: boolean;
  isReturnRideMissing: boolean;
  costSplit: CostSplit;
  settled: boolean;
  settledBy: string | null;
};
export type RidePage = {
  items: Ride[];
  nextCursor: string | null;
};
export type RideListScope = 'upcoming' | 'past';
export type RideSummary = {
  rideCount: number;
  milesShared: number;
  /** US dollars, such as `1.46`. */
  moneySaved: string;
};
export type RideDetail = {
  meetLabel: string;
  meetLat: number;
  meetLng: number;
  dropOffLabel: string | null;
  dropOffLat: number | null;
  dropOffLng: number | null;
  id: string;
  requestId: string;
  /** The date of the driver's window. Display `meetAt`, which can be after midnight. */
  rideDate: string;
  meetAt: string;
  originArea: string;
  destArea: string;
  state: RideState;
  startedAt: string | null;
  endedAt: string | null;
  cancelledByRole: Role | null;
  distanceMiles: number;
  /** US dollars, such as `1.46`. */
  costTotal: string;
  /** US dollars, such as `1.46`. */
  shareEach: string;
  settledAt: string | null;
  driverId: string | null;
  driverTripId: string | null;
  riderId: string | null;
  /** The caller's role. */
  role: Role;
  neighbor: PublicUser | null;
  /** The driver's plate, for the rider of a scheduled or live ride. */
  licensePlate: string | null;
  myTripId: string | null;
  myTripDate: string;
  /** The app asks for confirmation before it starts the ride earlier than this. */
  earlyStartBefore: string;
  needsConfirmation: boolean;
  isReturnRideMissing: boolean;
  costSplit: CostSplit;
  settled: boolean;
  settledBy: string | null;
  /** For the driver, the occurrence's other rides that are not cancelled. Empty for a rider. */
  otherRides: Ride[];
};
export type RideActionScope = 'ride' | 'occurrence';
export type RideConfirmation = {
  didRide: boolean;
};
export type DriverLocation = {
  lat: number;
  lng: number;
  heading: number | null;
  rideId: string;
  updatedAt: string;
  /** The time since `updated_at`, so that a client does not depend on its own clock's offset. */
  ageSeconds: number;
  /** Stays true once the driver has reached the meeting point. */
  hasArrived: boolean;
  etaMinutes: number | null;
  /** The fraction of the distance from the first point to the meeting point that is covered. */
  progress: number;
  polyline: string | null;
};
export type DriverLocationStatus = {
  location: DriverLocation | null;
};
export type DriverLocationUpdate = {
  lat: number;
  lng: number;
  heading?: number | null;
};
export type BalanceRide = {
  id: string;
  role: Role;
  meetAt: string;
  destArea: string;
  /** US dollars, such as `1.46`. */
  shareEach: string;
};
export type Balance = {
  /** The neighbor's ID or, for a former member, the ID of the first ride's request. */
  id: string;
  neighbor: PublicUser | null;
  /** Positive when the neighbor owes the caller, negative when the caller owes the neighbor. */
  amount: string;
  rides: BalanceRide[];
};
export type BalancePage = {
  items: Balance[];
  nextCursor: string | null;
};
export type Settlement = {
  rideIds: string[];
};
export type NotificationType = 'match' | 'request' | 'response' | 'message' | 'setoff' | 'settled';
export type NotificationKind =
  | 'match_found'
  | 'request_received'
  | 'offer_received'
  | 'request_accepted'
  | 'request_partly_accepted'
  | 'request_partly_declined'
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
export type Message = {
  id: string;
  requestId: string;
  /** The message's position in its chat, the same for both people. `sentAt` has this order too. */
  sequence: number;
  senderId: string;
  body: string;
  sentAt: string;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type MessageCreate = {
  id: string;
  requestId: string;
  /** The length counts Unicode code points, after trimming and NFC normalization. */
  body: string;
};
export type ChatMeeting = {
  meetLabel: string;
  meetAt: string;
  rideId: string | null;
  rideState: RideState | null;
};
export type ChatEventKind =
  | 'request_note'
  | 'request_countered'
  | 'request_accepted'
  | 'request_declined'
  | 'request_cancelled'
  | 'request_expired'
  | 'ride_started'
  | 'ride_ended'
  | 'ride_confirmed'
  | 'ride_cancelled'
  | 'ride_settled';
export type ChatActor = 'me' | 'neighbor';
export type ChatEvent = {
  id: string;
  kind: ChatEventKind;
  occurredAt: string;
  /** Null where nobody acted, or the server does not record who did. */
  actor: ChatActor | null;
  rideDates: string[];
  /** Only for `request_note`. */
  note: string | null;
  /** Only for `ride_settled`. */
  amount: string | null;
};
export type Chat = {
  /** Differs from the ID in the path when that request was replaced. */
  requestId: string;
  requestStatus: RequestStatus;
  myRole: Role;
  /** Null for a former member. */
  neighbor: PublicUser | null;
  isReadOnly: boolean;
  meeting: ChatMeeting;
  /** Oldest first. */
  events: ChatEvent[];
};
export type BadgeTab = 'requests' | 'rides';
export type UnreadChat = {
  requestId: string;
  unreadCount: number;
  tab: BadgeTab;
};
export type Badges = {
  /** Incoming requests that await the user's answer. */
  pendingRequestCount: number;
  unreadChats: UnreadChat[];
};
export type ChatReadMarker = {
  /** The newest message that the user has seen. */
  sequence: number;
};
export type AuthenticateFrame = {
  type: 'authenticate';
  token: string;
};
export type LocationUpdateFrame = {
  lat: number;
  lng: number;
  heading: number | null;
  type: 'location.update';
};
export type MessageSendFrame = {
  id: string;
  requestId: string;
  /** The length counts Unicode code points, after trimming and NFC normalization. */
  body: string;
  type: 'message.send';
};
export type ClientFrame =
  | ({
      type: 'authenticate';
    } & AuthenticateFrame)
  | ({
      type: 'location.update';
    } & LocationUpdateFrame)
  | ({
      type: 'message.send';
    } & MessageSendFrame);
export type DriverLocationEvent = {
  type: 'driver.location';
  location: DriverLocation;
};
export type ErrorFrame = {
  type: 'error';
  error: ErrorBody;
  /** The `id` of the refused `message.send`. */
  messageId: string | null;
};
export type HeartbeatFrame = {
  type: 'heartbeat';
};
export type MatchEvent = {
  type: 'match';
};
export type MessageEvent = {
  type: 'message';
  message: Message;
};
export type NotificationEvent = {
  type: 'notification';
  notification: PushNotification;
};
export type ReadyFrame = {
  type: 'ready';
  heartbeatIntervalSeconds: number;
};
export type RequestEvent = {
  type: 'request';
  requestId: string;
};
export type ResponseEvent = {
  type: 'response';
  requestId: string;
  status: RequestStatus;
};
export type RideStateEvent = {
  type: 'ride.state';
  rideId: string;
  requestId: string;
  state: RideState;
};
export type ServerFrame =
  | ({
      type: 'driver.location';
    } & DriverLocationEvent)
  | ({
      type: 'error';
    } & ErrorFrame)
  | ({
      type: 'heartbeat';
    } & HeartbeatFrame)
  | ({
      type: 'match';
    } & MatchEvent)
  | ({
      type: 'message';
    } & MessageEvent)
  | ({
      type: 'notification';
    } & NotificationEvent)
  | ({
      type: 'ready';
    } & ReadyFrame)
  | ({
      type: 'request';
    } & RequestEvent)
  | ({
      type: 'response';
    } & ResponseEvent)
  | ({
      type: 'ride.state';
    } & RideStateEvent);
export type SocketProtocol = {
  clientFrame: ClientFrame;
  serverFrame: ServerFrame;
};
