import {
  buildDrivenRide,
  buildDriverLocation,
  buildErrorBody,
  buildPage,
  buildRide,
  createTestPlatform,
  createTestStore,
  flushRequests,
  getRequestBodies,
  http,
  LIVE_RIDE,
} from '../../../test';
import {
  addAppListener,
  endSession,
  receiveFrame,
  selectSharingStatus,
  sendFrame,
  setIsOnline,
  setIsSocketConnected,
} from '../../store';
import { api, type ClientFrame, type Ride } from '../api';
import { startLocationSharing } from './locationSharing';

const LOCATION_URL = '/rides/ride-1/location';
const RIDE_TIMEOUT_MS = 3 * 60 * 60_000;
const drivenRide = buildDrivenRide('Ana', LIVE_RIDE);

async function startService(rides: Ride[] = [drivenRide], testPlatform = createTestPlatform()) {
  const { platform, store } = await createTestStore({ platform: testPlatform });
  const sentFrames: ClientFrame[] = [];
  store.dispatch(
    addAppListener({
      actionCreator: sendFrame,
      effect: ({ payload }) => void sentFrames.push(payload),
    }),
  );
  http.onPut(/\/location$/).reply(204);
  startLocationSharing(store, platform);
  await store.dispatch(api.endpoints.getMe.initiate());

  async function loadRides(items: Ride[]) {
    http.onGet('/rides').reply(200, buildPage(items));
    await store.dispatch(
      api.endpoints.listRidePages.initiate({ scope: 'upcoming' }, { forceRefetch: true }),
    );
    await flushRequests();
  }

  async function emitPosition(lat: number) {
    const [{ onPosition }] = platform.location.startSharing.mock.lastCall!;
    onPosition({ lat, lng: -118.2, heading: 90, timestamp: Date.now() });
    await flushRequests();
  }

  function receiveRideState(state: Ride['state']) {
    store.dispatch(
      receiveFrame({ type: 'ride.state', rideId: 'ride-1', requestId: 'request-1', state }),
    );
  }

  await loadRides(rides);
  return { platform, store, sentFrames, loadRides, emitPosition, receiveRideState };
}

describe('starting', () => {
  it('starts the watch for a live ride that the user drives', async () => {
    const { store } = await startService();
    expect(selectSharingStatus(store.getState())).toBe('active');
  });

  it.each([
    ['a rider’s live ride', buildRide(LIVE_RIDE)],
    ['a driver’s scheduled ride', buildDrivenRide('Ana')],
  ])('does not start the watch for %s', async (_name, ride) => {
    const { platform } = await startService([ride]);
    expect(platform.location.startSharing).not.toHaveBeenCalled();
  });

  it('resumes from the cached list after a restart without a connection', async () => {
    const { platform } = await startService();
    platform.location.startSharing.mockClear();
    const { store } = await createTestStore({ platform, isOnline: false });
    startLocationSharing(store, platform);
    expect(platform.location.startSharing).toHaveBeenCalledTimes(1);
  });

  it('starts the watch again when a ride restarts after its timeout', async () => {
    const { platform, loadRides, receiveRideState } = await startService();
    jest.setSystemTime(Date.now() + RIDE_TIMEOUT_MS);
    receiveRideState('scheduled');
    await loadRides([{ ...drivenRide, startedAt: new Date().toISOString() }]);
    expect(platform.location.startSharing).toHaveBeenCalledTimes(2);
  });

  it('starts a refused watch again when the app returns to the foreground', async () => {
    const platform = createTestPlatform();
    platform.location.startSharing.mockResolvedValueOnce(false);
    const { store } = await startService([drivenRide], platform);
    expect(selectSharingStatus(store.getState())).toBe('unavailable');
    store.dispatch(api.internalActions.onFocus());
    await flushRequests();
    expect(selectSharingStatus(store.getState())).toBe('active');
  });
});

