// Sign-in through the system browser, with AppAuth.
import { authorize } from 'react-native-app-auth';
import { v4 as createUuid } from 'uuid';

import { OAUTH_CLIENT_ID, OAUTH_SCOPE, type AuthService } from '../auth';

/** Its scheme is registered in android/app/build.gradle and ios/Esquina/Info.plist. */
export const REDIRECT_URI = 'org.esquina.auth:/callback';

const ANDROID_CANCELLATION_MESSAGE = 'User cancelled flow';
// OIDErrorCodeUserCanceledAuthorizationFlow. iOS localizes the words around its domain and code.
const IOS_CANCELLATION_TOKENS = ['org.openid.appauth.general', '-3'];

/** The library has no error code for cancellation, so only the message identifies it. */
function isCancellationError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.message === ANDROID_CANCELLATION_MESSAGE ||
      IOS_CANCELLATION_TOKENS.every(token => error.message.includes(token)))
  );
}

export function createAuthService(apiUrl: string): AuthService {
  return {
    async authorize(language) {
      // With skipCodeExchange the library does not return the nonce that it would generate.
      const nonce = createUuid();
      try {
        const { authorizationCode, codeVerifier } = await authorize({
          clientId: OAUTH_CLIENT_ID,
          redirectUrl: REDIRECT_URI,
          scopes: [OAUTH_SCOPE],
          serviceConfiguration: {
            authorizationEndpoint: `${apiUrl}/oauth/authorize`,
            tokenEndpoint: `${apiUrl}/oauth/token`,
          },
          additionalParameters: { nonce, ui_locales: language },
          usePKCE: true,
          skipCodeExchange: true,
          iosPrefersEphemeralSession: true,
        });
        if (!codeVerifier) {
          throw new Error('authorize() returned no codeVerifier although usePKCE is true');
        }
        return { code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI, nonce };
      } catch (error) {
        if (isCancellationError(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
