import { screen } from '@testing-library/react-native';

import {
  buildDrivenRide,
  buildDriverLocation,
  buildErrorBody,
  buildPage,
  buildRide,
  createTestPlatform,
  flushRequests,
  http,
  IMMINENT_RIDE,
  LIVE_RIDE,
  renderScreen,
} from '../../../../test';
import type { RideDetail } from '../../../services/api';
import { RideScreen } from './RideScreen';

const FINISHED_DRIVE = { startedAt: '2027-01-11T14:25:00Z', meetAt: '2027-01-11T14:30:00Z' };
const TWO_LIVE_RIDES = {
  ...LIVE_RIDE,
  otherRides: [
    buildDrivenRide('Luis', {
      ...LIVE_RIDE,
      id: 'ride-2',
      meetLabel: 'Figueroa St & Avenue 54',
      meetLat: 34.108,
    }),
  ],
};
const FIRST_MEETING_POINT = { lat: buildRide().meetLat, lng: buildRide().meetLng };
const STREET_NAME_PATTERN = /^(\w+ (Blvd|St)|Avenue \d+)$/;

async function renderRide(overrides: Partial<RideDetail>, platform = createTestPlatform()) {
  http.onGet('/rides/ride-1').reply(200, buildDrivenRide('Ana', overrides));
  http.onPost(/^\/rides/).reply(200, buildDrivenRide('Ana', LIVE_RIDE));
  const { user } = await renderScreen(RideScreen, { params: { rideId: 'ride-1' }, platform });

  async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await flushRequests();
  }
  return { platform, pressButton };
}

describe('Set off', () => {
  it('starts the ride without a confirmation within an hour of the meeting', async () => {
    const { platform, pressButton } = await renderRide(IMMINENT_RIDE);
    await pressButton('Set off');
    expect(platform.dialogs.confirm).not.toHaveBeenCalled();
    expect(http.history.post).toMatchObject([{ url: '/rides/ride-1/start' }]);
  });

  it('shows the live ride before the refetch completes', async () => {
    const { pressButton } = await renderRide(IMMINENT_RIDE);
    http.onGet('/rides/ride-1').reply(() => new Promise(() => {}));
    await pressButton('Set off');
    expect(screen.getByRole('button', { name: 'End ride' })).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation of an early start is declined', async () => {
    const { platform, pressButton } = await renderRide({});
    platform.dialogs.confirm.mockResolvedValue(false);
    await pressButton('Set off');
    expect(http.history.post).toEqual([]);
  });

  it('starts without the system prompt when its explanation is declined', async () => {
    const platform = createTestPlatform();
    platform.location.getPermissionStatus.mockResolvedValue('undetermined');
    platform.dialogs.confirm.mockResolvedValue(false);
    const { pressButton } = await renderRide(IMMINENT_RIDE, platform);
    await pressButton('Set off');
    expect(platform.location.requestPermission).not.toHaveBeenCalled();
    expect(http.history.post).toMatchObject([{ url: '/rides/ride-1/start' }]);
  });

  it('shows the server’s refusal', async () => {
    const { pressButton } = await renderRide(IMMINENT_RIDE);
    http.onPost(/^\/rides/).reply(409, buildErrorBody({ message: 'End your current ride.' }));
    await pressButton('Set off');
    expect(screen.getByRole('alert')).toHaveTextContent('End your current ride.');
  });

  it('retries a failed request without a second confirmation', async () => {
    const { platform, pressButton } = await renderRide({});
    http.onPost(/^\/rides/).networkError();
    await pressButton('Set off');
    await pressButton('Retry');
    expect(http.history.post).toHaveLength(2);
    expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  });
});

describe('End ride', () => {
  it.each([
    ['before the meeting time', { startedAt: '2027-01-11T14:00:00Z' }],
    ['just after a late start', { ...FINISHED_DRIVE, startedAt: '2027-01-11T15:04:00Z' }],
    ['just after the meeting time', { ...FINISHED_DRIVE, meetAt: '2027-01-11T15:02:00Z' }],
    ['too early for the distance', { ...FINISHED_DRIVE, distanceMiles: 40 }],
  ])('sends nothing %s when its confirmation is declined', async (_name, overrides) => {
    const { platform, pressButton } = await renderRide({ ...LIVE_RIDE, ...overrides });
    platform.dialogs.confirm.mockResolvedValue(false);
    await pressButton('End ride');
    expect(http.history.post).toEqual([]);
  });

  it('needs no confirmation once the drive can be over', async () => {
    const { platform, pressButton } = await renderRide({ ...LIVE_RIDE, ...FINISHED_DRIVE });
    await pressButton('End ride');
    expect(platform.dialogs.confirm).not.toHaveBeenCalled();
    expect(http.history.post).toMatchObject([{ url: '/rides/ride-1/end' }]);
  });
});

describe('after the driver’s cancellation', () => {
  function renderCancelledRide(overrides = {}) {
    const occurrence = { rideDate: '2027-01-11', seatsBooked: 0, isCancelled: false, ...overrides };
    http.onGet('/trips/trip-jordan/occurrences').reply(200, buildPage([occurrence]));
    return renderRide({ ...IMMINENT_RIDE, state: 'cancelled', cancelledByRole: 'driver' });
  }

  it.each([
    ['Skip it', false, '/trips/trip-jordan/occurrences/2027-01-11/cancel'],
    ['Undo', true, '/trips/trip-jordan/occurrences/2027-01-11/restore'],
  ])('offers %s for the date', async (label, isCancelled, url) => {
    const { pressButton } = await renderCancelledRide({ isCancelled });
    await pressButton(label);
    expect(http.history.post).toMatchObject([{ url }]);
  });

  it('does not offer to skip a date that has another rider', async () => {
    await renderCancelledRide({ seatsBooked: 1 });
    expect(screen.queryByRole('button', { name: 'Skip it' })).not.toBeOnTheScreen();
  });
});

describe('with two riders', () => {
  it.each([
    ['End ride', 'Everyone', '/rides/ride-1/end', 'occurrence'],
    ['End ride', 'Only Luis', '/rides/ride-2/end', 'ride'],
    ['Can’t make it', 'Everyone', '/rides/ride-1/cancel', 'occurrence'],
    ['Can’t make it', 'Only Luis', '/rides/ride-2/cancel', 'ride'],
  ])('applies %s to %s', async (action, riders, url, scope) => {
    const { pressButton } = await renderRide(TWO_LIVE_RIDES);
    await pressButton(action);
    await pressButton(riders);
    expect(http.history.post).toMatchObject([{ url, params: { scope } }]);
  });

  it.each([
    ['before the first', { hasArrived: false }, ['York Blvd', 'Avenue 50']],
    ['at the first', { hasArrived: true, ...FIRST_MEETING_POINT }, ['York Blvd', 'Avenue 50']],
    ['past the first', { hasArrived: true }, ['Figueroa St', 'Avenue 54']],
  ])(
    'shows one corner’s street signs when the car is %s',
    async (_name, location, expectedNames) => {
      http.onGet('/rides/ride-1/location').reply(200, { location: buildDriverLocation(location) });
      await renderRide(TWO_LIVE_RIDES);
      const signs = screen.getAllByText(STREET_NAME_PATTERN, { includeHiddenElements: true });
      expect(signs.map(sign => sign.props.children)).toEqual(expectedNames);
    },
  );

  it('continues with the other rider after the opened ride is cancelled', async () => {
    await renderRide({ ...TWO_LIVE_RIDES, state: 'cancelled', cancelledByRole: 'rider' });
    expect(screen.getByRole('heading', { name: 'Meet Luis at 7:10' })).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});
