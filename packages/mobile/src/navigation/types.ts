// The routes and their params.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Coordinates } from '../platform';
import type { GeocodeResult, MatchSuggestion } from '../services/api';

export interface PlacePickerParams {
  pickerId: string;
  /** Determines the title. `meeting` and `dropOff` select an intersection instead of an address. */
  purpose: 'home' | 'origin' | 'destination' | 'meeting' | 'dropOff';
  /** Where the map opens; defaults to the user's home. Never the device's position. */
  center?: Coordinates;
}

export type TabParamList = {
  /** `tripId` selects the own trip whose matches are listed. */
  Trips: { tripId?: string; list?: 'matches' | 'myTrips' } | undefined;
  Requests: { direction: 'incoming' | 'outgoing' } | undefined;
  Rides: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without params, creates a trip. `suggestion` prefills a change to the trip. */
  TripForm: { tripId: string; suggestion?: MatchSuggestion } | undefined;
  ReturnTripForm: { tripId: string };
  MyTrip: { tripId: string };
  TripOccurrences: { tripId: string };
  /** `rideDate` is the date of `myTripId` that the request form preselects. */
  TripDetail: { myTripId: string; tripId: string; rideDate?: string };
  /** `replacesRequestId` is the driver's offer that the rider answers with other terms. */
  RequestForm: { myTripId: string; tripId: string; rideDate?: string; replacesRequestId?: string };
  /** `stop` is the point that the map shows; defaults to `meeting`. */
  RequestDetail: { requestId: string; stop?: 'meeting' | 'dropOff' };
  Ride: { rideId: string };
  Settle: { rideId: string };
  Balance: { balanceId: string };
  Chat: { requestId: string };
  PlaceSearch: PlacePickerParams;
  PinPicker: PlacePickerParams & { result?: GeocodeResult };
  EditProfile: undefined;
  FuelPrice: undefined;
  DeleteAccount: undefined;
  /** A former member has no ID, and is reported through a shared request. */
  Report: { userId: string; firstName: string; isBlocked?: boolean } | { requestId: string };
  BlockedUsers: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
