import { buildPage, buildRideRequest, createTestStore, http } from '../../test';
import { api } from '../services/api';
import { selectDraft, setDraft } from '.';

it('moves a draft to the request that replaced its own while the chat was closed', async () => {
  const { store } = await createTestStore();
  store.dispatch(setDraft({ requestId: 'request-1', text: 'See you at' }));
  const request = buildRideRequest({ status: 'cancelled', replacedById: 'request-2' });
  http.onGet('/requests').reply(200, buildPage([request]));

  await store.dispatch(api.endpoints.listRequestPages.initiate({ direction: 'incoming' }));

  expect(selectDraft(store.getState(), 'request-2')).toBe('See you at');
});
