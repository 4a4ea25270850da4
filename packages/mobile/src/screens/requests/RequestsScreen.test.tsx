import { act, screen } from '@testing-library/react-native';

import {
  buildBadges,
  buildErrorBody,
  buildPage,
  buildRideRequest,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { api, type RideRequest } from '../../services/api';
import { RequestsScreen } from './RequestsScreen';

const ACCEPT_URL = '/requests/request-1/accept';
const RIDES: RideRequest['rides'] = [
  { id: 'ride-1', rideDate: '2027-01-12', state: 'scheduled' },
  { id: 'ride-2', rideDate: '2027-01-14', state: 'scheduled' },
];

function buildIncomingRequest(overrides: Partial<RideRequest> = {}) {
  return buildRideRequest({
    direction: 'incoming',
    fromTripId: 'trip-marisol',
    toTripId: 'trip-jordan',
    ...overrides,
  });
}

function renderRequests(requests = [buildIncomingRequest()]) {
  http
    .onGet('/requests')
    .reply(({ params }) => [
      200,
      buildPage(requests.filter(({ direction }) => direction === params.direction)),
    ]);
  http.onPost(ACCEPT_URL).reply(200, buildIncomingRequest({ status: 'accepted', rides: RIDES }));
  return renderScreen(RequestsScreen, {
    params: { direction: requests[0]?.direction },
    routeNames: ['Ride', 'Chat', 'RequestDetail', 'RequestForm'],
  });
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('RequestsScreen', () => {
  it('shows an empty state for each tab', async () => {
    const { user } = await renderRequests([]);
    expect(screen.getByText('No requests yet')).toBeOnTheScreen();

    await user.press(screen.getByRole('tab', { name: 'Outgoing' }));
    await flushRequests();

    expect(screen.getByText('You haven’t asked anyone yet')).toBeOnTheScreen();
  });

  it('opens the first ride after Accept', async () => {
    const { user } = await renderRequests();

    await user.press(getButton('Accept 2 days'));
    await flushRequests();

    expect(getCurrentRoute()).toMatchObject({ name: 'Ride', params: { rideId: 'ride-1' } });
  });

  it('accepts only the selected dates', async () => {
    const { user } = await renderRequests();

    await user.press(screen.getByRole('checkbox', { name: 'Tuesday, January 12' }));
    await user.press(getButton('Accept 1 day'));
    await flushRequests();

    expect(getRequestBodies('post', ACCEPT_URL)).toEqual([{ rideDates: ['2027-01-14'] }]);
  });

  it('disables Accept when every date is full', async () => {
    const rideDates = ['2027-01-12'];

    await renderRequests([buildIncomingRequest({ rideDates, fullDates: rideDates })]);

    expect(screen.getByText('Full that day: no seat is left on Tue, Jan 12.')).toBeOnTheScreen();
    expect(getButton('Accept')).toBeDisabled();
  });

  it('names an existing ride as the reason that a date is unavailable', async () => {
    const rideDates = ['2027-01-12'];

    await renderRequests([buildIncomingRequest({ rideDates, bookedDates: rideDates })]);

    expect(screen.getByRole('checkbox', { name: 'Tuesday, January 12, Booked' })).toBeDisabled();
    expect(screen.getByText(/already has a ride at that time on Tue, Jan 12/)).toBeOnTheScreen();
  });

  it('shows the next day for a meeting after midnight', async () => {
    await renderRequests([buildIncomingRequest({ meetTime: '00:10', meetDayOffset: 1 })]);

    expect(screen.getByRole('checkbox', { name: 'Wednesday, January 13' })).toBeChecked();
  });

  it('names the month of dates outside the current one', async () => {
    await renderRequests([buildIncomingRequest({ rideDates: ['2027-02-01', '2027-02-03'] })]);

    expect(screen.getByText('Feb 1–3')).toBeOnTheScreen();
  });

  it('explains a conflict after its card has left the list', async () => {
    const { user } = await renderRequests();
    http.onPost(ACCEPT_URL).reply(409, buildErrorBody({ message: 'This request has expired.' }));
    http.onGet('/requests').reply(200, buildPage([buildIncomingRequest({ status: 'expired' })]));

    await user.press(getButton('Accept 2 days'));
    await flushRequests();

    expect(getButton(/Expired/)).toBeOnTheScreen();
    expect(screen.getByText('This request has expired.')).toBeOnTheScreen();
  });

  it('retries Accept after a network error', async () => {
    const { user } = await renderRequests();
    http.onPost(ACCEPT_URL).networkError();
    await user.press(getButton('Accept 2 days'));
    await flushRequests();

    await user.press(getButton('Retry'));
    await flushRequests();

    expect(getRequestBodies('post', ACCEPT_URL)).toHaveLength(2);
  });

  it('shows a declined request before the list is refetched', async () => {
    const { user } = await renderRequests();
    http
      .onPost('/requests/request-1/decline')
      .reply(200, buildIncomingRequest({ status: 'declined' }));
    http.onGet('/requests').reply(() => new Promise(() => {}));

    await user.press(getButton('Decline'));
    await flushRequests();

    expect(screen.getByText('Declined')).toBeOnTheScreen();
  });

  it('keeps the request when the cancellation is not confirmed', async () => {
    const { user, platform } = await renderRequests([buildRideRequest()]);
    platform.dialogs.confirm.mockResolvedValue(false);

    await user.press(getButton('Cancel'));
    await flushRequests();

    expect(http.history.post).toEqual([]);
  });

  it('opens the request form to answer an offer', async () => {
    const { user } = await renderRequests([buildIncomingRequest({ fromRole: 'driver' })]);

    await user.press(getButton('Suggest another corner or time'));

    expect(getCurrentRoute()?.params).toEqual({
      myTripId: 'trip-jordan',
      tripId: 'trip-marisol',
      replacesRequestId: 'request-1',
    });
  });

  it('opens the meeting point on a map', async () => {
    const { user } = await renderRequests();

    await user.press(getButton(/^Meet at York Blvd & Avenue 50, 7:10 AM/));

    expect(getCurrentRoute()?.name).toBe('RequestDetail');
  });

  it.each([
    ['the chat button', 'pending'],
    ['a closed row', 'cancelled'],
  ] as const)('counts unread messages on %s', async (_name, status) => {
    const unreadChats = [{ requestId: 'request-1', unreadCount: 2 }];
    http.onGet('/badges').reply(200, { ...buildBadges(), unreadChats });
    const { store } = await renderRequests([buildIncomingRequest({ status })]);

    await act(() => store.dispatch(api.endpoints.getBadges.initiate()));
    await flushRequests();

    expect(screen.getByLabelText(/2 unread messages/)).toBeOnTheScreen();
  });

  it.each([
    ['Accepted', 'Ride', { status: 'accepted', rides: RIDES }],
    ['Expired', 'Chat', { status: 'expired' }],
    ['Former member', 'RequestDetail', { status: 'cancelled', neighbor: null }],
  ] as const)('navigates from the row "%s" to %s', async (text, routeName, overrides) => {
    const { user } = await renderRequests([buildIncomingRequest(overrides)]);

    await user.press(screen.getByText(text));

    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it.each(['2 of 3 days', /Accepted: Tue\s12 and Thu\s14/, /Not accepted: Wed\s13/])(
    'shows %s for a partial acceptance',
    async text => {
      const rideDates = ['2027-01-12', '2027-01-13', '2027-01-14'];

      await renderRequests([buildRideRequest({ status: 'accepted', rideDates, rides: RIDES })]);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('disables the answers while offline', async () => {
    const { platform } = await renderRequests();

    act(() => platform.setIsOnline(false));

    expect(getButton('Accept 2 days')).toBeDisabled();
    expect(getButton('Decline')).toBeDisabled();
  });
});
