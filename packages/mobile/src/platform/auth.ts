// The browser half of OpenID Connect sign-in. `POST /auth/session` redeems its result.
import type { Language } from './common';

export const OAUTH_CLIENT_ID = 'esquina-mobile';
export const OAUTH_SCOPE = 'openid';

export interface AuthorizationResult {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonce: string;
}

export interface AuthService {
  /** Opens the server's sign-in page. Resolves to null if the user closes it; rejects on failure. */
  authorize(language: Language): Promise<AuthorizationResult | null>;
}
