import { createTestStore, flushRequests } from '../../test';
import { selectRecentPlaces, submitPlace } from './placesSlice';
import { endSession } from './sessionSlice';
import type { AppStore } from './createAppStore';

function submitPlaces(store: AppStore, labels: string[]) {
  for (const label of labels) {
    const place = { label, area: 'Downtown', lat: 34.05, lng: -118.24 };
    store.dispatch(submitPlace({ pickerId: 'picker', mode: 'address', place }));
  }
}

const listLabels = (store: AppStore) =>
  selectRecentPlaces(store.getState(), 'address').map(place => place.label);

describe('recent places', () => {
  it('keeps the five newest', async () => {
    const { store } = await createTestStore();
    submitPlaces(store, ['A', 'B', 'C', 'D', 'E', 'F']);
    expect(listLabels(store)).toEqual(['F', 'E', 'D', 'C', 'B']);
  });

  it('moves a repeated place to the front', async () => {
    const { store } = await createTestStore();
    submitPlaces(store, ['A', 'B', 'A']);
    expect(listLabels(store)).toEqual(['A', 'B']);
  });

  it('persists the places of a session that follows a sign-out', async () => {
    const { platform, store } = await createTestStore();
    store.dispatch(endSession());
    submitPlaces(store, ['A']);
    await flushRequests();
    const restarted = await createTestStore({ platform });
    expect(listLabels(restarted.store)).toEqual(['A']);
  });

  it('removes the stored places when the session ends', async () => {
    const { platform, store } = await createTestStore();
    submitPlaces(store, ['A']);
    await flushRequests();
    store.dispatch(endSession());
    await flushRequests();
    const restarted = await createTestStore({ platform });
    expect(listLabels(restarted.store)).toEqual([]);
  });
});
