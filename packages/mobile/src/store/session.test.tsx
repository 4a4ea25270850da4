import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildAccount,
  createTestPlatform,
  flushRequests,
  getCurrentRoute,
  http,
  renderApp,
  SESSION_TOKEN,
} from '../../test';
import { api } from '../services/api';
import { setLanguage, signOut, startSession } from '.';

const countMeRequests = () => http.history.get.filter(({ url }) => url === '/me').length;

describe('requests', () => {
  it('send the session token and the language', async () => {
    await renderApp({ language: 'es' });
    expect(http.history.get[0]?.headers).toMatchObject({
      Authorization: `Bearer ${SESSION_TOKEN}`,
      'Accept-Language': 'es',
    });
  });

  it('time out after 10 seconds', async () => {
    await renderApp();
    expect(http.history.get[0]?.timeout).toBe(10_000);
  });

  it('are repeated after a reconnect', async () => {
    const { platform } = await renderApp();
    act(() => platform.setIsOnline(false));
    http.resetHistory();
    act(() => platform.setIsOnline(true));
    await flushRequests();
    expect(countMeRequests()).toBe(1);
  });

  it('are repeated when the app resumes', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await renderApp();
    http.resetHistory();
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushRequests();
    expect(countMeRequests()).toBe(1);
  });
});

describe('session', () => {
  it('returns to Welcome after a 401 response', async () => {
    http.onGet('/me').reply(401);
    await renderApp();
    expect(getCurrentRoute()?.name).toBe('Welcome');
  });

  it('removes the stored token after a 401 response', async () => {
    http.onGet('/me').reply(401);
    const { platform } = await renderApp();
    expect(await platform.secureStorage.getSessionToken()).toBeNull();
  });

  it('ignores a 401 response to a request of an earlier session', async () => {
    const { store } = await renderApp();
    http.onGet('/me').reply(() => {
      store.dispatch(startSession('next-token'));
      return [401];
    });
    await act(() => store.dispatch(api.endpoints.getMe.initiate()));
    await flushRequests();
    expect(store.getState().session.token).toBe('next-token');
  });

  it('continues after a timeout when the user retries', async () => {
    http.resetHandlers();
    http.onGet('/me').timeoutOnce().onGet('/me').reply(200, buildAccount());
    const { user } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();
    expect(getCurrentRoute()?.name).toBe('Trips');
  });

  it('keeps the stored token when secure storage is unreadable', async () => {
    const platform = createTestPlatform();
    platform.secureStorage.getSessionToken.mockRejectedValue(new Error('keychain is locked'));
    await renderApp({ platform });
    expect(platform.secureStorage.removeSessionToken).not.toHaveBeenCalled();
  });
});

describe('signOut', () => {
  async function renderSignedOutApp() {
    const { platform, store } = await renderApp();
    await act(async () => {
      store.dispatch(setLanguage('es'));
      await store.dispatch(signOut());
    });
    await flushRequests();
    return platform;
  }

  it('revokes the session on the server', async () => {
    await renderSignedOutApp();
    expect(http.history.delete.map(({ url }) => url)).toEqual(['/auth/session']);
  });

  it('removes the token when the server is unreachable', async () => {
    http.onDelete('/auth/session').networkError();
    const { secureStorage } = await renderSignedOutApp();
    expect(await secureStorage.getSessionToken()).toBeNull();
  });

  it('empties the persisted query cache', async () => {
    const { cacheStorage } = await renderSignedOutApp();
    expect(JSON.parse((await cacheStorage.getItem('persist:api')) ?? '').queries).toBe('{}');
  });

  it('stops location sharing', async () => {
    const { location } = await renderSignedOutApp();
    expect(location.stopSharing).toHaveBeenCalled();
  });

  it('cancels notifications and reminders', async () => {
    const { notifications } = await renderSignedOutApp();
    expect(notifications.cancelAllNotifications).toHaveBeenCalled();
  });

  it('keeps the language preference', async () => {
    await renderSignedOutApp();
    expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });
});
