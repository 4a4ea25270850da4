// The Rides tab, a ride in each phase, and settling up.
import type { SampleData } from '../sampleData';
import type { TextKey } from '../texts';
import type { Catalog, ScreenState } from '../types';
import {
  buildMutationStates,
  buildNotFoundState,
  buildPressedState,
  buildQueryStates,
} from './states';

type RideState = ScreenState<{ rideId: string }>;

const RIDE_REQUEST = /^GET \/rides/;

function buildRiderState(name: keyof SampleData['rides'], expectedText: TextKey): RideState {
  return { getParams: ({ rides }) => ({ rideId: rides[name].id }), expectedText };
}

function buildDriverState(name: keyof SampleData['rides'], expectedText: TextKey): RideState {
  return { ...buildRiderState(name, expectedText), login: 'marisol' };
}

/** The rider's live ride, with the driver `offsetDegrees` north and west of the corner. */
function buildLiveState(offsetDegrees: number, expectedText: TextKey): RideState {
  return {
    ...buildRiderState('live', expectedText),
    runSteps: ({ data: { clients, rides } }) =>
      clients.marisol.put(`/rides/${rides.live.id}/location`, {
        lat: rides.live.meetLat + offsetDegrees,
        lng: rides.live.meetLng - offsetDegrees,
      }),
  };
}

const upcoming: ScreenState<undefined> = { expectedText: 'rides.list.liveRide' };
const past: ScreenState<undefined> = {
  runSteps: driver => driver.press('rides.list.past', 'tab'),
  expectedText: 'rides.savings.title',
};
const scheduled = buildRiderState('scheduled', 'rides.cancel.action');
const driverScheduled = buildDriverState('scheduledGroup', 'rides.start.action');
const driverLive = buildDriverState('live', 'rides.end.action');
const unsettled = buildRiderState('ended', 'rides.settle.action');
const balance: Catalog['Balance'][string] = {
  getParams: ({ balances }) => ({ balanceId: balances.payable.id }),
  expectedText: 'rides.balance.settleAll_other',
};

export const RIDE_SCREENS = {
  Rides: {
    upcoming,
    driver: { ...upcoming, login: 'marisol' },
    longName: { login: 'lupe', expectedText: 'rides.list.nextRide' },
    past,
    empty: { login: 'sam', expectedText: 'rides.list.emptyUpcomingTitle' },
    pastEmpty: { ...past, login: 'sam', expectedText: 'rides.list.emptyPastTitle' },
    ...buildQueryStates(upcoming, /^GET \/(rides|balances)/),
  },
  Ride: {
    scheduled,
    live: buildLiveState(0.01, 'rides.arrival.eta'),
    ended: unsettled,
    cancelled: buildRiderState('cancelled', 'rides.ride.nothingOwed'),
    unconfirmed: buildRiderState('unconfirmed', 'rides.confirmation.yes'),
    longName: { ...buildRiderState('longName', 'rides.cancel.action'), login: 'lupe' },
    permissionRationale: {
      ...scheduled,
      permission: 'undetermined',
      expectedText: 'rides.location.riderRationale',
    },
    driverScheduled,
    driverLive,
    driverCancelled: { ...buildRiderState('cancelled', 'rides.skipDate.offer'), login: 'daniel' },
    permissionDenied: {
      ...driverLive,
      permission: 'denied',
      expectedText: 'rides.location.notShared',
    },
    confirmCancel: buildPressedState(scheduled, 'rides.cancel.action', 'rides.cancel.title_one'),
    confirmEarlyStart: buildPressedState(
      driverScheduled,
      'rides.start.action',
      'rides.start.earlyTitle',
    ),
    driverPermissionRationale: {
      ...driverScheduled,
      permission: 'undetermined',
      runSteps: async driver => {
        // The next state dismisses the dialog, which starts the ride after a `stub` would be reset.
        await driver.page.route('/api/rides/*/start', route => route.abort('internetdisconnected'));
        await driver.press('rides.start.action');
        // The confirmation's button has the same name as the screen's.
        await driver.page.getByRole('alertdialog').waitFor();
        await driver.press('rides.start.action');
      },
      expectedText: 'rides.location.rationaleTitle',
    },
    notFound: buildNotFoundState(scheduled, /^GET \/rides\//, 'rides.ride.notFoundTitle'),
    ...buildQueryStates(scheduled, RIDE_REQUEST),
  },
  Settle: {
    unsettled,
    settled: buildRiderState('settled', 'rides.settle.done'),
    estimate: buildRiderState('scheduled', 'rides.settle.afterRide'),
    driver: buildDriverState('endedGroup', 'rides.settle.action'),
    notFound: buildNotFoundState(unsettled, /^GET \/rides\//, 'rides.ride.notFoundTitle'),
    ...buildQueryStates(unsettled, RIDE_REQUEST),
    ...buildMutationStates(unsettled, /settle$/, 'rides.settle.action'),
  },
  Balance: {
    default: balance,
    longName: {
      ...balance,
      login: 'lupe',
      getParams: ({ balances }) => ({ balanceId: balances.longName.id }),
    },
    empty: { ...balance, login: 'sam', expectedText: 'rides.balance.emptyTitle' },
    ...buildQueryStates(balance, /^GET \/balances/),
    ...buildMutationStates(balance, /settle$/, 'rides.balance.settleAll_other'),
  },
} satisfies Partial<Catalog>;
