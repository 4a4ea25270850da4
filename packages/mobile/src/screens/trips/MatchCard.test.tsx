import { screen } from '@testing-library/react-native';

import { buildMatch, buildPublicTrip, buildPublicUser, renderScreen } from '../../../test';
import type { Match } from '../../services/api';
import { MatchCard } from './MatchCard';

const WITHOUT_RIDES = { ridesTogetherCount: 0, completedRideCount: 0 };

function renderCard(overrides: Partial<Match>) {
  return renderScreen(() => <MatchCard match={buildMatch(overrides)} onPress={jest.fn()} />);
}

it.each([
  [{ ridesTogetherCount: 12 }, 'Driving · 12 rides together'],
  [{ ridesTogetherCount: 0, completedRideCount: 1 }, 'Driving · 1 ride shared'],
  [{ ...WITHOUT_RIDES, joinedMonth: '2027-01-01' }, 'Driving · Joined in January'],
  [{ ...WITHOUT_RIDES, joinedMonth: '2026-11-01' }, 'Driving · Joined in 2026'],
])('describes the neighbor %j as "%s"', async (overrides, expectedText) => {
  await renderCard({ neighbor: buildPublicUser(overrides) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("labels the amount as the neighbor's share when the neighbor rides", async () => {
  await renderCard({ trip: buildPublicTrip({ role: 'rider' }) });

  expect(screen.getByText('their share')).toBeOnTheScreen();
});

it("labels the seats as the user's own when the neighbor rides", async () => {
  await renderCard({ trip: buildPublicTrip({ role: 'rider' }), seatsFree: 2 });

  expect(screen.getByText('You have 2 seats')).toBeOnTheScreen();
});

it('shows a single date with its weekday', async () => {
  await renderCard({ trip: buildPublicTrip({ days: null, date: '2027-01-20' }) });

  expect(screen.getByText('Wed, Jan 20')).toBeOnTheScreen();
});
