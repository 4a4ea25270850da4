import { act, screen } from '@testing-library/react-native';

import {
  advanceClockTo,
  buildDriverLocation,
  buildMatch,
  buildPage,
  buildPublicTrip,
  buildPublicUser,
  buildRideDetail,
  createTestPlatform,
  flushRequests,
  http,
  IMMINENT_RIDE,
  LIVE_RIDE,
  renderScreen,
} from '../../../../test';
import { Text } from '../../../components/content/Text';
import { useIsNarrowWindow } from '../../../hooks';
import { api, type DriverLocation, type RideDetail } from '../../../services/api';
import { receiveFrame, type AppStore } from '../../../store';
import { RideScreen } from './RideScreen';

// Every text on the screen is a Text, so its calls show which parts have rendered.
jest.mock('../../../components/content/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../components/content/Text').Text),
}));
jest.mock('../../../hooks/useIsNarrowWindow');

beforeEach(() => {
  jest.mocked(useIsNarrowWindow).mockReturnValue(false);
});

function renderRide(
  overrides: Partial<RideDetail>,
  options: Parameters<typeof renderScreen>[1] = {},
) {
  http.onGet('/rides/ride-1').reply(200, buildRideDetail(overrides));
  return renderScreen(RideScreen, { params: { rideId: 'ride-1' }, ...options });
}

function renderLiveRide(location: DriverLocation | null = buildDriverLocation()) {
  http.onGet('/rides/ride-1/location').reply(200, { location });
  return renderRide(LIVE_RIDE);
}

function receiveLocation(store: AppStore, overrides: Partial<DriverLocation>) {
  const location = buildDriverLocation({ updatedAt: '2027-01-11T15:04:10Z', ...overrides });
  act(() => void store.dispatch(receiveFrame({ type: 'driver.location', location })));
}

describe('a scheduled ride', () => {
  it('shows the car and its plate', async () => {
    await renderRide({});
    expect(screen.getByText('Silver Honda CR-V')).toBeOnTheScreen();
    expect(screen.getByLabelText('License plate 8ABC123')).toBeOnTheScreen();
  });

  it('shows the drop-off corner', async () => {
    await renderRide({ dropOffLabel: 'Colorado Ave & 26th St' });
    expect(screen.getByText('Colorado Ave & 26th St')).toBeOnTheScreen();
  });

  it('shows the most that the share can become', async () => {
    await renderRide({ shareEach: '0.97' });
    expect(screen.getByText('At most $1.46, if nobody else rides')).toBeOnTheScreen();
  });

  it('uses the singular article for one o’clock in Spanish', async () => {
    await renderRide({ meetAt: '2027-01-12T21:10:00Z' }, { language: 'es' });
    expect(screen.getByText('Mañana a la 1:10 p. m.')).toBeOnTheScreen();
  });

  it('removes the quick replies an hour after the meeting time', async () => {
    await renderRide(IMMINENT_RIDE);
    await advanceClockTo('2027-01-11T16:10:00Z');
    expect(screen.queryByRole('button', { name: 'I’m at the corner' })).not.toBeOnTheScreen();
  });

  it('keeps the quick replies of a late ride after midnight', async () => {
    await renderRide({ meetAt: '2027-01-12T07:50:00Z' });
    await advanceClockTo('2027-01-12T08:00:00Z');
    expect(screen.getByRole('button', { name: 'I’m at the corner' })).toBeOnTheScreen();
  });

  it('shows the rider’s own position only after the permission is granted', async () => {
    const platform = createTestPlatform();
    platform.location.getPermissionStatus.mockResolvedValue('undetermined');
    const { user } = await renderRide({}, { platform });
    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', false);
    await user.press(screen.getByRole('button', { name: 'Show me' }));
    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
  });

  it('offers Report and Block in the menu', async () => {
    const { user } = await renderRide({});
    await user.press(screen.getByRole('button', { name: 'More options' }));
    expect(screen.getAllByRole('button', { name: /^(Report|Block) Marisol$/ })).toHaveLength(2);
  });
});

