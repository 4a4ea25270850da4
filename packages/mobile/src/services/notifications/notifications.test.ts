import {
  buildPage,
  buildPushNotification,
  buildTrip,
  createTestPlatform,
  flushRequests,
  getRequestBodies,
  http,
  SESSION_TOKEN,
  type TestPlatform,
} from '../../../test';
import {
  advanceTime,
  connectSocket,
  emitFrames,
  setAppState,
  startTestRuntime,
} from '../../../test/runtime';
import { startRuntime } from '../../runtime';
import { endSession, setLanguage, type AppStore } from '../../store';
import { api, type PushNotification } from '../api';

const buildMatchNotification = (index: number) =>
  buildPushNotification({
    id: `notification-${index}`,
    type: 'match',
    kind: 'match_found',
    subject: 'match',
    title: 'Marisol is going your way',
    myTripId: 'trip-jordan',
    tripId: `trip-${index}`,
    requestId: null,
  });

const emitNotifications = (...notifications: PushNotification[]) =>
  emitFrames(
    ...notifications.map(notification => ({ type: 'notification' as const, notification })),
  );

const listDisplayed = (platform: TestPlatform) =>
  platform.notifications.displayNotification.mock.calls.map(([notification]) => notification);

const listAcknowledgedBatches = () =>
  getRequestBodies('post', '/notifications/acknowledge').map(({ ids }) => ids);

async function startInBackground() {
  const runtime = await startTestRuntime();
  await connectSocket();
  await setAppState('background');
  return runtime;
}

describe('background fetch', () => {
  beforeEach(async () => {
    await setAppState('background');
    http.onGet('/notifications').reply(200, buildPage([buildPushNotification()]));
  });

  it('displays a stored notification from a headless launch', async () => {
    const platform = createTestPlatform();
    await platform.secureStorage.setSessionToken(SESSION_TOKEN);
    await startRuntime(platform).runBackgroundFetch();
    expect(listDisplayed(platform)).toEqual([
      {
        id: 'chat:request-1',
        channel: 'message',
        title: 'Marisol sent you a message',
        body: 'On my way, see you soon',
        data: { subject: 'chat', requestId: 'request-1' },
      },
    ]);
  });

  it('acknowledges before the periodic task completes', async () => {
    const { platform } = await startTestRuntime();
    await platform.backgroundFetch.start.mock.lastCall?.[0]();
    expect(listAcknowledgedBatches()).toEqual([['notification-1']]);
  });

  it('sends no request while signed out', async () => {
    await startRuntime(createTestPlatform()).runBackgroundFetch();
    expect(http.history.get).toHaveLength(0);
  });

  it('reads every page', async () => {
    const secondPage = buildPage([buildMatchNotification(2)]);
    const firstPage = buildPage([buildMatchNotification(1)], 'cursor-1');
    http
      .onGet('/notifications')
      .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
    const { runBackgroundFetch } = await startTestRuntime();
    await runBackgroundFetch();
    expect(listAcknowledgedBatches()).toEqual([['notification-1', 'notification-2']]);
  });

  it('repeats a failed acknowledgement without a second alert', async () => {
    http.onPost('/notifications/acknowledge').networkError();
    const { platform, runBackgroundFetch } = await startTestRuntime();
    await runBackgroundFetch();
    await runBackgroundFetch();
    expect(listAcknowledgedBatches()).toHaveLength(2);
    expect(listDisplayed(platform)).toHaveLength(1);
  });

  it('does not repeat an alert after a failed acknowledgement and a restart', async () => {
    http.onPost('/notifications/acknowledge').networkError();
    const { platform, runBackgroundFetch } = await startTestRuntime();
    await runBackgroundFetch();
    await startRuntime(platform).runBackgroundFetch();
    expect(listDisplayed(platform)).toHaveLength(1);
  });

  it('acknowledges nothing without the permission, so that the server mails it', async () => {
    const { platform, runBackgroundFetch } = await startTestRuntime();
    platform.notifications.getPermissionStatus.mockResolvedValue('denied');
    await runBackgroundFetch();
    expect(listAcknowledgedBatches()).toEqual([]);
  });
});

