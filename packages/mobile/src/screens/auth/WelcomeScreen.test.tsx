import { screen } from '@testing-library/react-native';

import {
  API_URL,
  buildAccount,
  createTestPlatform,
  getCurrentRoute,
  getRequestBodies,
  flushRequests,
  http,
  renderApp,
} from '../../../test';

const AUTHORIZATION = {
  code: 'authorization-code',
  codeVerifier: 'code-verifier',
  redirectUri: 'esquina:/callback',
  nonce: 'nonce',
};

async function renderWelcome() {
  const { platform, user } = await renderApp({ isSignedIn: false });
  platform.auth.authorize.mockResolvedValue(AUTHORIZATION);
  http.onPost('/auth/session').reply(200, { token: 'new-token' });
  const pressSignIn = async () => {
    await user.press(screen.getByRole('button', { name: 'Sign in' }));
    await flushRequests();
  };
  return { platform, user, pressSignIn };
}

describe('WelcomeScreen', () => {
  it('switches the language to Spanish', async () => {
    const { user } = await renderWelcome();
    await user.press(screen.getByRole('radio', { name: 'Español' }));
    expect(screen.getByText('Tus vecinos van por tu rumbo.')).toBeOnTheScreen();
  });

  it('starts in the system language', async () => {
    const platform = createTestPlatform();
    platform.locale.getPreferredLanguage.mockReturnValue('es');
    await renderApp({ isSignedIn: false, platform });
    expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });

  it('redeems the authorization result', async () => {
    const { pressSignIn } = await renderWelcome();
    await pressSignIn();
    expect(getRequestBodies('post', '/auth/session')).toEqual([AUTHORIZATION]);
  });

  it('saves the session token in secure storage', async () => {
    const { platform, pressSignIn } = await renderWelcome();
    await pressSignIn();
    expect(await platform.secureStorage.getSessionToken()).toBe('new-token');
  });

  it('opens Trips after sign-in when the user has a profile', async () => {
    const { pressSignIn } = await renderWelcome();
    await pressSignIn();
    expect(getCurrentRoute()?.name).toBe('Trips');
  });

  it('opens Profile setup after sign-in when the user has no profile', async () => {
    http.onGet('/me').reply(200, buildAccount({ profile: null }));
    const { pressSignIn } = await renderWelcome();
    await pressSignIn();
    expect(getCurrentRoute()?.name).toBe('ProfileSetup');
  });

  it('shows no error when the user closes the sign-in page', async () => {
    const { platform, pressSignIn } = await renderWelcome();
    platform.auth.authorize.mockResolvedValue(null);
    await pressSignIn();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error when authorization fails', async () => {
    const { platform, pressSignIn } = await renderWelcome();
    platform.auth.authorize.mockRejectedValue(new Error('browser_not_found'));
    await pressSignIn();
    expect(screen.getByRole('alert')).toHaveTextContent('We couldn’t sign you in. Try again.');
  });

  it('shows an error when the session request times out', async () => {
    const { pressSignIn } = await renderWelcome();
    http.onPost('/auth/session').timeout();
    await pressSignIn();
    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
  });

  it('disables the sign-in button while offline', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('opens the privacy page in the current language', async () => {
    const { platform, user } = await renderApp({ isSignedIn: false, language: 'es' });
    await user.press(screen.getByRole('link', { name: 'Privacidad' }));
    expect(platform.sharing.openUrl).toHaveBeenCalledWith(`${API_URL}/privacy?lang=es`);
  });
});
