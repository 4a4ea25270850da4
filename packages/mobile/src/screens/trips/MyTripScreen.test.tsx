import { screen } from '@testing-library/react-native';

import {
  buildPage,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { api, type Trip } from '../../services/api';
import { MyTripScreen } from './MyTripScreen';

async function renderMyTrip(overrides: Partial<Trip> = {}, otherTrips: Trip[] = []) {
  http.onGet('/trips').reply(200, buildPage([buildTrip(overrides), ...otherTrips]));
  http.onPost('/trips/trip-jordan/pause').reply(200, buildTrip({ status: 'paused' }));
  http.onPost('/trips/trip-jordan/resume').reply(200, buildTrip());
  http.onDelete('/trips/trip-jordan').reply(204);
  const result = await renderScreen(MyTripScreen, { params: { tripId: 'trip-jordan' } });
  // Later refetches never return, so the screen can only show what a mutation has cached.
  http.onGet('/trips').reply(() => new Promise(() => {}));
  const pressButton = async (name: string | RegExp) => {
    await result.user.press(screen.getByRole('button', { name }));
    await flushRequests();
  };
  return { ...result, pressButton };
}

it("opens the trip's matches", async () => {
  const { pressButton } = await renderMyTrip();

  await pressButton('See who’s going my way');

  expect(getCurrentRoute()?.params).toEqual({ screen: 'Trips', params: { tripId: 'trip-jordan' } });
});

it('does not offer a rider to skip a date', async () => {
  await renderMyTrip({ role: 'rider' });

  expect(screen.queryByText('Skip a date')).toBeNull();
});

it('does not offer a second return trip', async () => {
  await renderMyTrip({}, [buildTrip({ id: 'trip-return', outboundTripId: 'trip-jordan' })]);

  expect(screen.queryByText('Add the trip back')).toBeNull();
});

it('does not offer a return trip for one whose outbound trip was deleted', async () => {
  await renderMyTrip({ outboundTripId: 'trip-deleted' });

  expect(screen.queryByText('Add the trip back')).toBeNull();
});

it('shows the paused status before the list is refetched', async () => {
  const { pressButton } = await renderMyTrip();

  await pressButton('Pause');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('does not pause when the user keeps a pending request', async () => {
  const { platform, pressButton } = await renderMyTrip({ pendingRequestCount: 1 });
  platform.dialogs.confirm.mockResolvedValue(false);

  await pressButton('Pause');

  expect(http.history.post).toHaveLength(0);
});

it.each([
  [/^Pause and keep my rides/, false],
  [/^Pause and cancel my rides/, true],
])('sends the choice %s as cancelRides=%s', async (name, cancelRides) => {
  const { pressButton } = await renderMyTrip({ upcomingRideCount: 2 });
  await pressButton('Pause');

  await pressButton(name);

  expect(http.history.post[0]?.params).toEqual({ cancelRides });
});

it('resumes a paused trip', async () => {
  const { pressButton } = await renderMyTrip({ status: 'paused' });

  await pressButton('Resume');

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

describe('with a return trip', () => {
  const buildReturnTrip = (overrides: Partial<Trip> = {}) =>
    buildTrip({ id: 'trip-return', outboundTripId: 'trip-jordan', ...overrides });
  const listPostedUrls = () => http.history.post.map(request => request.url);

  beforeEach(() => {
    http.onPost('/trips/trip-return/pause').reply(200, buildReturnTrip({ status: 'paused' }));
    http.onPost('/trips/trip-return/resume').reply(200, buildReturnTrip());
  });

  it('pauses it too when the user agrees', async () => {
    const { pressButton } = await renderMyTrip({}, [buildReturnTrip()]);

    await pressButton('Pause');

    expect(listPostedUrls()).toEqual(['/trips/trip-jordan/pause', '/trips/trip-return/pause']);
  });

  it('leaves it open when the user declines', async () => {
    const { platform, pressButton } = await renderMyTrip({}, [buildReturnTrip()]);
    platform.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Pause');

    expect(listPostedUrls()).toEqual(['/trips/trip-jordan/pause']);
  });

  it('asks whether pausing it cancels its rides', async () => {
    const { pressButton } = await renderMyTrip({}, [buildReturnTrip({ upcomingRideCount: 3 })]);
    await pressButton('Pause');
    await screen.findByText('Pause the trip back too?');

    await pressButton(/^Pause and cancel my rides.*3 upcoming rides/);

    expect(http.history.post[1]).toMatchObject({
      url: '/trips/trip-return/pause',
      params: { cancelRides: true },
    });
  });

  it('does not ask about its rides within a double tap of the first answer', async () => {
    const { pressButton } = await renderMyTrip({ upcomingRideCount: 2 }, [
      buildReturnTrip({ upcomingRideCount: 3 }),
    ]);
    await pressButton('Pause');

    await pressButton(/^Pause and cancel my rides/);

    expect(screen.queryByRole('button', { name: /^Pause and cancel my rides/ })).toBeNull();
  });

  it('resumes it too when the user agrees', async () => {
    const { pressButton } = await renderMyTrip({ status: 'paused' }, [
      buildReturnTrip({ status: 'paused' }),
    ]);

    await pressButton('Resume');

    expect(listPostedUrls()).toEqual(['/trips/trip-jordan/resume', '/trips/trip-return/resume']);
  });
});

it('names the rides and requests that a deletion cancels', async () => {
  const { platform, pressButton } = await renderMyTrip({
    upcomingRideCount: 3,
    pendingRequestCount: 1,
  });

  await pressButton('Delete trip');

  expect(platform.dialogs.confirm.mock.calls[0]?.[0].message).toContain(
    'This cancels 3 upcoming rides and 1 pending request.',
  );
});

it('does not delete without confirmation', async () => {
  const { platform, pressButton } = await renderMyTrip();
  platform.dialogs.confirm.mockResolvedValue(false);

  await pressButton('Delete trip');

  expect(http.history.delete).toHaveLength(0);
});

it('closes after a deletion', async () => {
  const { pressButton } = await renderMyTrip();

  await pressButton('Delete trip');

  expect(getCurrentRoute()?.name).toBe('Tabs');
});

it('restores the cached trip after a failed deletion', async () => {
  const { store, pressButton } = await renderMyTrip();
  http.onDelete('/trips/trip-jordan').networkError();

  await pressButton('Delete trip');

  expect(api.endpoints.listTrips.select()(store.getState()).data?.items).toHaveLength(1);
});
