import { act, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildBadges,
  buildMatch,
  buildPage,
  buildPublicUser,
  buildTrip,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderApp,
} from '../../test';
import { api } from '../services/api';
import { endSession, setLanguage, startSession, type AppStore } from '../store';

async function refetchAccount(store: AppStore): Promise<void> {
  act(() => void store.dispatch(api.util.invalidateTags(['Me'])));
  await flushRequests();
}

describe('TabNavigator', () => {
  it('shows the cached matches after a cold start before any request returns', async () => {
    const match = buildMatch({ neighbor: buildPublicUser({ firstName: 'Daniel' }) });
    http.onGet('/trips').reply(200, buildPage([buildTrip()]));
    http.onGet('/matches').reply(200, { ...buildPage([match]), totalCount: 1 });
    const { platform } = await renderApp();
    screen.unmount();
    await flushRequests();
    http.reset();
    http.onAny().reply(() => new Promise(() => {}));

    await renderApp({ platform });

    expect(screen.getByText('Daniel')).toBeOnTheScreen();
  });

  it('opens the pressed tab', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Rides' }));
    await flushRequests();
    expect(getCurrentRoute()?.name).toBe('Rides');
  });

  it('counts pending requests and their unread chats on the Requests tab', async () => {
    const badges = buildBadges({
      pendingRequestCount: 2,
      unreadChats: [
        { requestId: 'request-1', unreadCount: 5, tab: 'requests' },
        { requestId: 'request-2', unreadCount: 1, tab: 'rides' },
      ],
    });
    http.onGet('/badges').reply(200, badges);
    await renderApp();
    expect(await screen.findByRole('tab', { name: 'Requests, 3 new' })).toBeOnTheScreen();
  });

  it("does not save the previous account's language to the next account", async () => {
    const { store } = await renderApp({ language: 'en' });
    act(() => void store.dispatch(endSession()));
    await flushRequests();
    http.onGet('/me').reply(200, buildAccount({ locale: 'es' }));

    act(() => void store.dispatch(startSession('next-session-token')));
    await flushRequests();

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/me')).toEqual([]);
  });

  it("adopts the account's language on a device without a selection", async () => {
    http.onGet('/me').reply(200, buildAccount({ locale: 'es' }));
    await renderApp();
    expect(screen.getByRole('tab', { name: 'Viajes' })).toBeOnTheScreen();
  });

  it('saves a newly selected language to the account once', async () => {
    http.onPatch('/me').reply(200, buildAccount({ locale: 'es' }));
    const { store } = await renderApp();
    act(() => void store.dispatch(setLanguage('es')));
    await flushRequests();
    expect(getRequestBodies('patch', '/me')).toEqual([{ locale: 'es' }]);
  });

  it('retries a failed save of the language when the account is refetched', async () => {
    http.onPatch('/me').networkError();
    const { store } = await renderApp({ language: 'es' });
    http.resetHistory();
    await refetchAccount(store);
    expect(getRequestBodies('patch', '/me')).toEqual([{ locale: 'es' }]);
  });

  it('does not overwrite a language that another phone saved later', async () => {
    http.onPatch('/me').reply(200, buildAccount({ locale: 'es' }));
    const { store } = await renderApp({ language: 'es' });
    http.resetHistory();
    http.onGet('/me').reply(200, buildAccount({ locale: 'en' }));

    await refetchAccount(store);

    expect(getRequestBodies('patch', '/me')).toEqual([]);
  });

  it('adopts a language that another phone saved later', async () => {
    const { store } = await renderApp({ language: 'en' });
    http.onGet('/me').reply(200, buildAccount({ locale: 'es' }));

    await refetchAccount(store);

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('keeps a language that is selected while the previous one is being saved', async () => {
    const { store } = await renderApp();
    http.onPatch('/me').reply(({ data }) => {
      store.dispatch(setLanguage('en'));
      return [200, buildAccount(JSON.parse(data))];
    });

    act(() => void store.dispatch(setLanguage('es')));
    await flushRequests();

    expect(getRequestBodies('patch', '/me')).toEqual([{ locale: 'es' }, { locale: 'en' }]);
  });
});