describe('uploading', () => {
  it('sends a position over the socket while it is connected', async () => {
    const { store, sentFrames, emitPosition } = await startService();
    store.dispatch(setIsSocketConnected(true));
    await emitPosition(34.1);
    expect(sentFrames).toEqual([{ type: 'location.update', lat: 34.1, lng: -118.2, heading: 90 }]);
    expect(http.history.put).toEqual([]);
  });

  it('keeps using the socket while the server echoes each position', async () => {
    const { store, sentFrames, emitPosition } = await startService();
    store.dispatch(setIsSocketConnected(true));
    await emitPosition(34.1);
    store.dispatch(receiveFrame({ type: 'driver.location', location: buildDriverLocation() }));
    await emitPosition(34.2);
    expect(sentFrames).toMatchObject([{ lat: 34.1 }, { lat: 34.2 }]);
  });

  it('sends a position over REST when the socket has not echoed the previous one', async () => {
    const { store, emitPosition } = await startService();
    store.dispatch(setIsSocketConnected(true));
    await emitPosition(34.1);
    await emitPosition(34.2);
    expect(getRequestBodies('put', LOCATION_URL)).toMatchObject([{ lat: 34.2 }]);
  });

  it('sends a position over REST while the socket is down', async () => {
    const { emitPosition } = await startService();
    await emitPosition(34.1);
    expect(getRequestBodies('put', LOCATION_URL)).toEqual([
      { lat: 34.1, lng: -118.2, heading: 90 },
    ]);
  });

  it('sends only the latest position after a reconnect', async () => {
    const { store, emitPosition } = await startService();
    store.dispatch(setIsOnline(false));
    await emitPosition(34.1);
    await emitPosition(34.2);
    store.dispatch(setIsOnline(true));
    await flushRequests();
    expect(getRequestBodies('put', LOCATION_URL)).toMatchObject([{ lat: 34.2 }]);
  });

  it('drops a position that is outdated at the reconnect', async () => {
    const { store, emitPosition } = await startService();
    store.dispatch(setIsOnline(false));
    await emitPosition(34.1);
    jest.advanceTimersByTime(60_000);
    store.dispatch(setIsOnline(true));
    await flushRequests();
    expect(http.history.put).toEqual([]);
  });

  it('writes no sent or received point to storage', async () => {
    const { platform, store, emitPosition } = await startService();
    const location = buildDriverLocation({ lat: 34.98765 });
    http.onGet(LOCATION_URL).reply(200, { location });
    store.dispatch(receiveFrame({ type: 'driver.location', location }));
    await store.dispatch(api.endpoints.getDriverLocation.initiate({ rideId: 'ride-1' }));
    await emitPosition(location.lat);
    const writtenData = JSON.stringify(platform.cacheStorage.setItem.mock.calls);
    expect(writtenData).toContain('York Blvd');
    expect(writtenData).not.toContain('34.98765');
  });
});

describe('stopping', () => {
  it.each(['ended', 'cancelled'] as const)('stops on a ride.state event of %s', async state => {
    const { platform, receiveRideState } = await startService();
    receiveRideState(state);
    expect(platform.location.stopSharing).toHaveBeenCalled();
  });

  it('continues for the other rider when one ride ends', async () => {
    const otherRide = buildDrivenRide('Luis', { ...LIVE_RIDE, id: 'ride-2' });
    const { platform, emitPosition, receiveRideState } = await startService([
      drivenRide,
      otherRide,
    ]);
    receiveRideState('ended');
    await emitPosition(34.1);
    expect(platform.location.stopSharing).not.toHaveBeenCalled();
    expect(getRequestBodies('put', '/rides/ride-2/location')).toHaveLength(1);
  });

  it('stops when the server refuses a position because the ride is over', async () => {
    const { platform, emitPosition } = await startService();
    http.onPut(/\/location$/).reply(409, buildErrorBody({ code: 'ride_not_live' }));
    await emitPosition(34.1);
    expect(platform.location.stopSharing).toHaveBeenCalled();
  });

  it('continues after a server error', async () => {
    const { platform, emitPosition } = await startService();
    http.onPut(/\/location$/).reply(503);
    await emitPosition(34.1);
    expect(platform.location.stopSharing).not.toHaveBeenCalled();
  });

  it('continues when a list from before the start arrives late', async () => {
    const { platform, loadRides } = await startService();
    await loadRides([buildDrivenRide('Ana')]);
    expect(platform.location.stopSharing).not.toHaveBeenCalled();
  });

  it('stops on the ride.state event of a timeout before the meeting time', async () => {
    const { platform, receiveRideState } = await startService();
    jest.setSystemTime(Date.now() + RIDE_TIMEOUT_MS);
    receiveRideState('scheduled');
    expect(platform.location.stopSharing).toHaveBeenCalled();
  });

  it('stops when the refetched list shows a timeout before the meeting time', async () => {
    const { platform, loadRides } = await startService();
    jest.setSystemTime(Date.now() + RIDE_TIMEOUT_MS);
    await loadRides([buildDrivenRide('Ana')]);
    expect(platform.location.stopSharing).toHaveBeenCalled();
  });

  it('stops when the ride is absent from the refetched list', async () => {
    const { platform, loadRides } = await startService();
    await loadRides([]);
    expect(platform.location.stopSharing).toHaveBeenCalled();
  });

  it('stops on sign-out, and drops a position that arrives afterwards', async () => {
    const { platform, store, emitPosition } = await startService();
    store.dispatch(endSession());
    await emitPosition(34.1);
    expect(platform.location.stopSharing).toHaveBeenCalled();
    expect(http.history.put).toEqual([]);
  });
});
