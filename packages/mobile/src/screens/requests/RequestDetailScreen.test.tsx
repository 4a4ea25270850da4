import { act, screen } from '@testing-library/react-native';

import {
  buildPage,
  buildRideRequest,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { api } from '../../services/api';
import { RequestDetailScreen } from './RequestDetailScreen';

const REQUEST_URL = '/requests/request-1';

const renderDetail = () =>
  renderScreen(RequestDetailScreen, { params: { requestId: 'request-1' } });

describe('RequestDetailScreen', () => {
  it('shows the meeting point on the map', async () => {
    http.onGet(REQUEST_URL).reply(200, buildRideRequest());

    await renderDetail();

    expect(screen.getByLabelText('Map of York Blvd & Avenue 50')).toBeOnTheScreen();
  });

  it('moves the map to the drop-off point', async () => {
    const dropOff = { dropOffLabel: 'Colorado Ave & 26th St', dropOffLat: 34, dropOffLng: -118.4 };
    http.onGet(REQUEST_URL).reply(200, buildRideRequest(dropOff));
    const { user } = await renderDetail();

    await user.press(screen.getByRole('button', { name: /^Drop-off at/ }));

    expect(screen.getByLabelText('Map of Colorado Ave & 26th St')).toBeOnTheScreen();
  });

  it('loads the chat before it is opened', async () => {
    http.onGet(REQUEST_URL).reply(200, buildRideRequest());

    await renderDetail();

    expect(http.history.get.map(request => request.url)).toEqual(
      expect.arrayContaining(['/chats/request-1', '/messages']),
    );
  });

  it('leads from a replaced request to its replacement', async () => {
    const request = buildRideRequest({ status: 'cancelled', replacedById: 'request-2' });
    http.onGet(REQUEST_URL).reply(200, request);
    const { user } = await renderScreen(RequestDetailScreen, {
      params: { requestId: 'request-1' },
      routeNames: ['RequestDetail'],
    });

    await user.press(screen.getByRole('button', { name: 'See the new request' }));

    expect(getCurrentRoute()?.params).toEqual({ requestId: 'request-2' });
  });

  it('explains an expired request', async () => {
    http.onGet(REQUEST_URL).reply(200, buildRideRequest({ status: 'expired' }));

    await renderDetail();

    expect(screen.getByText(/^This request expired/)).toBeOnTheScreen();
  });

  it.each([
    [0, 'You both said yes to Tue 12.'],
    [0, 'Not accepted: Thu 14. There’s no ride together that day.'],
    [1, 'Not accepted: Fri 15. There’s no ride together that day.'],
  ])('explains a partial acceptance with day offset %i as "%s"', async (meetDayOffset, text) => {
    const rides = [{ id: 'ride-1', rideDate: '2027-01-12', state: 'scheduled' as const }];
    http
      .onGet(REQUEST_URL)
      .reply(200, buildRideRequest({ status: 'accepted', rides, meetDayOffset }));

    await renderDetail();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('falls back on the listed request after a network error', async () => {
    http.onGet(REQUEST_URL).networkError();
    http.onGet('/requests').reply(200, buildPage([buildRideRequest()]));
    const { store } = await renderDetail();

    await act(() =>
      store.dispatch(api.endpoints.listRequestPages.initiate({ direction: 'outgoing' })),
    );
    await flushRequests();

    expect(screen.getByRole('heading', { name: 'Marisol' })).toBeOnTheScreen();
  });

  it('shows the not-found state for a 404 response', async () => {
    http.onGet(REQUEST_URL).reply(404);

    await renderDetail();

    expect(screen.getByText('This request is no longer here')).toBeOnTheScreen();
  });
});
