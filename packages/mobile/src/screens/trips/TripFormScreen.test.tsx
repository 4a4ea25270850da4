import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildErrorBody,
  buildPage,
  buildProfile,
  buildTrip,
  choosePlace,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { TripFormScreen } from './TripFormScreen';

const WORKPLACE = {
  label: 'Colorado Ave & 26th St',
  area: 'Santa Monica',
  lat: 34.03,
  lng: -118.47,
};

beforeEach(() => {
  http.onGet('/trips').reply(200, buildPage([buildTrip()]));
  http.onGet('/trips/estimate').reply(200, { distanceMiles: 22.9, costTotal: '6.69' });
  http.onPost('/trips').reply(201, buildTrip());
  http.onPut(/^\/trips\//).reply(200, buildTrip());
});

async function renderForm(params?: object) {
  const result = await renderScreen(TripFormScreen, { params, routeNames: ['PlaceSearch'] });
  const pressButton = async (name: string | RegExp) => {
    await result.user.press(screen.getByRole('button', { name }));
    await flushRequests();
  };
  const pickValue = async (name: RegExp, value: string) => {
    await pressButton(name);
    fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
    await flushRequests();
  };
  return { ...result, pressButton, pickValue };
}

async function renderFilledForm() {
  const result = await renderForm();
  await result.pressButton(/^To: /);
  await choosePlace(result.store, WORKPLACE);
  return result;
}

async function enableReturnTrip() {
  fireEvent(screen.getByLabelText('Add the trip back'), 'valueChange', true);
  await flushRequests();
}

describe('a new trip', () => {
  it('posts a weekday trip from home by default', async () => {
    const { pressButton } = await renderFilledForm();

    await pressButton('Post trip');

    expect(getRequestBodies('post', '/trips')).toMatchObject([
      {
        role: 'rider',
        originLabel: 'York Blvd & Avenue 54',
        destLabel: 'Colorado Ave & 26th St',
        days: [1, 2, 3, 4, 5],
        date: null,
        seatsTotal: null,
        returnTrip: null,
      },
    ]);
  });

  it("opens the posted trip's matches", async () => {
    const { pressButton } = await renderFilledForm();

    await pressButton('Post trip');

    expect(getCurrentRoute()?.params).toEqual({
      screen: 'Trips',
      params: { tripId: 'trip-jordan' },
    });
  });

  it("defaults to driving with the seats of the profile's car", async () => {
    http.onGet('/me').reply(200, buildAccount({ profile: buildProfile({ seats: 2 }) }));
    const { pressButton } = await renderFilledForm();

    await pressButton('Post trip');

    expect(getRequestBodies('post', '/trips')).toMatchObject([{ role: 'driver', seatsTotal: 2 }]);
  });

  it('requires a destination', async () => {
    const { pressButton } = await renderForm();

    await pressButton('Post trip');

    expect(screen.getByRole('alert', { name: 'Choose where you’re going.' })).toBeOnTheScreen();
  });

  it('requires a day', async () => {
    const { user, pressButton } = await renderFilledForm();
    for (const day of screen.getAllByRole('checkbox', { checked: true })) await user.press(day);

    await pressButton('Post trip');

    expect(screen.getByRole('alert', { name: 'Choose at least one day.' })).toBeOnTheScreen();
  });

  it('posts a single date without days', async () => {
    const { user, pickValue, pressButton } = await renderFilledForm();
    await user.press(screen.getByRole('radio', { name: 'One date' }));
    await pickValue(/^Date/, '2027-01-20');

    await pressButton('Post trip');

    expect(getRequestBodies('post', '/trips')).toMatchObject([{ date: '2027-01-20', days: null }]);
  });

  it('swaps the origin and the destination', async () => {
    const { pressButton } = await renderFilledForm();

    await pressButton('Swap start and destination');

    expect(screen.getByRole('button', { name: /^From: Colorado Ave/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^To: York Blvd/ })).toBeOnTheScreen();
  });

  it("shows the server's estimate", async () => {
    await renderFilledForm();

    expect(screen.getByText('About 22.9 mi · $6.69 in gas and wear')).toBeOnTheScreen();
  });

  it('moves the latest time with the earliest, across midnight', async () => {
    const { pickValue } = await renderForm();

    await pickValue(/^Earliest/, '23:45');

    expect(screen.getByRole('button', { name: 'Latest: 12:15 AM' })).toBeOnTheScreen();
  });

  it('keeps a latest time that the user has set', async () => {
    const { pickValue } = await renderForm();
    await pickValue(/^Latest/, '09:00');

    await pickValue(/^Earliest/, '08:00');

    expect(screen.getByRole('button', { name: 'Latest: 9:00 AM' })).toBeOnTheScreen();
  });

  it('posts the return trip with its own window', async () => {
    const { pressButton } = await renderFilledForm();
    await enableReturnTrip();

    await pressButton('Post trip');

    expect(getRequestBodies('post', '/trips')).toMatchObject([
      { returnTrip: { windowStart: '17:00', windowEnd: '17:45' } },
    ]);
  });

  it("says that a night shift's return trip is on the next day", async () => {
    const { pickValue } = await renderForm();
    await pickValue(/^Earliest/, '21:30');

    await enableReturnTrip();

    expect(screen.getByText(/The trip back is on the next day/)).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    const { platform, pressButton } = await renderFilledForm();
    platform.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Close');

    expect(getCurrentRoute()?.name).toBe('Subject');
  });

  it('disables the submit button while offline', async () => {
    const { platform } = await renderForm();

    act(() => platform.setIsOnline(false));

    expect(screen.getByRole('button', { name: 'Post trip' })).toBeDisabled();
  });
});

describe('a failed save', () => {
  it.each([
    'role',
    'originLabel',
    'destLabel',
    'windowEnd',
    'days',
    'seatsTotal',
    'returnTrip.windowEnd',
  ])("shows the server's message for %s", async field => {
    http.onPost('/trips').reply(422, buildErrorBody({ field, message: 'Refused.' }));
    const { pressButton } = await renderFilledForm();
    await enableReturnTrip();

    await pressButton('Post trip');

    expect(screen.getByRole('alert', { name: 'Refused.' })).toBeOnTheScreen();
  });

  it('sends the same body on Retry', async () => {
    http.onPost('/trips').timeout();
    const { pressButton } = await renderFilledForm();
    await pressButton('Post trip');

    await pressButton('Retry');

    const [firstBody, secondBody] = getRequestBodies('post', '/trips');
    expect(secondBody).toEqual(firstBody);
  });

  it('sends the edits made after a lost response under the same IDs', async () => {
    http.onPost('/trips').timeout();
    const { pressButton } = await renderFilledForm();
    await enableReturnTrip();
    await pressButton('Post trip');
    await pressButton('Swap start and destination');

    await pressButton('Post trip');

    const [{ id, returnTrip }, secondBody] = getRequestBodies('post', '/trips');
    expect(secondBody).toMatchObject({ id, returnTrip, originLabel: WORKPLACE.label });
  });
});

describe('an existing trip', () => {
  it("saves a suggestion's schedule", async () => {
    const schedule = { windowStart: '23:45', windowEnd: '00:15', days: [0, 1], date: null };
    const suggestion = { role: 'rider', neighborCount: 3, schedule };
    const { pressButton } = await renderForm({ tripId: 'trip-jordan', suggestion });

    await pressButton('Save changes');

    expect(getRequestBodies('put', '/trips/trip-jordan')).toMatchObject([schedule]);
  });

  it.each([
    ['applies an edit to the return trip by default', false, true],
    ['leaves the return trip unchanged when its switch is off', true, false],
  ])('%s', async (_name, isTurnedOff, updateLinkedTrip) => {
    const returnTrip = buildTrip({ id: 'trip-return', outboundTripId: 'trip-jordan' });
    http.onGet('/trips').reply(200, buildPage([buildTrip(), returnTrip]));
    const { pressButton } = await renderForm({ tripId: 'trip-jordan' });
    if (isTurnedOff) fireEvent(screen.getByRole('switch'), 'valueChange', false);

    await pressButton('Save changes');

    expect(http.history.put[0]?.params).toEqual({ updateLinkedTrip });
  });

  it('locks the role and route of a trip with rides', async () => {
    http.onGet('/trips').reply(200, buildPage([buildTrip({ isRouteLocked: true })]));

    await renderForm({ tripId: 'trip-jordan' });

    expect(screen.getByText(/its role and route are locked/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'I drive' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(From|To|Swap)/ })).toBeNull();
  });

  it('says that a deleted trip is gone', async () => {
    await renderForm({ tripId: 'trip-deleted' });

    expect(screen.getByText('This trip is gone')).toBeOnTheScreen();
  });
});
