// The Trips tab, the user's own trips and their forms.
import { randomUUID } from 'node:crypto';

import type { Catalog, ScreenState } from '../types';
import {
  buildMutationStates,
  buildNotFoundState,
  buildOfflineState,
  buildPressedState,
  buildQueryStates,
} from './states';

type TripState = ScreenState<{ tripId: string }>;

const matches: Catalog['Trips'][string] = {
  getParams: ({ trips }) => ({ tripId: trips.rider.id }),
  expectedText: 'trips.match.shareCaptions.driver',
};
const matchStates = buildQueryStates(matches, /^GET \/(matches|trips)/);
const myTrip: TripState = {
  login: 'marisol',
  getParams: ({ trips }) => ({ tripId: trips.driver.id }),
  expectedText: 'trips.pause.action',
};
const newTrip: ScreenState<undefined> = { expectedText: 'trips.form.createTitle' };
const editedTrip: TripState = { ...myTrip, expectedText: 'trips.form.locked' };
const returnTrip: TripState = { ...myTrip, expectedText: 'trips.returnTrip.window' };
const occurrences: TripState = { ...myTrip, expectedText: 'trips.occurrences.message' };
const deletedTrip: TripState = {
  isGeneric: true,
  getParams: () => ({ tripId: randomUUID() }),
  expectedText: 'trips.myTrip.notFoundTitle',
};

export const TRIP_SCREENS = {
  Trips: {
    matches,
    longName: { login: 'lupe', expectedText: 'trips.match.shareCaptions.driver' },
    myTrips: { getParams: () => ({ list: 'myTrips' }), expectedText: 'trips.statuses.open' },
    empty: { login: 'sam', expectedText: 'trips.noTrips.matchesTitle' },
    myTripsEmpty: {
      login: 'sam',
      getParams: () => ({ list: 'myTrips' }),
      expectedText: 'trips.noTrips.myTripsTitle',
    },
    suggestions: {
      login: 'beatriz',
      getParams: ({ trips }) => ({ tripId: trips.unmatched.id }),
      expectedText: 'trips.suggestions.title',
    },
    filterMenu: buildPressedState(matches, 'trips.filter.label', 'trips.filter.allTrips'),
    ...matchStates,
    offline: { ...matchStates.offline, isGeneric: false },
  },
  MyTrip: {
    default: myTrip,
    paused: {
      login: 'noah',
      getParams: ({ trips }) => ({ tripId: trips.paused.id }),
      expectedText: 'trips.myTrip.statusHints.paused',
    },
    pauseMenu: buildPressedState(myTrip, 'trips.pause.action', 'trips.pause.keepRides'),
    confirmDelete: buildPressedState(myTrip, 'trips.delete.action', 'trips.delete.title'),
    notFound: deletedTrip,
    ...buildQueryStates(myTrip, /^GET \/trips$/),
  },
  TripForm: {
    default: newTrip,
    edit: editedTrip,
    roundTrip: {
      getParams: ({ trips }) => ({ tripId: trips.rider.id }),
      expectedText: 'trips.form.linkedTrip.return',
    },
    timePicker: buildPressedState(newTrip, 'trips.form.earliest', 'common.actions.done'),
    invalid: buildPressedState(newTrip, 'trips.postTrip', 'trips.form.errors.destination'),
    notFound: deletedTrip,
    ...buildQueryStates(editedTrip, /^GET \/trips$/),
    ...buildMutationStates(editedTrip, /^PUT \/trips/, 'trips.form.save'),
  },
  ReturnTripForm: {
    default: returnTrip,
    offline: buildOfflineState(returnTrip),
    ...buildMutationStates(returnTrip, /^POST .*\/return/, 'trips.returnTrip.post'),
  },
  TripOccurrences: {
    default: occurrences,
    notFound: buildNotFoundState(occurrences, /occurrences$/, 'common.notFound.title'),
    ...buildQueryStates(occurrences, /occurrences$/),
  },
} satisfies Partial<Catalog>;
