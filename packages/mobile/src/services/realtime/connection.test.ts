import { buildPage, createTestPlatform, flushRequests, http, SESSION_TOKEN } from '../../../test';
import {
  advanceTime,
  connectSocket,
  countRequests,
  emitFrames,
  FakeWebSocket,
  getSocket,
  setAppState,
  startTestRuntime,
} from '../../../test/runtime';
import { endSession, selectIsSocketConnected, sendFrame, signOut } from '../../store';
import { api } from '../api';

const LOCATION_FRAME = { type: 'location.update', lat: 34.1, lng: -118.2, heading: null } as const;

describe('connection', () => {
  it('sends the token in the first frame, not in the URL', async () => {
    await startTestRuntime();
    await connectSocket();
    expect(getSocket().url).toBe('wss://api.esquina.test/ws');
    expect(getSocket().sentFrames).toEqual([{ type: 'authenticate', token: SESSION_TOKEN }]);
  });

  it('drops a frame that is sent before the server is ready', async () => {
    const { store } = await startTestRuntime();
    store.dispatch(sendFrame(LOCATION_FRAME));
    await connectSocket();
    expect(getSocket().sentFrames).not.toContainEqual(LOCATION_FRAME);
  });

  it('sends frames while the app is in the background', async () => {
    const { store } = await startTestRuntime();
    await connectSocket();
    await setAppState('background');
    store.dispatch(sendFrame(LOCATION_FRAME));
    expect(getSocket().sentFrames).toContainEqual(LOCATION_FRAME);
  });

  it('opens no socket when the app is launched in the background', async () => {
    await setAppState('background');
    await startTestRuntime();
    expect(FakeWebSocket.instances).toHaveLength(0);
  });

  it('opens no socket while offline', async () => {
    const platform = createTestPlatform();
    platform.setIsOnline(false);
    await startTestRuntime(platform);
    expect(FakeWebSocket.instances).toHaveLength(0);
  });

  it('closes the socket for good when the session ends', async () => {
    const { store } = await startTestRuntime();
    await connectSocket();
    store.dispatch(endSession());
    await advanceTime(60_000);
    expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true]);
  });

  it('expires the session on close code 4401', async () => {
    const { store } = await startTestRuntime();
    getSocket().emitClose(4401);
    await flushRequests();
    expect(store.getState().session).toMatchObject({ token: null, isExpired: true });
  });

  it('does not report an expired session when a sign-out closes the socket', async () => {
    const { store } = await startTestRuntime();
    http.onDelete('/auth/session').reply(() => {
      getSocket().emitClose(4401);
      return [204];
    });
    await store.dispatch(signOut());
    await flushRequests();
    expect(store.getState().session).toMatchObject({ token: null, isExpired: false });
  });
});

describe('reconnection', () => {
  it('stays connected while heartbeats arrive', async () => {
    const { store } = await startTestRuntime();
    await connectSocket();
    await advanceTime(30_000);
    await emitFrames({ type: 'heartbeat' });
    await advanceTime(30_000);
    expect(selectIsSocketConnected(store.getState())).toBe(true);
  });

  it('reconnects after two heartbeat intervals without a frame', async () => {
    await startTestRuntime();
    await connectSocket();
    await advanceTime(41_000);
    expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('reconnects when the handshake times out', async () => {
    await startTestRuntime();
    await advanceTime(11_000);
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('doubles the delay after each failure, up to 30 s', async () => {
    await startTestRuntime();
    for (const maxDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
      const failedSocket = getSocket();
      failedSocket.emitClose();
      jest.advanceTimersByTime(maxDelayMs / 2 - 1);
      expect(getSocket()).toBe(failedSocket);
      const closedAt = Date.now() - (maxDelayMs / 2 - 1);
      while (getSocket() === failedSocket) jest.advanceTimersToNextTimer();
      expect(Date.now() - closedAt).toBeLessThanOrEqual(maxDelayMs);
    }
  });

  it('reconnects at once on resume', async () => {
    await startTestRuntime();
    await setAppState('background');
    getSocket().emitClose();
    await setAppState('active');
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('reconnects at once when the network returns', async () => {
    const { platform } = await startTestRuntime();
    await connectSocket();
    platform.setIsOnline(false);
    platform.setIsOnline(true);
    expect(FakeWebSocket.instances).toHaveLength(2);
  });
});

describe('cache updates', () => {
  it('refetches after a gap', async () => {
    await startTestRuntime();
    await connectSocket();
    getSocket().emitClose();
    await advanceTime(1_000);
    http.resetHistory();
    await connectSocket();
    expect(countRequests('/rides')).toBe(1);
  });

  it('refetches the matches on a match event', async () => {
    http.onGet('/matches').reply(200, buildPage([]));
    const { store } = await startTestRuntime();
    await connectSocket();
    await store.dispatch(api.endpoints.listMatchPages.initiate({}));
    await emitFrames({ type: 'match' });
    expect(countRequests('/matches')).toBe(2);
  });

  it('refetches once for a burst of events', async () => {
    await startTestRuntime();
    await connectSocket();
    http.resetHistory();
    await emitFrames(
      { type: 'response', requestId: 'request-1', status: 'accepted' },
      { type: 'ride.state', requestId: 'request-1', rideId: 'ride-1', state: 'scheduled' },
      { type: 'ride.state', requestId: 'request-1', rideId: 'ride-2', state: 'scheduled' },
    );
    expect(countRequests('/rides')).toBe(1);
  });
});
