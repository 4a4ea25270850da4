// Starts the app's services against a FakeWebSocket and a controllable AppState.

import { act, render, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/App';
import { startRuntime } from '../src/runtime';
import { api, type ServerFrame } from '../src/services/api';
import { createTestPlatform } from './createTestPlatform';
import { buildPage } from './factories';
import { getSocket } from './FakeWebSocket';
import { http } from './http';
import { flushRequests, SESSION_TOKEN } from './render';

export * from './FakeWebSocket';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  appStateListeners.clear();
  Object.assign(AppState, { currentState: 'active' });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  http.onGet('/notifications').reply(200, buildPage([]));
  http.onGet('/rides').reply(200, buildPage([]));
  http.onPost('/notifications/acknowledge').reply(204);
  http.onPost('/devices').reply(204);
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushRequests();
}

export async function setAppState(appState: AppStateStatus) {
  Object.assign(AppState, { currentState: appState });
  act(() => appStateListeners.forEach(listener => listener(appState)));
  await flushRequests();
}

/** Delivers `frames` over the current socket, and waits for the refetch that they cause. */
export async function emitFrames(...frames: ServerFrame[]) {
  act(() => frames.forEach(frame => getSocket().emitFrame(frame)));
  await advanceTime(200);
}

export async function connectSocket() {
  act(() => getSocket().completeHandshake());
  await advanceTime(200);
}

export function countRequests(url: string) {
  return http.history.get.filter(request => request.url === url).length;
}

/** Starts the services for a signed-in account, without any screen. */
export async function startTestRuntime(platform = createTestPlatform()) {
  await platform.secureStorage.setSessionToken(SESSION_TOKEN);
  const runtime = startRuntime(platform);
  await flushRequests();
  await runtime.store.dispatch(api.endpoints.getMe.initiate());
  await flushRequests();
  return { platform, ...runtime };
}

/** Renders the whole app with its services. */
export async function renderAppWithRuntime(platform = createTestPlatform()) {
  const runtime = await startTestRuntime(platform);
  render(<App platform={platform} store={runtime.store} />);
  await flushRequests();
  return { ...runtime, user: userEvent.setup() };
}
