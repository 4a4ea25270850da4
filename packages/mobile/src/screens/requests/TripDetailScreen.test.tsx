import { act, screen } from '@testing-library/react-native';

import {
  buildMatch,
  buildMatchDetail,
  buildPage,
  buildPublicTrip,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { navigationRef } from '../../navigation/navigationRef';
import { api, type MatchDetail } from '../../services/api';
import { TripDetailScreen } from './TripDetailScreen';

const PARAMS = { myTripId: 'trip-jordan', tripId: 'trip-marisol' };
const MATCH_URL = '/matches/trip-jordan/trip-marisol';

function renderTripDetail(overrides: Partial<MatchDetail> = {}) {
  http.onGet(MATCH_URL).reply(200, buildMatchDetail(overrides));
  return renderScreen(TripDetailScreen, {
    params: PARAMS,
    routeNames: ['RequestForm', 'RequestDetail'],
  });
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('TripDetailScreen', () => {
  it.each([
    'Joined in March 2026 · 86 rides',
    'Active this week',
    'Silver Honda CR-V',
    'You’ve ridden together 12 times',
    'Under a mile from your start',
    '2 seats free',
    '$3.34',
  ])('shows "%s"', async text => {
    await renderTripDetail();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the listed match before its own response arrives', async () => {
    const { store } = await renderTripDetail();
    const trip = buildPublicTrip({ id: 'trip-other', destArea: 'Venice' });
    http.onGet('/matches').reply(200, buildPage([buildMatch({ trip })]));
    http.onGet('/matches/trip-jordan/trip-other').reply(() => new Promise(() => {}));
    await act(() => store.dispatch(api.endpoints.listMatchPages.initiate({})));

    act(() => navigationRef.setParams({ tripId: 'trip-other' }));
    await flushRequests();

    expect(screen.getByText('Venice')).toBeOnTheScreen();
  });

  it('opens the request form', async () => {
    const { user } = await renderTripDetail();

    await user.press(getButton('Request to ride with Marisol'));

    expect(getCurrentRoute()).toMatchObject({ name: 'RequestForm', params: PARAMS });
  });

  it('offers a seat to a rider', async () => {
    await renderTripDetail({ trip: buildPublicTrip({ role: 'rider' }) });

    expect(getButton('Offer a seat to Marisol')).toBeEnabled();
  });

  it("labels the seats as the user's own when the neighbor rides", async () => {
    await renderTripDetail({ trip: buildPublicTrip({ role: 'rider' }) });

    expect(screen.getByText('You have 2 seats')).toBeOnTheScreen();
  });

  it.each([
    [1, 'At most, for one ride'],
    [2, 'Less when another rider joins'],
  ])('captions the share with %i free seats as "%s"', async (seatsFree, caption) => {
    await renderTripDetail({ seatsFree });

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it('opens the pending request instead of a second one', async () => {
    const { user } = await renderTripDetail({
      pendingRequest: { id: 'request-1', isIncoming: true },
    });
    expect(screen.queryByText('Request to ride with Marisol')).toBeNull();

    await user.press(getButton('Answer Marisol'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: { requestId: 'request-1' },
    });
  });

  it('says so when no date can be booked', async () => {
    await renderTripDetail({ dateOptions: [{ rideDate: '2027-01-12', availability: 'full' }] });

    expect(screen.getByText(/is full or already booked/)).toBeOnTheScreen();
  });

  it('has Report and Block in its menu', async () => {
    const { user } = await renderTripDetail();

    await user.press(getButton('More options for Marisol'));

    expect(getButton('Report Marisol')).toBeOnTheScreen();
    expect(getButton('Block Marisol')).toBeOnTheScreen();
  });

  it('disables the request button while offline', async () => {
    const { platform } = await renderTripDetail();

    act(() => platform.setIsOnline(false));

    expect(getButton('Request to ride with Marisol')).toBeDisabled();
  });

  it('shows the not-found state for a 404 response', async () => {
    http.onGet(MATCH_URL).reply(404);

    await renderScreen(TripDetailScreen, { params: PARAMS });

    expect(screen.getByText('No longer going your way')).toBeOnTheScreen();
  });

  it('refetches only the match lists after a 404 response', async () => {
    const { store } = await renderTripDetail();
    http.onGet('/matches').reply(200, buildPage([buildMatch()]));
    http.onGet('/matches/trip-jordan/trip-paused').reply(404);
    await act(() => store.dispatch(api.endpoints.listMatchPages.initiate({})));
    http.resetHistory();

    act(() => navigationRef.setParams({ tripId: 'trip-paused' }));
    await flushRequests();

    expect(http.history.get.map(({ url }) => url)).toEqual([
      '/matches/trip-jordan/trip-paused',
      '/matches',
    ]);
  });
});
