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
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: queryArg => ({ url: `/me/photo`, method: 'PUT', body: queryArg.bodyUploadPhoto }),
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
export type UploadPhotoApiResponse = /** status 200 Successful Response */ Account;
export type UploadPhotoApiArg = {
  bodyUploadPhoto: BodyUploadPhoto;
};
export type DeletePhotoApiResponse = /** status 200 Successful Response */ Account;
export type DeletePhotoApiArg = void;
export type GetPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type GetPhotoApiArg = {
  userId: string;
  token: string;
};
export type ListBlocksApiResponse = /** status 200 Successful Response */ BlockedUserList;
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
export type BodyUploadPhoto = {
  photo: Blob;
};
export type BlockedUser = {
  userId: string;
  firstName: string;
  blockedAt: string;
};
export type BlockedUserList = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type ReportReason =
  'unsafe_driving' | 'harassment' | 'no_show' | 'overcharging' | 'fake_profile' | 'other';
export type ReportCreate = {
  id: string;
  /** The user who is being reported. */
  userId: string;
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
export type RequestStatus = 'pending' | 'accepted' | 'declined' | 'cancelled' | 'expired';
export type Role = 'driver' | 'rider';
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
export type RideState = 'scheduled' | 'live' | 'ended' | 'cancelled';
export type ChatMeeting = {
  meetLabel: string;
  meetAt: string;
  rideId: string | null;
  rideState: RideState | null;
};
export type ChatEventKind =
  | 'request_note'
  | 'request_accepted'
  | 'request_declined'
  | 'request_cancelled'
  | 'request_expired'
  | 'ride_started'
  | 'ride_ended'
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
export type DriverLocation = {
  lat: number;
  lng: number;
  heading: number | null;
  rideId: string;
  updatedAt: string;
  /** Stays true once the driver has reached the meeting point. */
  hasArrived: boolean;
  etaMinutes: number | null;
  /** The fraction of the distance from the first point to the meeting point that is covered. */
  progress: number;
  polyline: string | null;
};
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