describe('inbox', () => {
  it('displays a notification once when both the socket and a fetch deliver it', async () => {
    const { platform, runBackgroundFetch } = await startInBackground();
    await emitNotifications(buildPushNotification());
    http.onGet('/notifications').reply(200, buildPage([buildPushNotification()]));
    await runBackgroundFetch();
    expect(listDisplayed(platform)).toHaveLength(1);
  });

  it('fetches on resume', async () => {
    await startInBackground();
    http.onGet('/notifications').reply(200, buildPage([buildPushNotification()]));
    await setAppState('active');
    expect(listAcknowledgedBatches()).toEqual([['notification-1']]);
  });

  it('fetches when the socket connects', async () => {
    await startTestRuntime();
    http.onGet('/notifications').reply(200, buildPage([buildPushNotification()]));
    await connectSocket();
    expect(listAcknowledgedBatches()).toEqual([['notification-1']]);
  });

  it('acknowledges a burst in batches of at most 500', async () => {
    await startInBackground();
    await emitNotifications(
      ...Array.from({ length: 600 }, (_, index) => buildMatchNotification(index)),
    );
    expect(listAcknowledgedBatches().map(ids => ids.length)).toEqual([1, 500, 99]);
  });

  it('replaces the first match alert with one for all new matches', async () => {
    const { platform } = await startInBackground();
    await emitNotifications(...[1, 2, 3].map(buildMatchNotification));
    expect(listDisplayed(platform)).toMatchObject([
      { id: 'matches', title: 'Marisol is going your way' },
      { id: 'matches', title: '3 new trips are going your way' },
    ]);
  });

  it('does not count an earlier match after a minute', async () => {
    const { platform, runBackgroundFetch } = await startInBackground();
    await emitNotifications(buildMatchNotification(1));
    await advanceTime(60_000);
    http.onGet('/notifications').reply(200, buildPage([buildMatchNotification(2)]));
    await runBackgroundFetch();
    expect(listDisplayed(platform)[1]?.data).toMatchObject({ subject: 'match', tripId: 'trip-2' });
  });
});

describe('setup', () => {
  it('registers the same installation ID for a later session', async () => {
    const { platform, store } = await startTestRuntime();
    await connectSocket();
    store.dispatch(endSession());
    await startTestRuntime(platform);
    await connectSocket();
    const [first, second] = getRequestBodies('post', '/devices');
    expect(first).toEqual({ platform: 'ios', token: expect.stringMatching(/^[\da-f-]{36}$/) });
    expect(second).toEqual(first);
  });

  it('renames the channels when the language changes', async () => {
    const { platform, store } = await startTestRuntime();
    store.dispatch(setLanguage('es'));
    await flushRequests();
    expect(platform.notifications.configureChannels).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: 'Mensajes', reminder: 'Recordatorios de viaje' }),
    );
  });
});

describe('permission', () => {
  async function startWithoutPermission() {
    const platform = createTestPlatform();
    platform.notifications.getPermissionStatus.mockResolvedValue('undetermined');
    return startTestRuntime(platform);
  }

  async function postTrip(store: AppStore) {
    http.onPost('/trips').reply(201, buildTrip());
    await store.dispatch(api.endpoints.createTrip.initiate({ tripCreate: buildTrip() }));
    await flushRequests();
  }

  it('is not requested at launch', async () => {
    const { platform } = await startWithoutPermission();
    await connectSocket();
    expect(platform.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested after the first trip is posted', async () => {
    const { platform, store } = await startWithoutPermission();
    await postTrip(store);
    expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested when the user dismisses the explanation', async () => {
    const { platform, store } = await startWithoutPermission();
    platform.dialogs.confirm.mockResolvedValue(false);
    await postTrip(store);
    expect(platform.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is explained once per launch', async () => {
    const { platform, store } = await startWithoutPermission();
    await postTrip(store);
    await postTrip(store);
    expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  });
});
