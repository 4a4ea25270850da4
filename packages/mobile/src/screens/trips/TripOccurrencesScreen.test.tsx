import { act, screen } from '@testing-library/react-native';

import { buildPage, buildTrip, flushRequests, http, renderScreen } from '../../../test';
import { api, type Trip, type TripOccurrence } from '../../services/api';
import { TripOccurrencesScreen } from './TripOccurrencesScreen';

const OCCURRENCES_URL = '/trips/trip-1/occurrences';
const OCCURRENCE: TripOccurrence = {
  rideDate: '2027-01-12',
  seatsBooked: 0,
  seatsAvailable: 3,
  isCancelled: false,
  riderNames: [],
};

async function renderOccurrences(...overrides: Partial<TripOccurrence>[]) {
  const occurrences = overrides.map(override => ({ ...OCCURRENCE, ...override }));
  http.onGet(OCCURRENCES_URL).reply(200, buildPage(occurrences));
  http.onPost().reply(204);
  return renderScreen(TripOccurrencesScreen, { params: { tripId: 'trip-1' } });
}

it('groups the dates by week', async () => {
  await renderOccurrences({}, { rideDate: '2027-01-16' }, { rideDate: '2027-01-17' });

  const headings = screen.getAllByRole('heading', { name: /^Jan/ });
  expect(headings.map(heading => heading.props.children)).toEqual(['Jan 10–16', 'Jan 17–23']);
});

it('skips a date without riders at once', async () => {
  const { user, platform } = await renderOccurrences({});

  await user.press(screen.getByRole('button', { name: 'Skip Tuesday, January 12' }));
  await flushRequests();

  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  expect(http.history.post[0]?.url).toBe(`${OCCURRENCES_URL}/2027-01-12/cancel`);
});

it('names the riders who are notified before skipping a booked date', async () => {
  const { user, platform } = await renderOccurrences({ riderNames: ['Ana', 'Wei'] });

  await user.press(screen.getByRole('button', { name: /^Skip Tuesday/ }));
  await flushRequests();

  expect(platform.dialogs.confirm.mock.calls[0]?.[0].message).toBe(
    'This cancels 2 rides. We’ll tell Ana and Wei.',
  );
});

it('restores a skipped date', async () => {
  const { user } = await renderOccurrences({ isCancelled: true });

  await user.press(screen.getByRole('button', { name: /^Undo/ }));
  await flushRequests();

  expect(http.history.post[0]?.url).toBe(`${OCCURRENCES_URL}/2027-01-12/restore`);
});

it('says that a trip without dates has none to skip', async () => {
  await renderOccurrences();

  expect(screen.getByText('No dates to skip')).toBeOnTheScreen();
});

describe('with a return trip', () => {
  const RETURN_URL = '/trips/trip-2/occurrences';

  async function renderRoundTrip(returnTrip: Partial<Trip>, isCancelled = false) {
    const returnOccurrences = ['2027-01-12', '2027-01-13'].map(rideDate => ({
      ...OCCURRENCE,
      rideDate,
      isCancelled,
    }));
    const trips = [
      buildTrip({ id: 'trip-1', role: 'driver', windowStart: '14:00' }),
      buildTrip({ id: 'trip-2', role: 'driver', outboundTripId: 'trip-1', ...returnTrip }),
    ];
    http.onGet('/trips').reply(200, buildPage(trips));
    http.onGet(RETURN_URL).reply(200, buildPage(returnOccurrences));
    const { user, platform, store } = await renderOccurrences({ isCancelled });
    await act(() => store.dispatch(api.endpoints.listTrips.initiate()));
    const pressButton = async (name: RegExp) => {
      await user.press(screen.getByRole('button', { name }));
      await flushRequests();
    };
    return { platform, pressButton };
  }

  it('skips its date too after a confirmation', async () => {
    const { pressButton } = await renderRoundTrip({ windowStart: '22:00' });

    await pressButton(/^Skip Tuesday/);

    expect(http.history.post[1]?.url).toBe(`${RETURN_URL}/2027-01-12/cancel`);
  });

  it('skips the next day after a night shift', async () => {
    const { pressButton } = await renderRoundTrip({ windowStart: '02:00' });

    await pressButton(/^Skip Tuesday/);

    expect(http.history.post[1]?.url).toBe(`${RETURN_URL}/2027-01-13/cancel`);
  });

  it('keeps its date when the confirmation is declined', async () => {
    const { platform, pressButton } = await renderRoundTrip({ windowStart: '22:00' });
    platform.dialogs.confirm.mockResolvedValue(false);

    await pressButton(/^Skip Tuesday/);

    expect(http.history.post).toHaveLength(1);
  });

  it('restores its date too after a confirmation', async () => {
    const { pressButton } = await renderRoundTrip({ windowStart: '22:00' }, true);

    await pressButton(/^Undo/);

    expect(http.history.post[1]?.url).toBe(`${RETURN_URL}/2027-01-12/restore`);
  });
});
