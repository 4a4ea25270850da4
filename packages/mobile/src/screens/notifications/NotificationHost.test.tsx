import { act, screen } from '@testing-library/react-native';

import {
  buildPage,
  buildPushNotification,
  createTestPlatform,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
} from '../../../test';
import {
  advanceTime,
  connectSocket,
  emitFrames,
  renderAppWithRuntime,
} from '../../../test/runtime';
import { navigationRef } from '../../navigation/navigationRef';
import { endSession } from '../../store';

const TITLE = 'Marisol sent you a message';
const SET_OFF = buildPushNotification({
  id: 'notification-2',
  type: 'setoff',
  kind: 'ride_started',
  subject: 'ride',
  title: 'Marisol set off',
});
const CANCELLATION = buildPushNotification({
  id: 'notification-3',
  type: 'response',
  kind: 'ride_cancelled',
  subject: 'ride',
  title: 'Daniel can’t make it',
});

const emitNotification = (overrides = {}) =>
  emitFrames({ type: 'notification', notification: buildPushNotification(overrides) });

async function renderConnectedApp() {
  const result = await renderAppWithRuntime();
  await connectSocket();
  return result;
}

describe('banner', () => {
  it('replaces the system notification in the foreground', async () => {
    const { platform } = await renderConnectedApp();
    await emitNotification();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(platform.notifications.displayNotification).not.toHaveBeenCalled();
  });

  it('opens its subject when pressed', async () => {
    const { user } = await renderConnectedApp();
    await emitNotification();
    await user.press(screen.getByText(TITLE));
    await flushRequests();
    expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { requestId: 'request-1' } });
  });

  it('closes after 5 s', async () => {
    await renderConnectedApp();
    await emitNotification();
    await advanceTime(5_000);
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it('is acknowledged but not shown for the open chat', async () => {
    await renderConnectedApp();
    act(() => navigationRef.navigate('Chat', { requestId: 'request-1' }));
    await emitNotification();
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    expect(getRequestBodies('post', '/notifications/acknowledge')).toHaveLength(1);
  });

  it('is shown for a chat other than the open one', async () => {
    await renderConnectedApp();
    act(() => navigationRef.navigate('Chat', { requestId: 'request-2' }));
    await emitNotification();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('shows a missed set-off rather than a later message', async () => {
    http.onGet('/notifications').reply(200, buildPage([SET_OFF, buildPushNotification()]));
    await renderConnectedApp();
    expect(screen.getByText(SET_OFF.title)).toBeOnTheScreen();
  });
});

describe('cancellation banner', () => {
  it('is shown beside a later set-off that was also missed', async () => {
    http.onGet('/notifications').reply(200, buildPage([CANCELLATION, SET_OFF]));
    await renderConnectedApp();
    expect(screen.getByText(CANCELLATION.title)).toBeOnTheScreen();
    expect(screen.getByText(SET_OFF.title)).toBeOnTheScreen();
  });

  it('is not replaced by the message that follows it', async () => {
    await renderConnectedApp();
    await emitNotification(CANCELLATION);
    await emitNotification();
    expect(screen.getByText(CANCELLATION.title)).toBeOnTheScreen();
  });

  it('has no timeout', async () => {
    await renderConnectedApp();
    await emitNotification(CANCELLATION);
    await advanceTime(30_000);
    expect(screen.getByText(CANCELLATION.title)).toBeOnTheScreen();
  });

  it('is followed by the next cancellation when it is dismissed', async () => {
    const { user } = await renderConnectedApp();
    await emitNotification(CANCELLATION);
    await emitNotification({ ...CANCELLATION, id: 'notification-4', title: 'Priya can’t make it' });
    await user.press(screen.getByRole('button', { name: 'Dismiss' }));
    expect(screen.getByText('Priya can’t make it')).toBeOnTheScreen();
  });

  it('is restored after a restart', async () => {
    const { platform } = await renderConnectedApp();
    await emitNotification(CANCELLATION);
    screen.unmount();
    await renderAppWithRuntime(platform);
    expect(screen.getByText(CANCELLATION.title)).toBeOnTheScreen();
  });

  it('is removed from storage on sign-out', async () => {
    const { platform, store } = await renderConnectedApp();
    await emitNotification(CANCELLATION);
    act(() => void store.dispatch(endSession()));
    await flushRequests();
    expect(await platform.cacheStorage.getItem('persist:banner')).not.toContain('Daniel');
  });
});

describe('system notification', () => {
  it.each([
    [{ subject: 'chat', requestId: 'request-1' }, 'Chat', { requestId: 'request-1' }],
    [{ subject: 'ride', rideId: 'ride-1' }, 'Ride', { rideId: 'ride-1' }],
    [{ subject: 'settlement', rideId: 'ride-1' }, 'Settle', { rideId: 'ride-1' }],
    [{ subject: 'request', requestId: 'request-1' }, 'RequestDetail', { requestId: 'request-1' }],
    [{ subject: 'matches' }, 'Trips', { list: 'matches' }],
    [
      { subject: 'match', myTripId: 'trip-1', tripId: 'trip-2' },
      'TripDetail',
      { tripId: 'trip-2' },
    ],
  ])('with %j opens %s from a cold start', async (data, name, params) => {
    const platform = createTestPlatform();
    platform.notifications.getInitialNotification.mockResolvedValue(data);
    await renderAppWithRuntime(platform);
    expect(getCurrentRoute()).toMatchObject({ name, params });
  });

  it('opens its subject in the running app', async () => {
    const { platform } = await renderAppWithRuntime();
    act(() =>
      platform.notifications.addPressListener.mock.lastCall?.[0]({
        subject: 'ride',
        rideId: 'ride-1',
      }),
    );
    await flushRequests();
    expect(getCurrentRoute()?.name).toBe('Ride');
  });
});
