// No test here mounts a screen, as after a background launch or once Android has destroyed the activity.

import {
  buildDrivenRide,
  buildPage,
  createTestPlatform,
  flushRequests,
  http,
  LIVE_RIDE,
  SESSION_TOKEN,
} from '../test';
import { setAppState, startTestRuntime } from '../test/runtime';
import { api } from './services/api';
import { selectIsOnline, selectSessionToken, selectSharingStatus } from './store';

beforeEach(() => setAppState('background'));

it('resumes location sharing when the user opens an app that a background fetch launched', async () => {
  http.onGet('/rides').reply(200, buildPage([buildDrivenRide('Ana', LIVE_RIDE)]));
  const platform = createTestPlatform();
  platform.location.startSharing.mockResolvedValueOnce(false);
  const { store } = await startTestRuntime(platform);
  await setAppState('active');
  expect(selectSharingStatus(store.getState())).toBe('active');
});

it('tells a driver who left the app during Set off that sharing has not started', async () => {
  http.onPost('/rides/ride-1/start').reply(200, buildDrivenRide('Ana', LIVE_RIDE));
  const { platform, store } = await startTestRuntime();
  platform.location.startSharing.mockResolvedValue(false);
  await store.dispatch(api.endpoints.startRide.initiate({ rideId: 'ride-1' }));
  await flushRequests();
  expect(platform.notifications.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Location not shared' }),
  );
});

it('tracks connectivity', async () => {
  const { platform, store } = await startTestRuntime();
  platform.setIsOnline(false);
  expect(selectIsOnline(store.getState())).toBe(false);
});

it('restores the session on resume when secure storage was locked at launch', async () => {
  const platform = createTestPlatform();
  platform.secureStorage.getSessionToken.mockRejectedValueOnce(new Error('keychain is locked'));
  const { store } = await startTestRuntime(platform);
  await setAppState('active');
  expect(selectSessionToken(store.getState())).toBe(SESSION_TOKEN);
});
