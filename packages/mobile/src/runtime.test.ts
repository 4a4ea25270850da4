// No test here mounts a screen, as after a background launch or once Android has destroyed the activity.

import {
  buildDrivenRide,
  buildPage,
  createTestPlatform,
  http,
  LIVE_RIDE,
  SESSION_TOKEN,
} from '../test';
import { setAppState, startTestRuntime } from '../test/runtime';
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
