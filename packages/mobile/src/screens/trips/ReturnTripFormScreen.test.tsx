import { screen } from '@testing-library/react-native';

import {
  buildErrorBody,
  buildPage,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { ReturnTripFormScreen } from './ReturnTripFormScreen';

async function submitReturnTrip() {
  http.onGet('/trips').reply(200, buildPage([buildTrip()]));
  const { user } = await renderScreen(ReturnTripFormScreen, { params: { tripId: 'trip-jordan' } });
  await user.press(screen.getByRole('button', { name: 'Post the trip back' }));
  await flushRequests();
}

it("opens the return trip's matches", async () => {
  http.onPost('/trips/trip-jordan/return').reply(201, buildTrip({ id: 'trip-return' }));

  await submitReturnTrip();

  expect(getCurrentRoute()?.params).toEqual({ screen: 'Trips', params: { tripId: 'trip-return' } });
});

it("shows the server's message about the window", async () => {
  const errorBody = buildErrorBody({ field: 'windowEnd', message: 'Refused.' });
  http.onPost('/trips/trip-jordan/return').reply(422, errorBody);

  await submitReturnTrip();

  expect(screen.getByRole('alert')).toHaveTextContent('Refused.');
});
