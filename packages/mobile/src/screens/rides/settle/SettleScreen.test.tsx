import { screen } from '@testing-library/react-native';

import {
  buildDrivenRide,
  buildRideDetail,
  flushRequests,
  http,
  renderScreen,
} from '../../../../test';
import type { RideDetail } from '../../../services/api';
import { SettleScreen } from './SettleScreen';

const SETTLED_RIDE = { state: 'ended', settled: true, settledAt: '2027-01-09T04:42:00Z' } as const;

function renderSettle(ride: RideDetail) {
  http.onAny(/^\/rides/).reply(200, ride);
  return renderScreen(SettleScreen, { params: { rideId: 'ride-1' } });
}

it('offers no Mark settled before the ride has ended', async () => {
  await renderSettle(buildRideDetail());
  expect(screen.getByText('You can mark it settled once the ride ends.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark settled' })).toBeNull();
});

it('shows who settled and when, without Undo for the other person', async () => {
  await renderSettle(buildRideDetail({ ...SETTLED_RIDE, settledBy: 'user-marisol' }));
  expect(
    screen.getByText('Marisol marked this settled on Fri, Jan 8 at 8:42 PM'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('says that a former member settled', async () => {
  await renderSettle(buildRideDetail({ ...SETTLED_RIDE, neighbor: null }));
  expect(screen.getByText(/^A former member marked this settled/)).toBeOnTheScreen();
});

it('says whose share it is when the rider is a former member', async () => {
  await renderSettle(buildDrivenRide('Ana', { state: 'ended', neighbor: null }));
  expect(screen.getByText(/^A former member’s share/)).toBeOnTheScreen();
});

it('lets the user who settled undo it', async () => {
  const { user } = await renderSettle(
    buildRideDetail({ ...SETTLED_RIDE, settledBy: 'user-jordan' }),
  );
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  await flushRequests();
  expect(http.history.post).toMatchObject([{ url: '/rides/ride-1/unsettle' }]);
});

it.each([
  ['Only Luis', ['/rides/ride-2/settle']],
  ['Everyone', ['/rides/ride-1/settle', '/rides/ride-2/settle']],
])('settles the driver’s selection of %s', async (name, expectedUrls) => {
  const otherRides = [buildDrivenRide('Luis', { id: 'ride-2', state: 'ended' })];
  const { user } = await renderSettle(buildDrivenRide('Ana', { state: 'ended', otherRides }));
  await user.press(screen.getByRole('button', { name: 'Mark settled' }));
  await user.press(screen.getByRole('button', { name }));
  await flushRequests();
  expect(http.history.post.map(({ url }) => url)).toEqual(expectedUrls);
});

it('says that a cancelled ride owes nothing', async () => {
  await renderSettle(buildRideDetail({ state: 'cancelled' }));
  expect(screen.getByText('Nobody owes anything for this ride.')).toBeOnTheScreen();
});
