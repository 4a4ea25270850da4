import {
  buildAccount,
  buildErrorBody,
  buildProfile,
  createTestStore,
  flushRequests,
  http,
} from '../../../test';
import { api, getErrorMessage } from '.';

describe('errors', () => {
  async function getDeclineError() {
    const { store } = await createTestStore({ language: 'es' });
    const { error } = await store.dispatch(
      api.endpoints.declineRequest.initiate({ requestId: '1' }),
    );
    return getErrorMessage(error);
  }

  it("use the server's message", async () => {
    http.onPost().reply(409, buildErrorBody({ message: 'Ese día está lleno.' }));
    expect(await getDeclineError()).toBe('Ese día está lleno.');
  });

  it('use a localized message for a response without an error body', async () => {
    http.onPost().reply(502, '<h1>Bad Gateway</h1>');
    expect(await getDeclineError()).toMatch(/^Algo falló/);
  });
});

describe('uploadPhoto', () => {
  const account = buildAccount({ profile: buildProfile({ photoUrl: '/photo' }) });

  async function uploadPhoto() {
    const { store } = await createTestStore();
    const appendToFormData = jest.fn();
    http.onPut('/me/photo').reply(200, account);
    await store.dispatch(
      api.endpoints.uploadPhoto.initiate({ uri: 'file:///photo.jpg', appendToFormData }),
    );
    await flushRequests();
    return { store, appendToFormData };
  }

  it('sends the photo as a multipart field', async () => {
    const { appendToFormData } = await uploadPhoto();
    expect(appendToFormData).toHaveBeenCalledWith(http.history.put[0]?.data, 'photo');
  });

  it('replaces the cached account', async () => {
    const { store } = await uploadPhoto();
    expect(api.endpoints.getMe.select()(store.getState()).data).toEqual(account);
  });
});

it("never persists the driver's location", async () => {
  const { platform, store } = await createTestStore();
  http.onGet('/rides/1/location').reply(200, { location: { lat: 34.123456, lng: -118.2 } });
  await store.dispatch(api.endpoints.getDriverLocation.initiate({ rideId: '1' })).unwrap();
  await flushRequests();
  expect(JSON.stringify(platform.cacheStorage.setItem.mock.calls)).not.toContain('34.123456');
});
