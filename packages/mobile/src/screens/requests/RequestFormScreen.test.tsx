import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildErrorBody,
  buildMatchDetail,
  buildPage,
  buildRideRequest,
  buildTrip,
  choosePlace,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { RequestFormScreen } from './RequestFormScreen';

const MATCH_URL = '/matches/trip-jordan/trip-marisol';
const PLACE = { label: 'Colorado Ave & 26th St', area: 'Santa Monica', lat: 34.03, lng: -118.47 };
const SUGGESTIONS = [
  { label: 'York Blvd & Avenue 50', lat: 34.121, lng: -118.206, walkingMinutes: 4 },
  { label: 'Meridian St & Avenue 52', lat: 34.122, lng: -118.202, walkingMinutes: 7 },
];

function renderForm({
  match = buildMatchDetail(),
  myTrip = buildTrip(),
  suggestions = SUGGESTIONS,
  params = {},
} = {}) {
  http.onGet(MATCH_URL).reply(200, match);
  http.onGet('/trips').reply(200, buildPage([myTrip]));
  http.onGet(/intersections/).reply(200, buildPage(suggestions));
  http.onPost('/requests').reply(201, buildRideRequest());
  return renderScreen(RequestFormScreen, {
    params: { myTripId: 'trip-jordan', tripId: 'trip-marisol', ...params },
    routeNames: ['PlaceSearch', 'PinPicker'],
  });
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getDate = (name: string) => screen.getByRole('checkbox', { name });
const getSentRequests = () => getRequestBodies('post', '/requests');

async function submitForm() {
  fireEvent.press(getButton(/^Send request/));
  await flushRequests();
}

function enterNote(note: string) {
  fireEvent.press(getButton('Add a note for Marisol'));
  fireEvent.changeText(screen.getByLabelText(/^Note for Marisol/), note);
}

describe('RequestFormScreen', () => {
  it('defaults to the nearest intersection, the first free date and the middle of the window', async () => {
    await renderForm();

    await submitForm();

    expect(getSentRequests()).toMatchObject([
      { meetLabel: 'York Blvd & Avenue 50', meetTime: '07:15', rideDates: ['2027-01-12'] },
    ]);
  });

  it('shows a driver no walking time', async () => {
    await renderForm({ myTrip: buildTrip({ role: 'driver' }) });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Near your start$/);
  });

  it('opens the outgoing requests after sending', async () => {
    await renderForm();

    await submitForm();

    expect(getCurrentRoute()?.params).toEqual({
      screen: 'Requests',
      params: { direction: 'outgoing' },
    });
  });

  it("suggests intersections near the user's own origin", async () => {
    const { originLat: lat, originLng: lng } = buildTrip();
    const match = buildMatchDetail();

    await renderForm({ match: { ...match, trip: { ...match.trip, originLat: 34.14 } } });

    const requests = http.history.get.filter(({ url }) => url?.includes('intersections'));
    expect(requests).toMatchObject([{ params: { lat, lng } }]);
  });

  it('sends the selected suggestion', async () => {
    const { user } = await renderForm();

    await user.press(screen.getByRole('radio', { name: /7 min walk from your start/ }));
    await submitForm();

    expect(getSentRequests()).toMatchObject([{ meetLabel: 'Meridian St & Avenue 52' }]);
  });

  it('requires an intersection when none is suggested', async () => {
    await renderForm({ suggestions: [] });

    await submitForm();

    expect(screen.getByText('Choose a corner to meet at.')).toBeOnTheScreen();
  });

  it('sends an intersection chosen with the pin', async () => {
    const { user, store } = await renderForm({ suggestions: [] });

    await user.press(getButton('Choose on the map'));
    await choosePlace(store, PLACE);
    await submitForm();

    expect(getSentRequests()).toMatchObject([{ meetLabel: PLACE.label, meetLat: PLACE.lat }]);
  });

  it('sends the drop-off point', async () => {
    const { user, store } = await renderForm();

    await user.press(getButton('Add a drop-off corner'));
    await choosePlace(store, PLACE);
    await submitForm();

    expect(getSentRequests()).toMatchObject([{ dropOffLabel: PLACE.label, dropOffLng: PLACE.lng }]);
  });

  it.each([
    ['full', 'Full'],
    ['booked', 'Booked'],
    ['too_early', 'Not yet'],
  ] as const)('disables a date that is %s', async (availability, label) => {
    const dateOptions = [{ rideDate: '2027-01-13', availability }];

    await renderForm({ match: buildMatchDetail({ dateOptions }) });

    expect(getDate(`Wednesday, January 13, ${label}`)).toBeDisabled();
  });

  it('keeps the selected dates across weeks', async () => {
    const rideDates = ['2027-01-12', '2027-01-19'];
    const dateOptions = rideDates.map(rideDate => ({
      rideDate,
      availability: 'available' as const,
    }));
    const { user } = await renderForm({ match: buildMatchDetail({ dateOptions }) });

    await user.press(getButton('Next week'));
    await user.press(getDate('Tuesday, January 19'));
    await submitForm();

    expect(getSentRequests()).toMatchObject([{ rideDates }]);
  });

  it('requires a date', async () => {
    const { user } = await renderForm();

    await user.press(getDate('Tuesday, January 12'));
    await submitForm();

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('shows the next day for a meeting after midnight', async () => {
    const match = buildMatchDetail({
      driverWindowStart: '23:30',
      sharedWindowStart: '23:30',
      sharedWindowEnd: '00:10',
    });
    const { user } = await renderForm({ match });

    await user.press(getButton(/^Meet at/));
    await user.press(getButton('12:05 AM'));

    expect(getDate('Wednesday, January 13')).toBeChecked();
  });

  it('counts an emoji in the note as one character', async () => {
    await renderForm();

    enterNote('🚗'.repeat(200));
    await submitForm();

    expect(getSentRequests()).toMatchObject([{ note: '🚗'.repeat(200) }]);
  });

  it('rejects a note of 201 characters', async () => {
    await renderForm();

    enterNote('a'.repeat(201));
    await submitForm();

    expect(screen.getByText('Keep your note to 200 characters.')).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps the input", async () => {
    await renderForm();
    http.onPost('/requests').reply(409, buildErrorBody({ field: 'rideDates' }));

    enterNote('Always early');
    await submitForm();

    expect(screen.getByText('That day is full.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Always early')).toBeOnTheScreen();
  });

  it('clears a refusal of the meeting point when another one is chosen', async () => {
    const { user } = await renderForm();
    const message = 'This corner is off your route.';
    http.onPost('/requests').reply(422, buildErrorBody({ field: 'meetLabel', message }));
    await submitForm();
    expect(screen.getByText(message)).toBeOnTheScreen();

    await user.press(screen.getByRole('radio', { name: /Meridian St/ }));

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  it('reuses the request ID on retry', async () => {
    const { user } = await renderForm();
    http.onPost('/requests').networkError();
    await submitForm();

    await user.press(getButton('Retry'));
    await flushRequests();

    const [firstRequest, secondRequest] = getSentRequests();
    expect(secondRequest.id).toBe(firstRequest.id);
  });

  it('replaces the stored request with the edits made after a lost response', async () => {
    await renderForm();
    http.onPost('/requests').networkError();
    await submitForm();
    const [{ id: storedId }] = getSentRequests();
    http
      .onPost('/requests')
      .reply(({ data }) =>
        JSON.parse(data).id === storedId
          ? [409, buildErrorBody({ code: 'id_conflict' })]
          : [201, buildRideRequest()],
      );

    enterNote('Always early');
    await submitForm();

    expect(getSentRequests().at(-1)).toMatchObject({
      id: expect.not.stringMatching(storedId),
      replacesRequestId: storedId,
      note: 'Always early',
    });
  });

  it('starts from the terms of the offer that it replaces', async () => {
    const terms = { meetLabel: PLACE.label, meetTime: '07:25', rideDates: ['2027-01-14'] };
    http.onGet('/requests/offer-1').reply(200, buildRideRequest({ id: 'offer-1', ...terms }));
    await renderForm({ params: { replacesRequestId: 'offer-1' } });

    await submitForm();

    expect(getSentRequests()).toMatchObject([{ ...terms, replacesRequestId: 'offer-1' }]);
  });

  it('asks before discarding a changed form', async () => {
    const { user, platform } = await renderForm();

    await user.press(getDate('Thursday, January 14'));
    await user.press(getButton('Back'));

    expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  it('disables the submit button while offline', async () => {
    const { platform } = await renderForm();

    act(() => platform.setIsOnline(false));

    expect(getButton(/^Send request/)).toBeDisabled();
  });
});