describe('a live ride', () => {
  it('re-renders only the marker and the ETA on a location update', async () => {
    const { store } = await renderLiveRide();
    const mapProps = screen.getByTestId('map').props;
    jest.mocked(Text).mockClear();

    receiveLocation(store, { lat: 34.128, etaMinutes: 5 });

    expect(screen.getByLabelText('Marisol’s car').props.coordinates.lat).toBe(34.128);
    expect(screen.getByTestId('map').props).toBe(mapProps);
    expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual([
      'About 5 min away',
      'Live',
      'Be at York Blvd & Avenue 50 by 7:10\u00A0AM',
    ]);
  });

  it('shows a plain marker in place of the street signs on a narrow phone', async () => {
    jest.mocked(useIsNarrowWindow).mockReturnValue(true);
    await renderLiveRide();
    expect(screen.getByLabelText('York Blvd & Avenue 50')).toBeOnTheScreen();
    expect(screen.queryByText('York Blvd', { includeHiddenElements: true })).toBeNull();
  });

  it('reframes the map when the car leaves the frame', async () => {
    const { store } = await renderLiveRide();
    receiveLocation(store, { lat: 34.15 });
    expect(screen.getByTestId('map').props.framedPoints).toMatchObject([
      { lat: 34.1215 },
      { lat: 34.15 },
    ]);
  });

  it('ignores a point that is older than the displayed one', async () => {
    const { store } = await renderLiveRide();
    receiveLocation(store, { etaMinutes: 9, updatedAt: '2027-01-11T15:03:50Z' });
    expect(screen.getByText('About 6 min away')).toBeOnTheScreen();
  });

  it('removes a point from before the ride’s latest start', async () => {
    const { store } = await renderLiveRide();
    const restartedRide = buildRideDetail({ ...LIVE_RIDE, startedAt: '2027-01-11T19:00:00Z' });
    http.onGet('/rides/ride-1').reply(200, restartedRide);
    act(() => void store.dispatch(api.util.invalidateTags(['Rides'])));
    await flushRequests();
    expect(screen.queryByLabelText('Marisol’s car')).not.toBeOnTheScreen();
  });

  it('polls the location while the socket is down', async () => {
    await renderLiveRide();
    const location = buildDriverLocation({ etaMinutes: 4, updatedAt: '2027-01-11T15:04:10Z' });
    http.onGet('/rides/ride-1/location').reply(200, { location });
    await act(() => jest.advanceTimersByTimeAsync(11_000));
    expect(screen.getByText('About 4 min away')).toBeOnTheScreen();
  });

  it('removes the marker when the ride ends while the socket is down', async () => {
    await renderLiveRide();
    http.onGet('/rides/ride-1').reply(200, buildRideDetail({ ...LIVE_RIDE, state: 'ended' }));
    await act(() => jest.advanceTimersByTimeAsync(16_000));
    expect(screen.queryByLabelText('Marisol’s car')).not.toBeOnTheScreen();
  });

  it.each([
    ['animates the marker to the next point', '2027-01-11T15:04:10Z', 10_000],
    ['moves the marker at once after a gap', '2027-01-11T15:07:00Z', 0],
  ])('%s', async (_name, updatedAt, expectedDurationMs) => {
    const { store } = await renderLiveRide();
    receiveLocation(store, { lat: 34.128, updatedAt });
    const marker = screen.getByLabelText('Marisol’s car');
    expect(marker).toHaveProp('animationDurationMs', expectedDurationMs);
  });

  it('replaces the ETA with the point’s age after 60 s', async () => {
    await renderLiveRide();
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    expect(screen.getByRole('heading', { name: 'Last seen 1 min ago' })).toBeOnTheScreen();
  });

  it('shows the ETA on a phone whose clock is ahead', async () => {
    jest.setSystemTime(Date.now() + 5 * 60_000);
    await renderLiveRide();
    expect(screen.getByText('About 6 min away')).toBeOnTheScreen();
  });

  it('shows the age of a point that was already stale when it arrived', async () => {
    await renderLiveRide(buildDriverLocation({ ageSeconds: 150 }));
    expect(screen.getByRole('heading', { name: 'Last seen 2 min ago' })).toBeOnTheScreen();
  });

  it('says that the location is not shared when the server has no point', async () => {
    await renderLiveRide(null);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Location not shared/);
  });

  it('says that the driver has arrived', async () => {
    const { store } = await renderLiveRide();
    receiveLocation(store, { lat: 34.1215, lng: -118.2065, hasArrived: true, etaMinutes: null });
    expect(screen.getByRole('heading', { name: 'Marisol is here' })).toBeOnTheScreen();
  });

  it('names the destination once the car has left the corner', async () => {
    const updatedAt = '2027-01-11T15:15:00Z';
    jest.setSystemTime(Date.parse(updatedAt));
    await renderLiveRide(buildDriverLocation({ hasArrived: true, etaMinutes: null, updatedAt }));
    expect(screen.getByRole('heading', { name: 'On the way to Santa Monica' })).toBeOnTheScreen();
  });
});

describe('a ride that is over', () => {
  it('disables Mark settled just after it replaces the answer to Did you ride?', async () => {
    const endedRide = buildRideDetail({ state: 'ended' });
    http.onPost('/rides/ride-1/confirm').reply(200, endedRide);
    const { user } = await renderRide({ needsConfirmation: true });
    http.onGet('/rides/ride-1').reply(200, endedRide);

    await user.press(screen.getByRole('button', { name: 'Yes, we rode' }));
    await flushRequests();

    expect(screen.getByRole('button', { name: 'Mark settled' })).toBeDisabled();
  });

  it('lists other drivers, without the one who cancelled', async () => {
    const otherMatch = buildMatch({
      trip: buildPublicTrip({ id: 'trip-daniel' }),
      neighbor: buildPublicUser({ firstName: 'Daniel' }),
    });
    http.onGet('/matches').reply(200, buildPage([buildMatch(), otherMatch]));
    await renderRide({ state: 'cancelled', cancelledByRole: 'driver' });
    expect(screen.getByRole('button', { name: /seats free/ })).toHaveTextContent(/Daniel/);
  });

  it('lists no other drivers after the rider’s own cancellation', async () => {
    await renderRide({ state: 'cancelled', cancelledByRole: 'rider' });
    expect(screen.getByText('You cancelled this ride')).toBeOnTheScreen();
    expect(screen.queryByText('Also going your way that day')).toBeNull();
  });

  it('keeps the amount for a former member', async () => {
    await renderRide({ state: 'ended', neighbor: null, licensePlate: null });
    expect(screen.getByText('Former member')).toBeOnTheScreen();
    expect(screen.getByText('$1.46')).toBeOnTheScreen();
  });

  it('offers the list of rides when the ride is not found', async () => {
    await renderScreen(RideScreen, { params: { rideId: 'unknown' } });
    expect(screen.getByRole('button', { name: 'See my rides' })).toBeOnTheScreen();
  });
});
