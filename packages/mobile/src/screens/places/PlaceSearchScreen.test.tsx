import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildGeocodeResult,
  buildPage,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import type { GeocodeResult } from '../../services/api';
import { selectRecentPlaces, submitPlace } from '../../store';
import { PlaceSearchScreen } from './PlaceSearchScreen';
import { SEARCH_DEBOUNCE_MS } from './usePlaceSearch';

const RECENT_ADDRESS = { label: '200 N Spring St', area: 'Downtown', lat: 34.05, lng: -118.24 };

const renderSearch = (purpose = 'origin', isOnline = true) =>
  renderScreen(PlaceSearchScreen, {
    params: { pickerId: 'picker', purpose },
    routeNames: ['PinPicker'],
    isOnline,
  });

const buildResults = (items: GeocodeResult[], isOutsideServiceArea = false) => ({
  ...buildPage(items),
  isOutsideServiceArea,
});

async function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await act(() => jest.advanceTimersByTimeAsync(SEARCH_DEBOUNCE_MS));
  await flushRequests();
}

describe('PlaceSearchScreen', () => {
  it('shows the area and precision of a result', async () => {
    http.onGet('/geocode').reply(200, buildResults([buildGeocodeResult({ isApproximate: true })]));
    await renderSearch();
    await searchFor('york');
    expect(screen.getByText('Highland Park · Corner · Approximate')).toBeOnTheScreen();
  });

  it('sends only the trimmed text', async () => {
    await renderSearch();
    await searchFor(' york ');
    expect(http.history.get.find(({ url }) => url === '/geocode')?.params).toEqual({ q: 'york' });
  });

  it('ignores a late response to an earlier query', async () => {
    const lateResults = buildResults([buildGeocodeResult({ label: 'Yosemite Dr' })]);
    http
      .onGet('/geocode', { params: { q: 'yo' } })
      .reply(() => new Promise(resolve => setTimeout(() => resolve([200, lateResults]), 2000)));
    http
      .onGet('/geocode', { params: { q: 'york' } })
      .reply(200, buildResults([buildGeocodeResult()]));
    await renderSearch();
    await searchFor('yo');
    await searchFor('york');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.getByText('York Blvd & Figueroa St')).toBeOnTheScreen();
    expect(screen.queryByText('Yosemite Dr')).toBeNull();
  });

  it('submits an exact result without the map', async () => {
    const result = buildGeocodeResult();
    http.onGet('/geocode').reply(200, buildResults([result]));
    const { store, user } = await renderSearch();
    await searchFor('york');
    await user.press(screen.getByText(result.label));
    const { label, area, lat, lng } = result;
    expect(selectRecentPlaces(store.getState(), 'address')).toEqual([{ label, area, lat, lng }]);
  });

  it.each([
    ['an approximate result', 'origin', { isApproximate: true }],
    ['an area', 'origin', { precision: 'area', needsPin: true }],
    ['an address in intersection mode', 'meeting', { precision: 'address' }],
  ] as const)('opens the pin picker for %s', async (_name, purpose, overrides) => {
    const result = buildGeocodeResult(overrides);
    http.onGet('/geocode').reply(200, buildResults([result]));
    const { user } = await renderSearch(purpose);
    await searchFor('york');
    await user.press(screen.getByText(result.label));
    expect(getCurrentRoute()).toMatchObject({ name: 'PinPicker', params: { result } });
  });

  it('reports a place outside the service area beside its namesakes', async () => {
    http
      .onGet('/geocode')
      .reply(200, buildResults([buildGeocodeResult({ label: 'Anaheim St' })], true));
    await renderSearch();
    await searchFor('Anaheim');
    expect(screen.getByText('Not available here yet')).toBeOnTheScreen();
    expect(screen.getByText('Anaheim St')).toBeOnTheScreen();
  });

  it('shows the empty state when nothing matches', async () => {
    http.onGet('/geocode').reply(200, buildResults([]));
    await renderSearch();
    await searchFor('zzz');
    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });

  it('asks for the street after a house number', async () => {
    http.onGet('/geocode').reply(200, buildResults([]));
    await renderSearch();
    await searchFor('1200 W');
    expect(screen.getByText(/^Now add the street/)).toBeOnTheScreen();
  });

  it('does not report text as not found before it is searched', async () => {
    http.onGet('/geocode').reply(200, buildResults([]));
    await renderSearch();
    await searchFor('1200 W');
    fireEvent.changeText(screen.getByLabelText('Search for a place'), '1200 Wi');
    expect(screen.queryByText('We couldn’t find that')).toBeNull();
  });

  it('retries a failed search', async () => {
    http.onGet('/geocode').replyOnce(500);
    http.onGet('/geocode').replyOnce(200, buildResults([buildGeocodeResult()]));
    const { user } = await renderSearch();
    await searchFor('york');
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();
    expect(screen.getByText('York Blvd & Figueroa St')).toBeOnTheScreen();
  });

  it('shows the offline state', async () => {
    http.onGet('/geocode').networkError();
    await renderSearch('origin', false);
    await searchFor('york');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('submits the destination of the recurring outbound trip as Work', async () => {
    const trips = [
      buildTrip({ id: 'return', outboundTripId: 'commute', destLabel: 'York Blvd' }),
      buildTrip({ id: 'single', days: null, date: '2027-01-12', destLabel: 'Dodger Stadium' }),
      buildTrip({ id: 'commute', destLabel: 'SpaceX' }),
    ];
    http.onGet('/trips').reply(200, buildPage(trips));
    const { store, user } = await renderSearch('destination');
    await user.press(screen.getByText('Work'));
    expect(selectRecentPlaces(store.getState(), 'address')).toMatchObject([{ label: 'SpaceX' }]);
  });

  it('does not offer Work in intersection mode', async () => {
    http.onGet('/trips').reply(200, buildPage([buildTrip()]));
    await renderSearch('dropOff');
    expect(screen.queryByText('Work')).toBeNull();
  });

  it('offers neither Home nor a recent address in intersection mode', async () => {
    const { store } = await renderSearch('meeting');
    act(
      () =>
        void store.dispatch(
          submitPlace({ pickerId: 'other', mode: 'address', place: RECENT_ADDRESS }),
        ),
    );
    expect(screen.queryByText('Home')).toBeNull();
    expect(screen.queryByText(RECENT_ADDRESS.label)).toBeNull();
  });

  it('clears the recent places', async () => {
    const { store, user } = await renderSearch();
    act(
      () =>
        void store.dispatch(
          submitPlace({ pickerId: 'other', mode: 'address', place: RECENT_ADDRESS }),
        ),
    );
    await user.press(screen.getByRole('button', { name: 'Clear' }));
    expect(screen.queryByText(RECENT_ADDRESS.label)).toBeNull();
  });
});
