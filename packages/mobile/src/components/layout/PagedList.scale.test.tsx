import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildPage, buildRide, flushRequests, http, renderScreen } from '../../../test';
import { api } from '../../services/api';
import { PagedList, Text } from '..';

const ROW_COUNT = 1000;
const PAGE_SIZE = 100;
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 800 };

// The test renderer has no layout, and the list needs sizes to decide which rows to mount.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

function RideList() {
  return (
    <PagedList
      query={api.useListRidePagesInfiniteQuery({ scope: 'upcoming' })}
      getItemKey={ride => ride.id}
      renderItem={ride => <Text>{ride.id}</Text>}
      empty={null}
    />
  );
}

async function scrollToLastRow() {
  for (let loadedCount = PAGE_SIZE; loadedCount <= ROW_COUNT; loadedCount += PAGE_SIZE) {
    const height = loadedCount * ROW_HEIGHT;
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: height - VIEWPORT.height },
        contentSize: { width: VIEWPORT.width, height },
        layoutMeasurement: VIEWPORT,
      },
    });
    await flushRequests();
  }
}

describe('PagedList with 1,000 rows', () => {
  beforeEach(async () => {
    http.onGet('/rides').reply(({ params }) => {
      const startIndex = Number(params.cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      const rides = Array.from({ length: PAGE_SIZE }, (_, index) =>
        buildRide({ id: `ride-${startIndex + index}` }),
      );
      return [200, buildPage(rides, endIndex < ROW_COUNT ? String(endIndex) : null)];
    });
    await renderScreen(RideList);
  });

  it('requests one page until the user scrolls', () => {
    expect(http.history.get.filter(({ url }) => url === '/rides')).toHaveLength(1);
  });

  it('reaches the last row', async () => {
    await scrollToLastRow();
    expect(screen.getByText('ride-999')).toBeOnTheScreen();
  });

  it('keeps less than one page of rows mounted', async () => {
    await scrollToLastRow();
    expect(screen.getAllByText(/^ride-/).length).toBeLessThan(PAGE_SIZE);
  });
});
