import {
  buildPage,
  buildPublicUser,
  buildRide,
  createTestPlatform,
  flushRequests,
  http,
  SESSION_TOKEN,
} from '../../../test';
import { connectSocket, emitFrames, setAppState, startTestRuntime } from '../../../test/runtime';
import type { Reminder } from '../../platform';
import { startRuntime } from '../../runtime';
import { setLanguage } from '../../store';
import type { Ride } from '../api';

async function startWithRides(rides: Ride[]) {
  const reminders = new Map<string, Reminder>();
  const platform = createTestPlatform();
  const { scheduleReminder, cancelReminder, listReminderIds } = platform.notifications;
  scheduleReminder.mockImplementation(async reminder => void reminders.set(reminder.id, reminder));
  cancelReminder.mockImplementation(async id => void reminders.delete(id));
  listReminderIds.mockImplementation(async () => [...reminders.keys()]);
  http.onGet('/rides').reply(200, buildPage(rides));
  return { ...(await startTestRuntime(platform)), listReminders: () => [...reminders.values()] };
}

it('schedules a reminder 30 minutes before a ride', async () => {
  const { listReminders } = await startWithRides([buildRide()]);
  expect(listReminders()).toMatchObject([
    {
      title: 'Your ride with Marisol is coming up',
      body: 'York Blvd & Avenue 50 · 7:10\u00A0AM',
      data: { subject: 'ride', rideId: 'ride-1' },
      timestamp: Date.parse('2027-01-12T14:40:00Z'),
    },
  ]);
});

it('schedules one reminder for an occurrence with two riders', async () => {
  const { listReminders } = await startWithRides([
    buildRide({ role: 'driver', neighbor: buildPublicUser({ firstName: 'Ana' }) }),
    buildRide({
      role: 'driver',
      id: 'ride-2',
      requestId: 'request-2',
      meetAt: '2027-01-12T15:20:00Z',
    }),
  ]);
  expect(listReminders()).toMatchObject([
    {
      title: 'Your ride with Ana and Marisol is coming up',
      body: 'First corner: York Blvd & Avenue 50 · 7:10\u00A0AM',
    },
  ]);
});

it('schedules a reminder for each date', async () => {
  const { listReminders } = await startWithRides([
    buildRide(),
    buildRide({ id: 'ride-2', rideDate: '2027-01-13', meetAt: '2027-01-13T15:10:00Z' }),
  ]);
  expect(listReminders()).toHaveLength(2);
});

it('schedules no reminder for a live ride', async () => {
  const { listReminders } = await startWithRides([buildRide({ state: 'live' })]);
  expect(listReminders()).toEqual([]);
});

it('translates the reminders when the language changes', async () => {
  const { listReminders, store } = await startWithRides([buildRide()]);
  store.dispatch(setLanguage('es'));
  await flushRequests();
  expect(listReminders()).toMatchObject([{ title: 'Se acerca tu viaje con Marisol' }]);
});

it('cancels the reminder when the socket reports a cancellation', async () => {
  const { listReminders } = await startWithRides([buildRide()]);
  await connectSocket();
  http.onGet('/rides').reply(200, buildPage([]));
  await emitFrames({
    type: 'ride.state',
    rideId: 'ride-1',
    requestId: 'request-1',
    state: 'cancelled',
  });
  expect(listReminders()).toEqual([]);
});

it('cancels the reminder when a headless fetch finds the ride cancelled', async () => {
  const { listReminders, platform } = await startWithRides([buildRide()]);
  await setAppState('background');
  http.onGet('/rides').reply(200, buildPage([buildRide({ state: 'cancelled' })]));
  await startRuntime(platform).runBackgroundFetch();
  expect(listReminders()).toEqual([]);
});

it('keeps the reminders when a headless fetch fails without cached rides', async () => {
  const platform = createTestPlatform();
  platform.notifications.listReminderIds.mockResolvedValue(['reminder:trip-marisol:2027-01-12']);
  await platform.secureStorage.setSessionToken(SESSION_TOKEN);
  http.onGet('/rides').networkError();
  await startRuntime(platform).runBackgroundFetch();
  expect(platform.notifications.cancelReminder).not.toHaveBeenCalled();
});
