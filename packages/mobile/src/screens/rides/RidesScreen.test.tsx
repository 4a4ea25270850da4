import { act, screen, within } from '@testing-library/react-native';

import {
  advanceClockTo,
  buildBadges,
  buildBalance,
  buildDrivenRide,
  buildPage,
  buildPublicUser,
  buildRide,
  buildRideDetail,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  IMMINENT_RIDE,
  renderScreen,
} from '../../../test';
import { api, type Ride } from '../../services/api';
import { RidesScreen } from './RidesScreen';

const nextWeekRide = buildRide({ id: 'ride-2', meetAt: '2027-01-19T15:10:00Z' });

function renderRides(rides: Ride[]) {
  http.onGet('/rides').reply(200, buildPage(rides));
  return renderScreen(RidesScreen, { routeNames: ['MyTrip', 'Ride', 'ReturnTripForm'] });
}

it('offers the matches when there is no ride', async () => {
  const { user } = await renderRides([]);
  await user.press(screen.getByRole('button', { name: 'See who’s going my way' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Trips' } });
});

it('flags a missing ride back after the ride out has ended', async () => {
  const endedRide = buildRide({ state: 'ended', isReturnRideMissing: true });
  http
    .onGet('/rides')
    .reply(({ params }) => [200, buildPage(params.scope === 'past' ? [endedRide] : [])]);
  await renderScreen(RidesScreen);
  expect(screen.getByText(/^You still need a way back on/)).toBeOnTheScreen();
});

it('flags a missing ride back while the ride out awaits confirmation', async () => {
  const ride = buildRide({ needsConfirmation: true, isReturnRideMissing: true });
  http
    .onGet('/rides')
    .reply(({ params }) => [200, buildPage(params.scope === 'past' ? [] : [ride])]);
  await renderScreen(RidesScreen);
  expect(screen.getByText(/^You still need a way back on Tue/)).toBeOnTheScreen();
});

it('names today alone when later days also lack a ride back', async () => {
  const endedRide = buildRide({ ...IMMINENT_RIDE, state: 'ended', isReturnRideMissing: true });
  const laterRide = { ...nextWeekRide, isReturnRideMissing: true };
  http
    .onGet('/rides')
    .reply(({ params }) => [200, buildPage([params.scope === 'past' ? endedRide : laterRide])]);
  await renderScreen(RidesScreen);
  expect(screen.getByText(/^You still need/)).toHaveTextContent('You still need a way back today.');
});

it('groups the rides by week', async () => {
  await renderRides([
    buildRide(),
    nextWeekRide,
    buildRide({ id: 'ride-3', meetAt: '2027-01-26T15:10:00Z' }),
  ]);
  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['Rides', 'This week', 'Next week', 'Jan 24–30']);
});

it('shows a driver’s occurrence as one row', async () => {
  await renderRides([buildDrivenRide('Ana'), buildDrivenRide('Luis', { id: 'ride-2' })]);
  expect(screen.getByText(/^7:10 AM · /)).toHaveTextContent('7:10 AM · Ana and Luis');
});

it('does not show a ride that awaits confirmation as the next ride', async () => {
  const { user } = await renderRides([buildRide({ needsConfirmation: true }), nextWeekRide]);
  await user.press(screen.getByRole('button', { name: /^Next ride/ }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Ride', params: { rideId: 'ride-2' } });
});

describe('an hour after the meeting time of a ride that was not started', () => {
  async function renderOverdueRide() {
    const result = await renderRides([buildRide(IMMINENT_RIDE), nextWeekRide]);
    await advanceClockTo('2027-01-11T16:10:00Z');
    return result;
  }

  it('shows the following ride as the next ride', async () => {
    await renderOverdueRide();
    expect(screen.getByText('Next ride · Tue, Jan 19')).toBeOnTheScreen();
  });

  it('keeps the ride in the list', async () => {
    await renderOverdueRide();
    expect(screen.getAllByRole('button', { name: '7:10 AM · Marisol' })).toHaveLength(2);
  });
});

it('keeps a ride as the next ride while its driver is late', async () => {
  await renderRides([buildRide(IMMINENT_RIDE), nextWeekRide]);
  await advanceClockTo('2027-01-11T16:05:00Z');
  expect(screen.getByText('Next ride · Today')).toBeOnTheScreen();
});

it('updates the next ride’s relative date at midnight in Los Angeles', async () => {
  await renderRides([buildRide()]);
  await advanceClockTo('2027-01-12T08:00:00Z');
  expect(screen.getByText('Next ride · Today')).toBeOnTheScreen();
});

describe('with two rides that await confirmation', () => {
  const secondRide = buildRideDetail({ id: 'ride-2', needsConfirmation: true });

  async function confirmTwice(delayMs: number) {
    const { user } = await renderRides([buildRide({ needsConfirmation: true }), secondRide]);
    http.onPost(/confirm$/).reply(200, buildRideDetail({ state: 'ended' }));
    http.onGet('/rides').reply(200, buildPage([secondRide]));
    for (let press = 0; press < 2; press++) {
      await user.press(screen.getByRole('button', { name: 'Yes, we rode' }));
      await flushRequests();
      await act(() => jest.advanceTimersByTimeAsync(delayMs));
    }
    return http.history.post.map(({ url }) => url);
  }

  it('confirms only the first on a double tap', async () => {
    expect(await confirmTwice(500)).toEqual(['/rides/ride-1/confirm']);
  });

  it('confirms the second after a pause', async () => {
    expect(await confirmTwice(2000)).toEqual(['/rides/ride-1/confirm', '/rides/ride-2/confirm']);
  });
});

it.each([
  ['-13.36', 'You owe Marisol $13.36'],
  ['2.92', 'Marisol owes you $2.92'],
  ['0.00', 'You and Marisol are even'],
])('describes a balance of %s', async (amount, expectedText) => {
  http.onGet('/balances').reply(200, buildPage([buildBalance({ amount })]));
  await renderRides([]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['-3.80', 'You owe a former member $3.80'],
  ['3.80', 'A former member owes you $3.80'],
])('describes a balance of %s with a former member', async (amount, expectedText) => {
  http.onGet('/balances').reply(200, buildPage([buildBalance({ amount, neighbor: null })]));
  await renderRides([]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a chat’s unread count on its first ride only', async () => {
  const unreadChats = [{ requestId: 'request-1', unreadCount: 2, tab: 'rides' as const }];
  http.onGet('/badges').reply(200, buildBadges({ unreadChats }));
  const { store } = await renderRides([buildRide(), nextWeekRide]);
  void store.dispatch(api.endpoints.getBadges.initiate());
  await flushRequests();
  const rows = screen.getAllByRole('button', { name: '7:10 AM · Marisol' });
  expect(rows.map(row => within(row).queryAllByLabelText('2 unread messages').length)).toEqual([
    1, 0,
  ]);
});

it('opens the form for the trip back when the rider has none', async () => {
  const { user } = await renderRides([buildRide({ isReturnRideMissing: true })]);
  await user.press(screen.getByRole('button', { name: 'Find a ride back' }));
  expect(getCurrentRoute()).toMatchObject({
    name: 'ReturnTripForm',
    params: { tripId: 'trip-jordan' },
  });
});

it('opens the trip back when it is paused', async () => {
  const returnTrip = buildTrip({
    id: 'trip-back',
    outboundTripId: 'trip-jordan',
    status: 'paused',
  });
  http.onGet('/trips').reply(200, buildPage([buildTrip(), returnTrip]));
  const { store, user } = await renderRides([buildRide({ isReturnRideMissing: true })]);
  void store.dispatch(api.endpoints.listTrips.initiate());
  await flushRequests();
  await user.press(screen.getByRole('button', { name: 'Find a ride back' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'MyTrip', params: { tripId: 'trip-back' } });
});

it('reuses the request ID when next week’s request is retried', async () => {
  const terms = { meetTime: '07:10', rideDates: ['2027-01-19'] };
  const suggestion = { neighbor: buildPublicUser(), role: 'rider', meetDayOffset: 0, terms };
  http.onGet(/repeat/).reply(200, buildPage([suggestion]));
  http.onPost('/requests').timeout();
  const { user } = await renderRides([buildRide()]);

  for (let attempt = 0; attempt < 2; attempt++) {
    await user.press(screen.getByRole('button', { name: /^Ask for the same next week/ }));
    await flushRequests();
  }

  const [firstBody, secondBody] = getRequestBodies('post', '/requests');
  expect(firstBody).toEqual({ ...terms, id: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});
