import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPage, buildRide, flushRequests, http, renderScreen } from '../../../test';
import { api } from '../../services/api';
import { MapSheetScreen, PagedList, Screen, Text } from '..';

function useRideList() {
  const query = api.useListRidePagesInfiniteQuery({ scope: 'upcoming' });
  const children = (
    <PagedList
      query={query}
      getItemKey={ride => ride.id}
      renderItem={ride => <Text>{ride.id}</Text>}
      empty={<Text>No rides</Text>}
    />
  );
  return { query, children, isScrollable: false };
}

const ListScreen = () => <Screen {...useRideList()} />;
const SheetListScreen = () => (
  <MapSheetScreen mapLabel="Map" framedPoints={[]} {...useRideList()} />
);

const mockRide = (id: string) => http.onGet('/rides').reply(200, buildPage([buildRide({ id })]));

describe('PagedList', () => {
  it('shows a skeleton until the first page arrives', async () => {
    http.onGet('/rides').reply(() => new Promise(() => {}));
    await renderScreen(ListScreen);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state for an empty page', async () => {
    http.onGet('/rides').reply(200, buildPage([]));
    await renderScreen(ListScreen);
    expect(screen.getByText('No rides')).toBeOnTheScreen();
  });

  it('loads the items when the user retries after an error', async () => {
    http.onGet('/rides').reply(500);
    const { user } = await renderScreen(ListScreen);
    mockRide('ride-1');
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('ride-1')).toBeOnTheScreen();
  });

  it('requests the next page with the cursor', async () => {
    http
      .onGet('/rides')
      .reply(({ params }) => [
        200,
        params.cursor === 'next'
          ? buildPage([buildRide({ id: 'ride-2' })])
          : buildPage([buildRide()], 'next'),
      ]);
    await renderScreen(ListScreen);
    expect(await screen.findByText('ride-2')).toBeOnTheScreen();
  });

  it('refetches on pull to refresh', async () => {
    mockRide('ride-1');
    await renderScreen(ListScreen);
    mockRide('ride-2');
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('ride-2')).toBeOnTheScreen();
  });

  it('renders inside a sheet', async () => {
    mockRide('ride-1');
    await renderScreen(SheetListScreen);
    expect(screen.getByText('ride-1')).toBeOnTheScreen();
  });
});

describe('PagedList after a cold start', () => {
  async function cacheRide() {
    mockRide('ride-1');
    const { platform } = await renderScreen(ListScreen);
    screen.unmount();
    await flushRequests();
    return platform;
  }

  it('shows the persisted items before any response', async () => {
    const platform = await cacheRide();
    http.onGet('/rides').reply(() => new Promise(() => {}));
    await renderScreen(ListScreen, { platform });
    expect(screen.getByText('ride-1')).toBeOnTheScreen();
  });

  it('replaces the persisted items with fresh ones', async () => {
    const platform = await cacheRide();
    mockRide('ride-2');
    await renderScreen(ListScreen, { platform });
    expect(screen.getByText('ride-2')).toBeOnTheScreen();
  });

  it('shows the age of the persisted items when the server is unreachable', async () => {
    const platform = await cacheRide();
    jest.setSystemTime(Date.parse('2027-01-11T20:00:00Z'));
    http.onGet('/rides').networkError();
    await renderScreen(ListScreen, { platform });
    expect(screen.getByRole('alert')).toHaveTextContent('Offline. Last updated 7:04 AM');
  });
});
