import { act } from '@testing-library/react-native';

import { createTestPlatform, flushRequests, http, SESSION_TOKEN } from '../../../test';
import { advanceTime, setAppState, startTestRuntime } from '../../../test/runtime';
import { startRuntime } from '../../runtime';
import { selectSessionToken, signOut, startSession } from '../../store';
import { api } from '../api';
import { RETRY_INTERVAL_MS } from './revocation';

const REVOCATION = `delete /auth/session Bearer ${SESSION_TOKEN}`;

function listRequests() {
  return http.history.map(
    ({ method, url, headers }) => `${method} ${url} ${headers?.Authorization}`,
  );
}

/** Signs out while the server is unreachable. Later revocations get `nextStatus`. */
async function signOutWithoutServer({ isOnline = true, nextStatus = 204 } = {}) {
  const runtime = await startTestRuntime();
  act(() => runtime.platform.setIsOnline(isOnline));
  http.onDelete('/auth/session').networkError();
  await runtime.store.dispatch(signOut());
  await flushRequests();
  http.resetHistory();
  http.onDelete('/auth/session').reply(nextStatus);
  return runtime;
}

async function restartApp() {
  const platform = createTestPlatform();
  await platform.secureStorage.addSignedOutToken(SESSION_TOKEN);
  http.onDelete('/auth/session').reply(204);
  const { store } = startRuntime(platform);
  await flushRequests();
  return store;
}

it('stores no token when the sign-out reaches the server', async () => {
  const { platform, store } = await startTestRuntime();
  http.onDelete('/auth/session').reply(204);
  await store.dispatch(signOut());
  expect(platform.secureStorage.addSignedOutToken).not.toHaveBeenCalled();
});

it('signs out although the token cannot be stored', async () => {
  const { platform, store } = await startTestRuntime();
  http.onDelete('/auth/session').networkError();
  platform.secureStorage.addSignedOutToken.mockRejectedValue(new Error('keychain is locked'));
  await store.dispatch(signOut());
  expect(selectSessionToken(store.getState())).toBeNull();
});

it('sends no request while offline', async () => {
  await signOutWithoutServer({ isOnline: false });
  await advanceTime(RETRY_INTERVAL_MS);
  expect(listRequests()).toEqual([]);
});

it('revokes the session on reconnect', async () => {
  const { platform } = await signOutWithoutServer({ isOnline: false });
  act(() => platform.setIsOnline(true));
  await flushRequests();
  expect(listRequests().filter(request => request.includes(SESSION_TOKEN))).toEqual([REVOCATION]);
});

it('revokes the session on app resume', async () => {
  await signOutWithoutServer();
  await setAppState('active');
  expect(listRequests()).toContain(REVOCATION);
});

it('revokes the session once after the retry interval', async () => {
  await signOutWithoutServer();
  await advanceTime(3 * RETRY_INTERVAL_MS);
  expect(listRequests()).toEqual([REVOCATION]);
});

it('revokes the session after a restart', async () => {
  await restartApp();
  expect(listRequests()).toEqual([REVOCATION]);
});

it('stays signed out after a restart', async () => {
  expect(selectSessionToken((await restartApp()).getState())).toBeNull();
});

it.each([
  [204, []],
  [401, []],
  [503, [SESSION_TOKEN]],
])('after a %i response, stores the tokens %j', async (nextStatus, expectedTokens) => {
  const { platform } = await signOutWithoutServer({ nextStatus });
  await advanceTime(RETRY_INTERVAL_MS);
  expect(await platform.secureStorage.listSignedOutTokens()).toEqual(expectedTokens);
});

describe('after the next sign-in', () => {
  async function startNextSession(nextStatus: number) {
    const { store } = await signOutWithoutServer({ nextStatus });
    store.dispatch(startSession('next-token'));
    await store.dispatch(api.endpoints.getMe.initiate());
    await flushRequests();
    return store;
  }

  it('sends the signed-out token only to revoke it', async () => {
    await startNextSession(503);
    expect(listRequests().filter(request => request.includes(SESSION_TOKEN))).toEqual([REVOCATION]);
  });

  it('keeps the new session when the revocation gets a 401 response', async () => {
    const store = await startNextSession(401);
    expect(selectSessionToken(store.getState())).toBe('next-token');
  });
});
