import { act, screen } from '@testing-library/react-native';

import {
  buildMatch,
  buildPage,
  buildPublicTrip,
  buildPublicUser,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { api, BOOKING_TAGS, type Match, type MatchSuggestion, type Trip } from '../../services/api';
import { TripsScreen } from './TripsScreen';

const RETURN_TRIP = buildTrip({
  id: 'trip-return',
  outboundTripId: 'trip-jordan',
  originArea: 'Santa Monica',
  destArea: 'Highland Park',
  windowStart: '17:00',
  windowEnd: '17:45',
});
const RETURN_MATCH = buildMatch({
  myTripId: 'trip-return',
  trip: buildPublicTrip({ id: 'trip-daniel' }),
  neighbor: buildPublicUser({ firstName: 'Daniel' }),
});
const SUGGESTION: MatchSuggestion = {
  myTripId: 'trip-jordan',
  kind: 'shift_window',
  shiftMinutes: -15,
  neighborCount: 3,
  role: 'rider',
  schedule: { windowStart: '06:45', windowEnd: '07:15', days: [1, 2, 3, 4, 5], date: null },
};

function mockApi({
  trips = [buildTrip()],
  matches = [],
  suggestions = [],
}: { trips?: Trip[]; matches?: Match[]; suggestions?: MatchSuggestion[] } = {}) {
  http.onGet('/trips').reply(200, buildPage(trips));
  http.onGet('/matches/suggestions').reply(200, buildPage(suggestions));
  http.onGet('/matches').reply(({ params }) => {
    const items = matches.filter(match => !params.tripId || match.myTripId === params.tripId);
    return [200, { ...buildPage(items), totalCount: items.length }];
  });
}

function renderTrips(params?: object) {
  return renderScreen(TripsScreen, { params, routeNames: ['TripForm', 'TripDetail', 'MyTrip'] });
}

describe('without trips', () => {
  beforeEach(() => mockApi({ trips: [] }));

  it('asks the user to post a commute', async () => {
    await renderTrips();

    expect(screen.getByText('No matches yet — post your commute')).toBeOnTheScreen();
  });

  it('invites the user to post a first trip under My trips', async () => {
    const { user } = await renderTrips();

    await user.press(screen.getByRole('tab', { name: 'My trips' }));

    expect(screen.getByText('Post your first trip')).toBeOnTheScreen();
  });

  it('opens an empty form from Post trip', async () => {
    const { user } = await renderTrips();

    await user.press(screen.getByRole('button', { name: 'Post trip' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'TripForm', params: undefined });
  });

  it('shows the home area on the map', async () => {
    await renderTrips();

    expect(screen.getByTestId('map-circle').props.center).toMatchObject({
      lat: 34.12,
      lng: -118.2,
    });
  });
});

describe('with matches', () => {
  beforeEach(() =>
    mockApi({ trips: [buildTrip(), RETURN_TRIP], matches: [buildMatch(), RETURN_MATCH] }),
  );

  it("shows a match's role, share, areas, window and free seats", async () => {
    await renderTrips();

    expect(screen.getByRole('button', { name: /Marisol/ })).toHaveTextContent(
      /Driving.*\$3\.34at most.*Highland Park.*7:00–7:30 AM.*Santa Monica.*2 seats free/,
    );
  });

  it('opens the detail of a match', async () => {
    const { user } = await renderTrips();

    await user.press(screen.getByText('Marisol'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'TripDetail',
      params: { myTripId: 'trip-jordan', tripId: 'trip-marisol' },
    });
  });

  it('lists only the matches of the selected trip', async () => {
    const { user } = await renderTrips();

    await user.press(screen.getByRole('button', { name: /All my trips/ }));
    await user.press(screen.getByText('Santa Monica → Highland Park'));
    await flushRequests();

    expect(screen.getByText('Daniel')).toBeOnTheScreen();
    expect(screen.queryByText('Marisol')).toBeNull();
  });

  it("filters the cached matches when the selected trip's request fails", async () => {
    const { user } = await renderTrips();
    http.onGet('/matches').networkError();

    await user.press(screen.getByRole('button', { name: /All my trips/ }));
    await user.press(screen.getByText('Santa Monica → Highland Park'));
    await flushRequests();

    expect(screen.getByText('Daniel')).toBeOnTheScreen();
  });

  it('lists all matches when the selected trip no longer exists', async () => {
    await renderTrips({ tripId: 'trip-deleted' });

    expect(screen.getByRole('tab', { name: 'Going my way · 2' })).toBeOnTheScreen();
  });

  it('keeps the cached matches while a refetch is pending', async () => {
    const { store } = await renderTrips();
    http.onGet('/matches').reply(() => new Promise(() => {}));

    act(() => void store.dispatch(api.util.invalidateTags(BOOKING_TAGS)));
    await flushRequests();

    expect(screen.getByText('Marisol')).toBeOnTheScreen();
  });

  it('draws a round trip once', async () => {
    await renderTrips();

    expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
  });

  it('disables Post trip while offline', async () => {
    const { platform } = await renderTrips();

    act(() => platform.setIsOnline(false));

    expect(screen.getByRole('button', { name: 'Post trip' })).toBeDisabled();
  });
});

describe('without matches', () => {
  it('promises a notification', async () => {
    mockApi();

    await renderTrips();

    expect(screen.getByText(/We’ll tell you as soon as a neighbor/)).toBeOnTheScreen();
  });

  it.each<[Partial<MatchSuggestion>, RegExp]>([
    [{}, /Leave 15 minutes earlier.*and 3 neighbors match/],
    [{ shiftMinutes: 30, neighborCount: 1 }, /Leave 30 minutes later.*and 1 neighbor matches/],
    [{ kind: 'ride_instead', shiftMinutes: 0 }, /3 neighbors also drive this way/],
  ])('words the suggestion %j', async (overrides, name) => {
    mockApi({ suggestions: [{ ...SUGGESTION, ...overrides }] });

    await renderTrips();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('passes a suggestion to the form', async () => {
    mockApi({ suggestions: [SUGGESTION] });
    const { user } = await renderTrips();

    await user.press(screen.getByText('Leave 15 minutes earlier'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'TripForm',
      params: { tripId: 'trip-jordan', suggestion: SUGGESTION },
    });
  });

  it('shares an invitation with areas instead of addresses', async () => {
    mockApi();
    const { user, platform } = await renderTrips();

    await user.press(screen.getByRole('button', { name: 'Invite a neighbor' }));

    expect(platform.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('from Highland Park to Santa Monica (Weekdays · 7:00–7:30\u00A0AM)'),
    );
  });

  it('offers the invitation when the suggestions fail to load', async () => {
    mockApi();
    http.onGet('/matches/suggestions').reply(500);

    await renderTrips();

    expect(screen.getByRole('button', { name: 'Invite a neighbor' })).toBeOnTheScreen();
  });

  it('explains that a paused trip gets no matches', async () => {
    mockApi({ trips: [buildTrip({ status: 'paused' })] });

    await renderTrips();

    expect(screen.getByText('None of your trips is open')).toBeOnTheScreen();
  });
});

it('loads the matches on Retry after an error', async () => {
  mockApi();
  http.onGet('/matches').reply(500);
  const { user } = await renderTrips();
  mockApi({ matches: [buildMatch()] });

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await flushRequests();

  expect(screen.getByText('Marisol')).toBeOnTheScreen();
});

it.each([
  ['open', 'Open'],
  ['full', 'Full'],
  ['paused', 'Paused'],
  ['archived', 'Past'],
] as const)('labels the status %s as %s under My trips', async (status, label) => {
  mockApi({ trips: [buildTrip({ status })] });

  await renderTrips({ list: 'myTrips' });

  expect(screen.getByText(label)).toBeOnTheScreen();
});
