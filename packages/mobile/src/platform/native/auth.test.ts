import { authorize } from 'react-native-app-auth';

import { createAuthService } from './auth';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const auth = createAuthService('https://api.example.test');

beforeEach(() => {
  authorize.mockReset().mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier' });
});

it('requests a PKCE authorization code in the given language', async () => {
  await auth.authorize('es');
  expect(authorize.mock.calls[0][0]).toMatchObject({
    clientId: 'esquina-mobile',
    scopes: ['openid'],
    serviceConfiguration: { authorizationEndpoint: 'https://api.example.test/oauth/authorize' },
    additionalParameters: { ui_locales: 'es' },
    usePKCE: true,
    skipCodeExchange: true,
  });
});

it('returns the code with the verifier, redirect URI and nonce of its request', async () => {
  expect(await auth.authorize('en')).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'org.esquina.auth:/callback',
    nonce: authorize.mock.calls[0][0].additionalParameters.nonce,
  });
});

it('uses a new nonce for each attempt', async () => {
  const [first, second] = [await auth.authorize('en'), await auth.authorize('en')];
  expect(first.nonce).not.toBe(second.nonce);
});

it.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'No se pudo completar la operación. (Error de org.openid.appauth.general -3).',
  'No se ha podido completar la operación. (Error -3 de org.openid.appauth.general).',
])('resolves to null on the cancellation message "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));
  expect(await auth.authorize('en')).toBeNull();
});

it.each([
  'access_denied',
  'The operation couldn’t be completed. (org.openid.appauth.general error -5.)',
])('rejects on the failure "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));
  await expect(auth.authorize('en')).rejects.toThrow(message);
});

it('rejects a result without a code verifier', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'code' });
  await expect(auth.authorize('en')).rejects.toThrow('codeVerifier');
});
